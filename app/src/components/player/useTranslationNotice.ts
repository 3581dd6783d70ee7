import { useEffect } from 'react';
import { t } from '@/messages';
import { useAppSelector } from '@/store/hooks';
import { showToast } from '../Toasts';

/** Says so when playback passes over a translation: once per edition per launch. */
export function useTranslationNotice(): void {
  const editionId = useAppSelector(({ nowPlaying }) => nowPlaying.passedEditionId);
  useEffect(() => {
    if (editionId) showToast(t('player.problems.translationPassed'));
  }, [editionId]);
}
