// Every error leaves the server as {code, message}.
import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const codeOf = (status: number) =>
  (STATUS_CODES[status] ?? 'error').toLowerCase().replaceAll(' ', '_');

/** An error with a 4xx `statusCode` keeps its own `code` and `message`; others stay in the log. */
export function sendError(
  error: FastifyError & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const status = error.statusCode ?? 500;
  reply.headers({ ...error.headers, 'cache-control': 'no-store' }).type('application/json');
  if (status >= 400 && status < 500) {
    const code = error.code && !error.code.startsWith('FST_') ? error.code : codeOf(status);
    reply.code(status).send({ code, message: error.message });
    return;
  }
  request.log.error(error);
  reply.code(500).send({ code: 'server_error', message: 'The server failed. Try again shortly.' });
}

export const sendNotFound = (reply: FastifyReply, message = 'There is nothing at this address.') =>
  reply.code(404).header('cache-control', 'no-store').send({ code: 'not_found', message });
