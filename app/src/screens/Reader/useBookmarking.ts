import { useMemo } from 'react';
import { nameRef, type AyahRef } from '@core/reference';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { useAppDispatch } from '@/store/hooks';
import { studyApi } from '@/store/study';

const { markAyah, unmarkAyah } = studyApi.endpoints;

/** Untracked, where a mutation hook would redraw its row at each step. */
export function useBookmarking() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      mark: ({ surah, ayah }: AyahRef) =>
        toastOutcome(
          dispatch(markAyah.initiate({ surah, ayah }, { track: false })),
          t('study.bookmarked', { ayah: nameRef({ surah, ayah }) }),
        ),
      unmark: (ref: AyahRef) =>
        toastOutcome(dispatch(unmarkAyah.initiate(ref, { track: false })), (count) =>
          count > 1 ? t('study.inFolders', { count }) : t('study.unmarked', { ayah: nameRef(ref) }),
        ),
    }),
    [dispatch],
  );
}
