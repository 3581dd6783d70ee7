// The rules for everything that a member sends, declared once for the app's forms and the server.
import * as z from 'zod/mini';
import type { InputProblem } from './apiErrors';
import { FEED_TABS, LIMITS, REPORT_REASONS, type PostContent } from './community';
import { isValidRef, NO_SUCH_AYAH } from './reference';
import { limitLines, NOT_TEXT, tidyName, visiblePart } from './typedText';

const USERNAME = /^[\p{L}\p{M}\p{N}._@-]*$/u;
/** More marks on one letter than any script needs, which would spill over the text around it. */
const PILED_MARKS = /\p{M}{12}/u;

const problems = new Map<string, InputProblem>();

/** Words a problem in English. */
function say(problem: InputProblem, message: string): string {
  problems.set(message, problem);
  return message;
}

/** The problem behind a message of these schemas, since forms keep only an issue's message. */
export const problemOf = (message: string) => problems.get(message);

const foldPassword = (typed: string) => typed.normalize('NFKC');
export const foldUsername = (typed: string) => typed.normalize('NFKC').trim().toLowerCase();
export const tidyProse = (typed: string) => limitLines(typed, LIMITS.lines);

interface Length {
  min: number;
  max: number;
}

const notText = (label: string) =>
  say({ problem: 'not_text' }, `The ${label} must be given as text`);

const badCharacter = (label: string) =>
  say({ problem: 'bad_character' }, `The ${label} has a character that is not text`);

const tooShort = (label: string, min: number) =>
  min > 1
    ? say({ problem: 'too_short', min }, `The ${label} needs at least ${min} characters`)
    : say({ problem: 'empty' }, `The ${label} is empty`);

const tooLong = (label: string, max: number) =>
  say({ problem: 'too_long', max }, `The ${label} takes at most ${max} characters`);

type Rewrite = (text: string) => string;

const text = (label: string, { min, max }: Length, tidy: Rewrite, counted: Rewrite = String) =>
  z.string(notText(label)).check(
    z.overwrite(tidy),
    z.refine((value) => [...counted(value)].length >= min, tooShort(label, min)),
    z.refine((value) => [...value].length <= max, tooLong(label, max)),
    z.refine((value) => !NOT_TEXT.test(value), badCharacter(label)),
  );

/** Text that other members will see. */
const shownText = (label: string, length: Length, tidy = tidyProse) =>
  text(label, length, tidy, visiblePart).check(
    z.refine((value) => !PILED_MARKS.test(visiblePart(value)), badCharacter(label)),
  );

const wholeNumber = (label: string) =>
  z.int(say({ problem: 'not_a_whole_number' }, `The ${label} must be a whole number`));

const uuid = (label: string) =>
  z.guid(say({ problem: 'not_a_uuid' }, `The ${label} must be a UUID`)).check(z.toLowerCase());

const body = <Shape extends z.core.$ZodShape>(shape: Shape) =>
  z.object(
    shape,
    say({ problem: 'not_an_object' }, `Send a JSON object with ${Object.keys(shape).join(', ')}`),
  );

const displayName = shownText('display name', LIMITS.displayName, tidyName);

export const passwordSchema = text('password', LIMITS.password, foldPassword);

export const registrationSchema = body({
  username: text('username', LIMITS.username, foldUsername).check(
    z.regex(
      USERNAME,
      say(
        { problem: 'bad_username' },
        'The username takes letters, digits and . _ - @, with no spaces',
      ),
    ),
  ),
  password: passwordSchema,
  displayName,
});

export const loginSchema = body({
  username: text('username', { ...LIMITS.username, min: 1 }, foldUsername),
  password: text('password', { ...LIMITS.password, min: 1 }, foldPassword),
});

export const passwordChangeSchema = body({
  currentPassword: text('current password', { ...LIMITS.password, min: 1 }, foldPassword),
  newPassword: passwordSchema,
});

export const profileChangeSchema = body({
  displayName: z.optional(displayName),
  bio: z.optional(shownText('bio', LIMITS.bio)),
});

const orNull = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z._default(z.nullable(schema), null);

type Fault = [field: keyof PostContent, message: string];

