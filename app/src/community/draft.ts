// The Compose form: how it is prefilled, and how what is typed in it becomes a post.
import * as z from 'zod/mini';
import { LIMITS, type PostContent } from '@core/community';
import { newPostSchema } from '@core/communitySchemas';
import { inPlainDigits, inRange, type AyahRange, type AyahRef } from '@core/reference';
import { getSurah } from '@core/surahs';

/** What Compose was opened for: an ayah, a refused post to edit, or else whatever is playing. */
export interface ComposeSource {
  surah?: number;
  ayah?: number;
  refusedId?: string;
}

export type Draft = Record<keyof PostContent, string>;

/** Anything but digits becomes 0, which is no surah and no ayah. */
export function readNumber(typed: string): number | null {
  const plain = inPlainDigits(typed);
  if (!plain) return null;
  return /^\d{1,4}$/.test(plain) ? Number(plain) : 0;
}

export const draftSchema = z.pipe(
  z.transform((draft: Draft): z.input<typeof newPostSchema> => {
    const ayahFrom = readNumber(draft.ayahFrom);
    const ayahTo = readNumber(draft.ayahTo) ?? ayahFrom;
    return { ...draft, surah: readNumber(draft.surah), ayahFrom, ayahTo };
  }),
  newPostSchema,
);

export const toDraft = (post: Partial<PostContent>): Omit<Draft, 'id'> => ({
  surah: String(post.surah ?? ''),
  ayahFrom: String(post.ayahFrom ?? ''),
  ayahTo: String(post.ayahTo ?? ''),
  reciterId: post.reciterId ?? '',
  caption: post.caption ?? '',
});

/** The loop if the ayah is in it, cut to what a post can hold; otherwise the ayah alone. */
export function rangeToShare(ayah: AyahRef, loop: AyahRange | null) {
  const { surah } = ayah;
  const { from, to } = loop && inRange(ayah, loop) ? loop : { from: ayah, to: ayah };
  const ayahFrom = from.surah === surah ? from.ayah : 1;
  const last = to.surah === surah ? to.ayah : getSurah(surah).ayahCount;
  const ayahTo = Math.min(last, ayahFrom + LIMITS.ayahsPerPost - 1);
  const isClipped = from.surah !== to.surah || ayahTo < last;
  return { surah, ayahFrom, ayahTo, clippedFrom: isClipped ? loop : null };
}
