// What playback says, on the lock screen and in the player.
import type { Caption } from '@/device/player/Player';
import { HAS_USABLE_SERVER } from '@/device/serverUrl';
import { t } from '@/messages';
import { localName } from '@/messages/language';
import { nameRef, showRef, surahName } from '@/messages/places';
import { setOf, type PlaybackConfig } from '@/playback/config';
import type { Step } from '@/playback/plan';
import type { ProblemKind } from '@/playback/problem';
import type { Phase } from '@/playback/state';

export function problemMessage(problem: ProblemKind, { kind, ref }: Step): string {
  if (!HAS_USABLE_SERVER) return t('failures.noServerAddress');
  if (problem === 'serverFailing' || problem === 'signInPage') return t(`failures.${problem}`);
  if (problem === 'offline' && kind === 'translation')
    return t('player.problems.translationOffline');
  return t(`player.problems.${problem}`, { ayah: showRef(ref) });
}

export function captionOf(config: PlaybackConfig, step: Step, phase: Phase): Caption {
  const { kind, ref } = step;
  const surah = surahName(ref.surah);
  const title = kind === 'basmala' ? t('player.basmalaOf', { surah }) : nameRef(ref);
  if (phase.is === 'stuck') return { title, artist: problemMessage(phase.problem, step) };
  if (phase.is === 'reconnecting') return { title, artist: t('player.status.reconnecting') };
  if (kind === 'translation' && config.translationVoice)
    return { title, artist: t('player.spoken.synthetic') };
  return { title, artist: localName(setOf(config, step)?.name ?? t('common.appName')) };
}
