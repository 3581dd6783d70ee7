// The bar under an ayah in the Reader.
import { memo } from 'react';
import { AyahBar } from '@/components/AyahBar';
import { IconButton } from '@/components/IconButton';
import { t } from '@/messages';
import { formatNumber } from '@/messages/format';
import { showRef } from '@/messages/places';
import type { Ayah } from '@/quran/surahText';
import { BookmarkButton } from './BookmarkButton';
import { NoteMark } from './NoteMark';
import type { AyahActions } from './useAyahActions';

interface Props {
  ayah: Ayah;
  actions: AyahActions;
  onMenu(ayah: Ayah): void;
}

export const RowBar = memo(function RowBar({ ayah, actions, onMenu }: Props) {
  const name = showRef(ayah);
  return (
    <AyahBar
      number={formatNumber(ayah.ayah)}
      aside={<NoteMark surah={ayah.surah} ayah={ayah.ayah} />}
    >
      <IconButton
        icon="play-circle-outline"
        size={24}
        label={t('reader.playFrom', { ayah: name })}
        onPress={() => actions.play.run(ayah)}
      />
      <BookmarkButton surah={ayah.surah} ayah={ayah.ayah} />
      <IconButton
        icon="copy-outline"
        size={20}
        label={t('reader.copyAyah', { ayah: name })}
        onPress={() => actions.copy.run(ayah)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('reader.moreFor', { ayah: name })}
        onPress={() => onMenu(ayah)}
      />
    </AyahBar>
  );
});
