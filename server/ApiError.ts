// The status and the English wording of every error code.
import type { ErrorCode, ErrorFacts, PassingLimit } from '@core/apiErrors';

/** A refused input is worded by its schema. */
type Facts = ErrorFacts & { invalid_input: { message: string } };
type FactsArgument<Code> = Code extends keyof Facts ? [facts: Facts[Code]] : [];
type Wording<Code> = Code extends keyof Facts ? (facts: Facts[Code]) => string : string;

const COUNTED: Record<PassingLimit, string> = {
  requests: 'requests',
  comments: 'comments',
  searches: 'searches',
  avatars: 'picture uploads',
  sign_ups: 'sign-ups from this address',
  wrong_passwords: 'wrong passwords',
  wrong_passwords_from_address: 'wrong passwords from this address',
  wrong_passwords_for_account: 'wrong passwords for this account',
};

const ERRORS: { [Code in ErrorCode]: [status: number, wording: Wording<Code>] } = {
  bad_request: [400, 'The server could not read this request.'],
  invalid_input: [400, ({ message }) => message],
  no_such_reciter: [400, 'This server does not list that reciter'],
  own_profile: [400, 'You cannot follow yourself'],
  cannot_block_self: [400, 'You cannot block yourself'],
  no_picture: [400, 'Send the picture as one file in multipart/form-data'],
  bad_picture: [
    400,
    ({ maxMegapixels }) =>
      `Choose a JPEG, PNG, WebP or GIF picture of at most ${maxMegapixels} megapixels`,
  ],
  signed_out: [401, 'Sign in to use the community'],
  wrong_credentials: [401, 'Wrong username or password'],
  forbidden: [403, 'This address is not open to you.'],
  wrong_password: [403, 'The current password is wrong'],
  account_suspended: [403, 'A moderator has suspended your account'],
  not_yours: [403, ({ subject }) => `You can delete only your own ${subject}s`],
  own_post: [403, 'You cannot report your own post, but you can delete it'],
  own_comment: [403, 'You cannot report your own comment, but you can delete it'],
  moderators_only: [403, 'Only moderators can review reports'],
  cannot_suspend_moderator: [403, 'A moderator cannot be suspended'],
  not_found: [404, 'There is nothing at this address.'],
  web_app_missing: [404, 'The web app has not been built. Run: npm run build'],
  no_such_post: [404, 'This post is no longer available'],
  no_such_comment: [404, 'This comment is no longer available'],
  no_such_member: [404, 'This member has no account here'],
  no_such_avatar: [404, 'This picture was replaced or removed'],
  request_timeout: [408, 'The request took too long to arrive. Try again.'],
  username_taken: [409, 'That username is taken. Choose another.'],
  post_id_taken: [409, 'Another post has this id. Send a new UUID.'],
  comment_id_taken: [409, 'Another comment has this id. Send a new UUID.'],
  already_reported: [409, ({ subject }) => `You have already reported this ${subject}`],
  precondition_failed: [412, 'The file has changed. Fetch it again.'],
  payload_too_large: [413, 'The request is too large.'],
  picture_too_large: [413, ({ maxMegabytes }) => `Choose a picture of at most ${maxMegabytes} MB`],
  unsupported_media_type: [415, 'Send the body as application/json.'],
  range_not_satisfiable: [416, 'The range lies outside the file.'],
  too_many_requests: [
    429,
    ({ limit, minutes }) =>
      `Too many ${COUNTED[limit]}. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`,
  ],
  daily_post_limit: [429, ({ max }) => `You can post ${max} times in 24 hours. Try again later.`],
  daily_report_limit: [
    429,
    ({ max, subject }) => `You can report ${max} ${subject}s in 24 hours. Try again later.`,
  ],
  newcomer_report_limit: [
    429,
    ({ max, subject }) => `You can report ${max} ${subject}s on your first day. Try again later.`,
  ],
  headers_too_large: [431, "The request's address or headers are too long."],
  server_error: [500, 'The server failed. Try again shortly.'],
  server_busy: [503, () => 'The server is busy. Try again shortly.'],
  database_away: [503, () => "The community's database is unavailable. Try again shortly."],
};

/** A refusal that the client is told about, as `{code, message}` and the code's facts. */
export class ApiError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly statusCode: number;
  readonly body: { code: Code; message: string; retryAfterSeconds?: number };

  constructor(code: Code, ...[facts]: FactsArgument<Code>) {
    const [status, wording] = ERRORS[code] as [number, string | ((facts: unknown) => string)];
    super(typeof wording === 'string' ? wording : wording(facts));
    this.statusCode = status;
    this.body = { code, message: this.message, ...facts };
  }
}
