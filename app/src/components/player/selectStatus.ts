// Where practice has got to: "Your turn · 2 of 3 · Loop 112:1–4".
import { t } from '@/messages';
import { joinDetails } from '@/messages/format';
import { shownLanguage } from '@/messages/language';
import { showRange } from '@/messages/places';
import type { PlaybackConfig } from '@/playback/config';
import { stageCount, stageRange } from '@/playback/course';
import { REPEAT_FOREVER } from '@/playback/options';
import { playsOf, type Step } from '@/playback/plan';
import type { RootState } from '@/store';
import { selectPlaybackConfig } from '@/store/playback/selectors';
import { createSelector } from '@reduxjs/toolkit';

function describePlay(config: PlaybackConfig, step: Step) {
  const { kind, play: at } = step;
  const total = playsOf(config, step);
  if (total === 1 || kind === 'basmala' || (kind === 'translation' && config.mode === 'both'))
    return null;
  return total === REPEAT_FOREVER
    ? t('player.countOfEndless', { at })
    : t('player.countOf', { at, total: Math.max(total, at) });
}

function describeLoop({ range, loopCount, buildUp }: PlaybackConfig, step: Step | null) {
  if (!range || step?.phrase) return [];
  const { stage = 0, pass = 1 } = step ?? {};
  if (buildUp && stage > 0 && pass === 1) {
    const heard = showRange(stageRange(range, stage));
    return [t('player.status.stage', { at: stage, total: stageCount(range), range: heard })];
  }
  return [
    t('player.status.loop', { range: showRange(range) }),
    loopCount > 1 && t('player.status.pass', { at: pass, total: Math.max(loopCount, pass) }),
  ];
}

export const selectStatus = createSelector(
  selectPlaybackConfig,
  ({ nowPlaying }: RootState) => nowPlaying.step,
  ({ nowPlaying }: RootState) => nowPlaying.phase.is,
  ({ nowPlaying }: RootState) => nowPlaying.passage,
  shownLanguage,
  (config, step, phase, passage) => {
    if (phase === 'reconnecting') return t('player.status.reconnecting');
    return joinDetails(
      phase === 'sounding' && step && step.kind !== 'recitation' && t(`player.status.${step.kind}`),
      step && describePlay(config, step),
      ...(passage
        ? [t('player.status.passage', { range: showRange(passage.range) })]
        : describeLoop(config, step)),
    );
  },
);
