// When the height of every row changes, the list is mounted anew at the ayah being heard or read.
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { column } from '@/theme/metrics';
import type { Follower } from './following/Follower';
import type { ReaderContent } from './useReaderContent';

/** `shape` names all that the heights depend on, and is the list's key. */
export function useKeptPlace(content: ReaderContent, follower: Follower, following: boolean) {
  const store = useAppStore();
  const { width, fontScale } = useWindowDimensions();
  const editions = content.translations.map(({ editionId }) => editionId);
  const shape = useAppSelector(({ settings }) =>
    [
      Math.min(width, column.maxWidth),
      fontScale,
      settings.arabicFont,
      settings.fontSize,
      settings.readerLayout === 'cards' ? [settings.translationSize, editions] : 'flowing',
    ].join(),
  );
  const [kept, keep] = useState({ shape, start: content.opened.ayah });
  if (kept.shape === shape) return kept;

  // Read while rendering, since afterwards the old list is gone.
  const heard = following ? store.getState().nowPlaying.step?.ref : undefined;
  const place = heard?.surah === content.opened.surah ? heard : follower.topAyah();
  const next = { shape, start: place?.ayah ?? kept.start };
  keep(next);
  return next;
}
