// The Compose form: how it is prefilled, and how what is typed in it becomes a post.
import * as z from 'zod/mini';
import { LIMITS, type PostContent } from '@core/community';
import { newPostSchema } from '@core/communitySchemas';
import { covers, type Reciter } from '@core/media';
import { inPlainDigits, inRange, isValidRef, type AyahRange, type AyahRef } from '@core/reference';
import { getSurah } from '@core/surahs';

/** What Compose was opened for: an ayah, a refused post to edit, or else whatever is playing. */
export interface ComposeSource {
  surah?: number;
  ayah?: number;
  refusedId?: string;
}

export type Draft = Record<keyof PostContent, string>;

/** Anything but digits becomes 0, which is no surah and no ayah. */
function readNumber(typed: string): number | null {
  const plain = inPlainDigits(typed);
  if (!plain) return null;
  return /^\d{1,4}$/.test(plain) ? Number(plain) : 0;
}

export function readAyahs(typed: Pick<Draft, keyof Ayahs>) {
  const ayahFrom = readNumber(typed.ayahFrom);
  return { surah: readNumber(typed.surah), ayahFrom, ayahTo: readNumber(typed.ayahTo) ?? ayahFrom };
}

export const draftSchema = z.pipe(
  z.transform((draft: Draft): z.input<typeof newPostSchema> => ({ ...draft, ...readAyahs(draft) })),
  newPostSchema,
);

export const toDraft = (post: Partial<PostContent>): Omit<Draft, 'id'> => ({
  surah: String(post.surah ?? ''),
  ayahFrom: String(post.ayahFrom ?? ''),
  ayahTo: String(post.ayahTo ?? ''),
  reciterId: post.reciterId ?? '',
  caption: post.caption ?? '',
});

/** The loop if the ayah is in it, cut to a post's length round the ayah; otherwise the ayah alone. */
export function rangeToShare(ayah: AyahRef, loop: AyahRange | null) {
  const { surah } = ayah;
  const { from, to } = loop && inRange(ayah, loop) ? loop : { from: ayah, to: ayah };
  const first = from.surah === surah ? from.ayah : 1;
  const last = to.surah === surah ? to.ayah : getSurah(surah).ayahCount;
  const span = LIMITS.ayahsPerPost - 1;
  const ayahFrom = ayah.ayah <= first + span ? first : Math.min(ayah.ayah, last - span);
  const ayahTo = Math.min(last, ayahFrom + span);
  const isClipped = from.surah !== to.surah || last - first > span;
  return { surah, ayahFrom, ayahTo, clippedFrom: isClipped ? loop : null };
}

type Ayahs = Partial<Pick<PostContent, 'surah' | 'ayahFrom' | 'ayahTo'>>;

/** Those whom the server holds for every one of these ayahs. With no sound range, all that it holds. */
export function recitersOf(reciters: Reciter[], { surah, ayahFrom, ayahTo }: Ayahs): Reciter[] {
  const length = Math.min((ayahTo ?? 0) - (ayahFrom ?? 0) + 1, LIMITS.ayahsPerPost);
  const refs = Array.from({ length }, (_, at) => ({
    surah: surah ?? 0,
    ayah: (ayahFrom ?? 0) + at,
  }));
  const ayahs = refs.filter(isValidRef);
  return reciters.filter(
    (reciter) => reciter.available && ayahs.every((ref) => covers(reciter, ref)),
  );
}
