import type { output, ZodMiniType } from 'zod/mini';
import { ApiError } from '../ApiError';

/** The tidied input, or a 400 that names the first thing wrong with it. */
export function parseInput<Schema extends ZodMiniType>(
  schema: Schema,
  input: unknown,
): output<Schema> {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  throw new ApiError(400, 'invalid_input', error.issues[0]?.message ?? error.message);
}
