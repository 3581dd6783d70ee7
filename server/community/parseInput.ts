import type { output, ZodMiniType } from 'zod/mini';
import { pageQuerySchema, problemOf } from '@core/communitySchemas';
import { ApiError } from '../ApiError';

/** The tidied input, or a 400 that names the first thing wrong with it. */
export function parseInput<Schema extends ZodMiniType>(
  schema: Schema,
  input: unknown,
): output<Schema> {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const { message = '', path = [] } = error.issues[0] ?? {};
  const problem = problemOf(message);
  if (!problem) throw new ApiError('bad_request');
  throw new ApiError('invalid_input', { ...problem, message, field: path.join('.') || null });
}

export const cursorOf = (query: unknown) => parseInput(pageQuerySchema, query).cursor;
