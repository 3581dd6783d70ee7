// Every error that the server answers. A code and its facts say all that the English message does,
// so that the app can word it in another language.

/** What is wrong with one field of a form or a request. */
export type InputProblem =
  | { problem: 'too_short'; min: number }
  | { problem: 'too_long' | 'too_many_ayahs'; max: number }
  | {
      problem:
        | 'empty'
        | 'bad_character'
        | 'bad_username'
        | 'empty_post'
        | 'missing'
        | 'no_such_surah'
        | 'no_such_ayah'
        | 'reversed_range'
        | 'not_an_object'
        | 'not_text'
        | 'not_a_whole_number'
        | 'not_a_uuid'
        | 'not_a_choice'
        | 'bad_cursor';
    };

/** The limits that pass within the hour. The daily ones have codes of their own. */
export type PassingLimit =
  | 'requests'
  | 'comments'
  | 'searches'
  | 'avatars'
  | 'sign_ups'
  | 'wrong_passwords'
  | 'wrong_passwords_from_address'
  | 'wrong_passwords_for_account';

export type Subject = 'post' | 'comment';

interface Wait {
  /** Also sent as the Retry-After header. */
  retryAfterSeconds: number;
}

/** The errors that carry more than a code and a message. */
export interface ErrorFacts {
  invalid_input: InputProblem & { field: string | null };
  not_yours: { subject: Subject };
  already_reported: { subject: Subject };
  bad_picture: { maxMegapixels: number };
  picture_too_large: { maxMegabytes: number };
  too_many_requests: Wait & { limit: PassingLimit; minutes: number };
  daily_post_limit: Wait & { max: number };
  daily_report_limit: Wait & { max: number; subject: Subject };
  newcomer_report_limit: Wait & { max: number; subject: Subject };
  server_busy: Wait;
  database_away: Wait;
}

export type ErrorCode =
  | keyof ErrorFacts
  | 'bad_request'
  | 'no_such_reciter'
  | 'own_profile'
  | 'cannot_block_self'
  | 'no_picture'
  | 'signed_out'
  | 'wrong_credentials'
  | 'forbidden'
  | 'wrong_password'
  | 'account_suspended'
  | 'own_post'
  | 'own_comment'
  | 'moderators_only'
  | 'cannot_suspend_moderator'
  | 'not_found'
  | 'web_app_missing'
  | 'no_such_post'
  | 'no_such_comment'
  | 'no_such_member'
  | 'no_such_avatar'
  | 'request_timeout'
  | 'username_taken'
  | 'post_id_taken'
  | 'comment_id_taken'
  | 'precondition_failed'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'range_not_satisfiable'
  | 'headers_too_large'
  | 'server_error';

/** Testing `code` narrows it to that error's facts. */
export type ErrorBody = {
  [Code in ErrorCode]: { code: Code; message: string } & (Code extends keyof ErrorFacts
    ? ErrorFacts[Code]
    : unknown);
}[ErrorCode];
