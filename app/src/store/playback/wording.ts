// What playback says, on the lock screen and in the player.
import { formatRef, nameRef } from '@core/reference';
import { getSurah } from '@core/surahs';
import { HAS_USABLE_SERVER } from '@/device/serverUrl';
import type { Caption } from '@/device/player/Player';
import { t } from '@/messages';
import { setOf, type PlaybackConfig } from '@/playback/config';
import type { Step } from '@/playback/plan';
import type { ProblemKind } from '@/playback/problem';
import type { Phase } from '@/playback/state';

export function problemMessage(problem: ProblemKind, { kind, ref }: Step): string {
  const ayah = formatRef(ref);
  if (!HAS_USABLE_SERVER) return t('failures.noServerAddress');
  return {
    offline:
      kind === 'translation'
        ? 'Download this translation’s audio to listen offline'
        : 'Download this reciter to listen offline',
    serverFailing: 'The server is having trouble. Try again in a moment.',
    signInPage: 'This network wants you to sign in first. Open a browser, then try again.',
    missing: `The recording of ${ayah} is missing from the server.`,
    notRecorded: `This server does not have ${ayah} by this reciter.`,
    noTranslation: `There is no audio of this translation for ${ayah}.`,
    noRecordings:
      'This server has no recordings yet. Its owner adds them with “npm run cli -- import” or “quran-audio import”.',
    damaged: `The recording of ${ayah} is damaged. Try again, or choose another reciter.`,
    storage: 'Not enough storage to prepare this recording.',
    player: 'The audio player could not start. Try again.',
  }[problem];
}

export function captionOf(config: PlaybackConfig, step: Step, phase: Phase): Caption {
  const { kind, ref } = step;
  const title = kind === 'basmala' ? `${getSurah(ref.surah).nameTranslit}, basmala` : nameRef(ref);
  if (phase.is === 'stuck') return { title, artist: problemMessage(phase.problem, step) };
  if (phase.is === 'reconnecting') return { title, artist: 'Reconnecting…' };
  return { title, artist: setOf(config, step)?.name ?? 'Quran Audio' };
}
