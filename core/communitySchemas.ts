// The rules for everything that a member sends, declared once for the app's forms and the server.
import * as z from 'zod/mini';
import { FEED_TABS, LIMITS, REPORT_REASONS, type PostContent } from './community';
import { isValidRef, NO_SUCH_AYAH } from './reference';
import { NOT_TEXT, tidyLine, tidyLines } from './typedText';

const USERNAME = /^[\p{L}\p{M}\p{N}._@-]*$/u;

const foldPassword = (typed: string) => typed.normalize('NFKC');
export const foldUsername = (typed: string) => typed.normalize('NFKC').trim().toLowerCase();

function text(label: string, { min, max }: { min: number; max: number }, tidy = tidyLines) {
  const tooShort = min > 1 ? `needs at least ${min} characters` : 'is empty';
  return z.string(`The ${label} must be given as text`).check(
    z.overwrite(tidy),
    z.refine((value) => [...value].length >= min, `The ${label} ${tooShort}`),
    z.refine((value) => [...value].length <= max, `The ${label} takes at most ${max} characters`),
    z.refine((value) => !NOT_TEXT.test(value), `The ${label} has a character that is not text`),
  );
}

const body = <Shape extends z.core.$ZodShape>(shape: Shape) =>
  z.object(shape, `Send a JSON object with ${Object.keys(shape).join(', ')}`);

const displayName = text('display name', LIMITS.displayName, tidyLine);

export const passwordSchema = text('password', LIMITS.password, foldPassword);

export const registrationSchema = body({
  username: text('username', LIMITS.username, foldUsername).check(
    z.regex(USERNAME, 'The username takes letters, digits and . _ - @, with no spaces'),
  ),
  password: passwordSchema,
  displayName,
});

export const loginSchema = body({
  username: text('username', { ...LIMITS.username, min: 1 }, foldUsername),
  password: text('password', { ...LIMITS.password, min: 1 }, foldPassword),
});

export const profileChangeSchema = body({
  displayName: z.optional(displayName),
  bio: z.optional(text('bio', LIMITS.bio)),
});

const orNull = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z._default(z.nullable(schema), null);

type Fault = [field: keyof PostContent, message: string];

function findPostFault(post: PostContent): Fault | null {
  const { surah, ayahFrom, ayahTo, reciterId, caption } = post;
  if (surah === null && ayahFrom === null && ayahTo === null) {
    return caption ? null : ['caption', 'Write a caption or choose ayahs to share'];
  }
  if (surah === null) return ['surah', 'Give the surah'];
  if (!isValidRef({ surah, ayah: 1 })) return ['surah', 'No such surah'];
  if (ayahFrom === null) return ['ayahFrom', 'Give the first ayah'];
  if (!isValidRef({ surah, ayah: ayahFrom })) return ['ayahFrom', NO_SUCH_AYAH];
  if (ayahTo === null) return ['ayahTo', 'Give the last ayah'];
  if (!isValidRef({ surah, ayah: ayahTo })) return ['ayahTo', NO_SUCH_AYAH];
  if (ayahTo < ayahFrom) return ['ayahTo', 'The range ends before it starts'];
  if (ayahTo - ayahFrom >= LIMITS.ayahsPerPost) {
    return ['ayahTo', `A post holds at most ${LIMITS.ayahsPerPost} ayahs`];
  }
  return reciterId ? null : ['reciterId', 'Choose a reciter for these ayahs'];
}

export const newPostSchema = z.pipe(
  body({
    id: z.guid('The post id must be a UUID').check(z.toLowerCase()),
    surah: orNull(z.int('The surah must be a whole number')),
    ayahFrom: orNull(z.int('The first ayah must be a whole number')),
    ayahTo: orNull(z.int('The last ayah must be a whole number')),
    reciterId: orNull(z.string('The reciter must be given as text')),
    caption: orNull(text('caption', LIMITS.caption)),
  }),
  z.transform((fields, { issues }): PostContent => {
    const reciterId = fields.surah === null ? null : fields.reciterId;
    const post = { ...fields, reciterId, caption: fields.caption ?? '' };
    const fault = findPostFault(post);
    if (fault) issues.push({ code: 'custom', path: [fault[0]], message: fault[1], input: fields });
    return post;
  }),
);

export const newCommentSchema = body({ body: text('comment', LIMITS.comment) });

export const newReportSchema = body({
  reason: z.enum(REPORT_REASONS, `The reason must be one of ${REPORT_REASONS.join(', ')}`),
});

const BAD_CURSOR = 'The cursor must be the nextCursor of an earlier page';
const cursor = z.pipe(
  z.optional(z.string(BAD_CURSOR).check(z.regex(/^\d{0,15}$/, BAD_CURSOR))),
  z.transform((digits) => (digits ? Number(digits) : Number.MAX_SAFE_INTEGER)),
);

export const pageQuerySchema = z.object({ cursor });

export const feedQuerySchema = z.object({
  tab: z._default(z.enum(FEED_TABS, `The tab must be ${FEED_TABS.join(' or ')}`), 'discover'),
  cursor,
});

export type Registration = z.output<typeof registrationSchema>;
export type Login = z.output<typeof loginSchema>;
export type ProfileChange = z.output<typeof profileChangeSchema>;