const missing = (message: string) => say({ problem: 'missing' }, message);
const EMPTY_POST = say({ problem: 'empty_post' }, 'Write a caption or choose ayahs to share');
const UNKNOWN_SURAH = say({ problem: 'no_such_surah' }, 'No such surah');
const UNKNOWN_AYAH = say({ problem: 'no_such_ayah' }, NO_SUCH_AYAH);
const REVERSED_RANGE = say({ problem: 'reversed_range' }, 'The range ends before it starts');
const TOO_MANY_AYAHS = say(
  { problem: 'too_many_ayahs', max: LIMITS.ayahsPerPost },
  `A post holds at most ${LIMITS.ayahsPerPost} ayahs`,
);

function findPostFault(post: PostContent): Fault | null {
  const { surah, ayahFrom, ayahTo, reciterId, caption } = post;
  if (surah === null && ayahFrom === null && ayahTo === null) {
    return caption ? null : ['caption', EMPTY_POST];
  }
  if (surah === null) return ['surah', missing('Give the surah')];
  if (!isValidRef({ surah, ayah: 1 })) return ['surah', UNKNOWN_SURAH];
  if (ayahFrom === null) return ['ayahFrom', missing('Give the first ayah')];
  if (!isValidRef({ surah, ayah: ayahFrom })) return ['ayahFrom', UNKNOWN_AYAH];
  if (ayahTo === null) return ['ayahTo', missing('Give the last ayah')];
  if (!isValidRef({ surah, ayah: ayahTo })) return ['ayahTo', UNKNOWN_AYAH];
  if (ayahTo < ayahFrom) return ['ayahTo', REVERSED_RANGE];
  if (ayahTo - ayahFrom >= LIMITS.ayahsPerPost) return ['ayahTo', TOO_MANY_AYAHS];
  return reciterId ? null : ['reciterId', missing('Choose a reciter for these ayahs')];
}

export const postIdSchema = uuid('post id');

export const newPostSchema = z.pipe(
  body({
    id: postIdSchema,
    surah: orNull(wholeNumber('surah')),
    ayahFrom: orNull(wholeNumber('first ayah')),
    ayahTo: orNull(wholeNumber('last ayah')),
    reciterId: orNull(z.string(notText('reciter'))),
    caption: orNull(shownText('caption', LIMITS.caption)),
  }),
  z.transform((fields, { issues }): PostContent => {
    const reciterId = fields.surah === null ? null : fields.reciterId;
    const post = { ...fields, reciterId, caption: fields.caption ?? '' };
    const fault = findPostFault(post);
    if (fault) issues.push({ code: 'custom', path: [fault[0]], message: fault[1], input: fields });
    return post;
  }),
);

export const newCommentSchema = body({
  body: shownText('comment', LIMITS.comment),
  id: z.optional(uuid('comment id')),
});

export const newReportSchema = body({
  reason: z.enum(
    REPORT_REASONS,
    say({ problem: 'not_a_choice' }, `The reason must be one of ${REPORT_REASONS.join(', ')}`),
  ),
});

const BAD_CURSOR = say(
  { problem: 'bad_cursor' },
  'The cursor must be the nextCursor of an earlier page',
);
const cursorFrom = (start: number) =>
  z.pipe(
    z.optional(z.string(BAD_CURSOR).check(z.regex(/^\d{0,15}$/, BAD_CURSOR))),
    z.transform((digits) => (digits ? Number(digits) : start)),
  );
const cursor = cursorFrom(Number.MAX_SAFE_INTEGER);

export const pageQuerySchema = z.object({ cursor });

const BAD_TAB = say({ problem: 'not_a_choice' }, `The tab must be ${FEED_TABS.join(' or ')}`);

export const feedQuerySchema = z.object({
  tab: z._default(z.enum(FEED_TABS, BAD_TAB), 'discover'),
  cursor,
});

export const memberSearchSchema = z.object({
  q: text('name', LIMITS.memberSearch, tidyName),
  cursor: cursorFrom(0),
});

export type Registration = z.output<typeof registrationSchema>;
export type Login = z.output<typeof loginSchema>;
export type ProfileChange = z.output<typeof profileChangeSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type NewComment = z.output<typeof newCommentSchema>;
