// The server's error codes that a member can meet. The others keep the server's own English.
export const serverErrors = {
  /** What is wrong with one field. It is shown beside that field. */
  input: {
    empty: 'Fill this in',
    missing: 'Fill this in',
    missing_reciterId: 'Choose a reciter for these ayahs',
    too_short: 'Use at least {{min, number}} characters',
    too_long: 'Use at most {{max, number}} characters',
    bad_character: 'This has a character that is not text',
    bad_username: 'The username takes letters, digits and . _ - @, with no spaces',
    empty_post: 'Write a caption or choose ayahs to share',
    no_such_surah: 'No such surah',
    no_such_ayah: 'No such ayah',
    reversed_range: 'The range ends before it starts',
    too_many_ayahs: 'A post holds at most {{max, number}} ayahs',
  },
  no_such_reciter: 'This server does not list that reciter',
  bad_picture:
    'Choose a JPEG, PNG, WebP or GIF picture of at most {{maxMegapixels, number}} megapixels',
  picture_too_large: 'Choose a picture of at most {{maxMegabytes, number}} MB',
  signed_out: 'Sign in to continue',
  wrong_credentials: 'Wrong username or password',
  wrong_password: 'The current password is wrong',
  account_suspended: 'A moderator has suspended your account',
  moderators_only: 'Only moderators can review reports',
  cannot_suspend_moderator: 'A moderator cannot be suspended',
  no_such_post: 'This post is no longer available',
  no_such_comment: 'This comment is no longer available',
  no_such_member: 'This member has no account here',
  username_taken: 'That username is taken. Choose another.',
  already_reported_post: 'You have already reported this post',
  already_reported_comment: 'You have already reported this comment',
  too_many_requests_requests_one: 'Too many requests. Try again in {{count, number}} minute.',
  too_many_requests_requests_other: 'Too many requests. Try again in {{count, number}} minutes.',
  too_many_requests_comments_one: 'Too many comments. Try again in {{count, number}} minute.',
  too_many_requests_comments_other: 'Too many comments. Try again in {{count, number}} minutes.',
  too_many_requests_searches_one: 'Too many searches. Try again in {{count, number}} minute.',
  too_many_requests_searches_other: 'Too many searches. Try again in {{count, number}} minutes.',
  too_many_requests_avatars_one: 'Too many picture uploads. Try again in {{count, number}} minute.',
  too_many_requests_avatars_other:
    'Too many picture uploads. Try again in {{count, number}} minutes.',
  too_many_requests_sign_ups_one:
    'Too many sign-ups from this address. Try again in {{count, number}} minute.',
  too_many_requests_sign_ups_other:
    'Too many sign-ups from this address. Try again in {{count, number}} minutes.',
  too_many_requests_wrong_passwords_one:
    'Too many wrong passwords. Try again in {{count, number}} minute.',
  too_many_requests_wrong_passwords_other:
    'Too many wrong passwords. Try again in {{count, number}} minutes.',
  too_many_requests_wrong_passwords_from_address_one:
    'Too many wrong passwords from this address. Try again in {{count, number}} minute.',
  too_many_requests_wrong_passwords_from_address_other:
    'Too many wrong passwords from this address. Try again in {{count, number}} minutes.',
  too_many_requests_wrong_passwords_for_account_one:
    'Too many wrong passwords for this account. Try again in {{count, number}} minute.',
  too_many_requests_wrong_passwords_for_account_other:
    'Too many wrong passwords for this account. Try again in {{count, number}} minutes.',
  daily_post_limit: 'You can post {{max, number}} times in 24 hours. Try again later.',
  daily_report_limit_post: 'You can report {{max, number}} posts in 24 hours. Try again later.',
  daily_report_limit_comment:
    'You can report {{max, number}} comments in 24 hours. Try again later.',
  newcomer_report_limit_post:
    'You can report {{max, number}} posts on your first day. Try again later.',
  newcomer_report_limit_comment:
    'You can report {{max, number}} comments on your first day. Try again later.',
  request_timeout: 'The request took too long to arrive. Try again.',
  server_error: 'The server failed. Try again shortly.',
  server_busy: 'The server is busy. Try again shortly.',
  database_away: "The community's database is unavailable. Try again shortly.",
} as const;
