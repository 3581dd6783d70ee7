// Text and JSON sources: UTF-8, gzipped or not.
import { isUtf8 } from 'node:buffer';
import { gunzipSync } from 'node:zlib';
import type { z } from 'zod';
import { OperatorError } from '../../OperatorError';
import { MAX_TEXT_BYTES, tooLarge } from '../limits';

export function unzipped(content: Buffer): Buffer {
  if (content[0] !== 0x1f || content[1] !== 0x8b) return content;
  try {
    return gunzipSync(content, { maxOutputLength: MAX_TEXT_BYTES });
  } catch (error) {
    if (error instanceof RangeError) throw tooLarge(MAX_TEXT_BYTES);
    throw new OperatorError(`its gzip is damaged (${(error as Error).message})`);
  }
}

export function decodeText(content: Buffer): string {
  const bytes = unzipped(content);
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new OperatorError('it is not UTF-8 text; save it as UTF-8');
  }
  return new TextDecoder().decode(bytes);
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`it is not JSON (${(error as Error).message.replace(/\s+/g, ' ')})`);
  }
}

export const decodeJson = (content: Buffer) => parseJson(decodeText(content));

/** Refuses with the first fault, and where it lies. */
export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value, {
    error: ({ input }) => (input === undefined ? 'it is missing' : undefined),
  });
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw new OperatorError(path.length > 0 ? `${path.join('.')}: ${message}` : message);
}
