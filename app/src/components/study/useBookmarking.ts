import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import type { AyahRef } from '@core/reference';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { nameRef } from '@/messages/places';
import { useAppDispatch } from '@/store/hooks';
import { studyApi } from '@/store/study';
import type { Bookmark } from '@/study/bookmarks';
import { toastOutcome } from '../toastOutcome';
import { showToast } from '../Toasts';

const { markAyah, unmarkAyah, deleteBookmark, restoreBookmark } = studyApi.endpoints;

/** A mutation hook would redraw its row at each step. */
const UNTRACKED = { track: false };
/** After a removal, a second tap this soon lands on whatever has taken the bookmark's place. */
const DOUBLE_TAP_MS = 500;

export function useBookmarking() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const removedAt = useRef(-Infinity);

  return useMemo(() => {
    const isSecondTap = () => performance.now() - removedAt.current < DOUBLE_TAP_MS;
    const chooseFolder = ({ surah, ayah }: AyahRef) =>
      navigation.navigate('Folders', { surah, ayah });
    const undoing = (bookmark: Bookmark) => ({
      label: t('study.undo'),
      onPress: () => toastOutcome(dispatch(restoreBookmark.initiate(bookmark, UNTRACKED))),
    });

    return {
      chooseFolder,

      mark({ surah, ayah, folderName }: AyahRef & { folderName?: string }): void {
        if (isSecondTap()) return;
        toastOutcome(
          dispatch(markAyah.initiate({ surah, ayah, folderName }, UNTRACKED)),
          t('study.bookmarked', { ayah: nameRef({ surah, ayah }) }),
        );
      },

      /** An ayah that is in several folders shows them instead. */
      async unmark(ref: AyahRef): Promise<void> {
        if (isSecondTap()) return;
        removedAt.current = performance.now();
        const { data: held, error } = await dispatch(unmarkAyah.initiate(ref, UNTRACKED));
        if (!held) showToast(describeFailure(error));
        else if (held.length > 1) chooseFolder(ref);
        else if (held[0]) showToast(t('study.unmarked', { ayah: nameRef(ref) }), undoing(held[0]));
      },

      remove(bookmark: Bookmark): void {
        if (isSecondTap()) return;
        removedAt.current = performance.now();
        toastOutcome(
          dispatch(deleteBookmark.initiate(bookmark.id, UNTRACKED)),
          t('study.removed', { ayah: nameRef(bookmark) }),
          undoing(bookmark),
        );
      },
    };
  }, [dispatch, navigation]);
}
