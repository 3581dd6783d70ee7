import { nameRef, type AyahRef } from '@core/reference';
import { toastOutcome } from '@/components/study/toastOutcome';
import { changeStudy } from '@/store/studyData';

export const addBookmark = (ref: AyahRef) =>
  toastOutcome(
    changeStudy(async ({ bookmarks }) => {
      await bookmarks.add(ref);
      return `Bookmarked ${nameRef(ref)}`;
    }),
  );

/** One tap never empties several folders. */
export const removeBookmark = (ref: AyahRef) =>
  toastOutcome(
    changeStudy(async ({ bookmarks }) => {
      const held = await bookmarks.ofAyah(ref);
      if (held.length > 1) return `This is in ${held.length} folders. Remove it under Bookmarks.`;
      if (held[0]) await bookmarks.remove(held[0].id);
      return `Removed the bookmark on ${nameRef(ref)}`;
    }),
  );
