import { formatRef, type AyahRef } from '@core/reference';
import { IconButton } from '@/components/IconButton';
import { useAppSelector } from '@/store/hooks';
import { selectIsBookmarked } from '@/store/study';
import { addBookmark, removeBookmark } from './bookmarking';

/** Reads its own state, so that a change redraws no row. */
export function BookmarkButton({ surah, ayah }: AyahRef) {
  const ref = { surah, ayah };
  const bookmarked = useAppSelector((state) => selectIsBookmarked(state, ref));
  return (
    <IconButton
      icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
      size={20}
      role="checkbox"
      aria-checked={bookmarked}
      label={`Bookmark ${formatRef(ref)}`}
      onPress={() => (bookmarked ? removeBookmark : addBookmark)(ref)}
    />
  );
}
