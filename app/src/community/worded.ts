import * as z from 'zod/mini';
import { problemOf } from '@core/communitySchemas';
import { describeFailure } from '@/messages/describeFailure';

/** A schema of `core/`, whose English messages are replaced by the catalogue's. */
export const worded = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z.transform((typed: z.input<Schema>, { issues }) => {
    const { data, error } = schema.safeParse(typed);
    for (const { path, message: wording } of error?.issues ?? []) {
      const problem = problemOf(wording);
      const facts = { ...problem, context: path[0] };
      const message = describeFailure({ code: `input.${problem?.problem}`, facts, wording });
      issues.push({ code: 'custom', path, message, input: typed });
    }
    return data as z.output<Schema>;
  });
