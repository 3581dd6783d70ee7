// Every error leaves the server as an ApiError, whoever raised it.
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type {
  ConnectionError,
  FastifyBaseLogger,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import type { ErrorCode, ErrorFacts } from '@core/apiErrors';
import { ApiError } from './ApiError';
import { isDatabaseAway } from './database/DatabaseAway';

type PlainCode = Exclude<ErrorCode, keyof ErrorFacts>;

const FRAMEWORK_CODES: Record<number, PlainCode> = {
  403: 'forbidden',
  404: 'not_found',
  408: 'request_timeout',
  412: 'precondition_failed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  416: 'range_not_satisfiable',
};

const CONNECTION_CODES: Record<string, PlainCode> = {
  ERR_HTTP_REQUEST_TIMEOUT: 'request_timeout',
  HPE_HEADER_OVERFLOW: 'headers_too_large',
};

const AWAY_RETRY_SECONDS = 5;
const AWAY_LOG_INTERVAL_MS = 60_000;
let awayLoggedAt = 0;

export function toApiError(
  error: Error & { statusCode?: number },
  log: FastifyBaseLogger,
): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(FRAMEWORK_CODES[statusCode] ?? 'bad_request');
  }
  if (!isDatabaseAway(error)) {
    log.error(error);
    return new ApiError('server_error');
  }
  // An outage fails every request alike, and would flood the log.
  if (Date.now() - awayLoggedAt > AWAY_LOG_INTERVAL_MS) {
    awayLoggedAt = Date.now();
    log.error(`The database is away: ${error.message}`);
  }
  return new ApiError('database_away', { retryAfterSeconds: AWAY_RETRY_SECONDS });
}

function sendRefusal(reply: FastifyReply, { statusCode, body }: ApiError) {
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  return reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(body);
}

export function sendError(
  error: FastifyError & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  sendRefusal(reply.headers({ ...error.headers }), toApiError(error, request.log));
}

export const sendNotFound = (reply: FastifyReply) => sendRefusal(reply, new ApiError('not_found'));

/** For what never became a request, and so has no reply to send through. */
export function refuseConnection({ code }: ConnectionError, socket: Socket): void {
  const { statusCode, body } = new ApiError(CONNECTION_CODES[code] ?? 'bad_request');
  const json = JSON.stringify(body);
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(json)}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write([...head, '', json].join('\r\n'));
  socket.destroy();
}
