import type { AyahRef } from '@core/reference';
import { IconButton } from '@/components/IconButton';
import { useBookmarking } from '@/components/study/useBookmarking';
import { t } from '@/messages';
import { showRef } from '@/messages/places';
import { useAppSelector } from '@/store/hooks';
import { selectIsBookmarked } from '@/store/study';

/** Reads its own state, so that a change redraws no row. */
export function BookmarkButton({ surah, ayah }: AyahRef) {
  const ref = { surah, ayah };
  const bookmarked = useAppSelector((state) => selectIsBookmarked(state, ref));
  const { mark, unmark, chooseFolder } = useBookmarking();
  return (
    <IconButton
      icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
      size={20}
      role="checkbox"
      aria-checked={bookmarked}
      label={t('study.bookmarkAyah', { ayah: showRef(ref) })}
      onPress={() => (bookmarked ? unmark : mark)(ref)}
      onLongPress={() => chooseFolder(ref)}
    />
  );
}
