// An ayah's menu, with the ways to practise that its recording allows.
import { t } from '@/messages';
import type { Ayah } from '@/quran/surahText';
import { useAppSelector } from '@/store/hooks';
import { AyahMenu } from '../AyahMenu';
import { useReader } from '../ReaderContext';
import { useWordMarks } from './useWordMarks';

interface Props {
  ayah: Ayah;
  onPhrase(ayah: Ayah): void;
  onClose(): void;
}

export function PracticeMenu({ ayah, onPhrase, onClose }: Props) {
  const { actions, peek } = useReader();
  const hideText = useAppSelector(({ listening }) => listening.hideText);
  const offered = {
    ...(hideText && { peek: { label: t('reader.actions.peek'), icon: 'eye-outline', run: peek } }),
    ...actions,
    ...(useWordMarks(ayah) && {
      phrase: { label: t('reader.actions.phrase'), icon: 'repeat', run: onPhrase },
    }),
  } as const;
  return <AyahMenu ayah={ayah} actions={offered} onClose={onClose} />;
}
