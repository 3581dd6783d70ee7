// Speech over expo-speech, which passes on the silences of the engines beneath it.
import * as engine from 'expo-speech';
import { childOf, wait } from '../signals';
import type { Speech } from './Speech';

/** A browser with no voices never answers, and one with voices may take a moment to load them. */
const LIST_WITHIN_MS = 3000;
const START_WITHIN_MS = 4000;
const CHECK_EVERY_MS = 1000;
/** Slower than any voice, per character at normal speed. */
const SLOWEST_MS = 400;

/** Android's voices do not say that they need a network, but by convention their names do. */
const isLocal = (voice: engine.Voice & Partial<engine.WebVoice>) =>
  voice.localService ?? !/network|-language$/i.test(voice.identifier);

const rank = ({ quality, isDefault }: engine.Voice & Partial<engine.WebVoice>) =>
  Number(quality === engine.VoiceQuality.Enhanced) * 2 + Number(isDefault ?? 0);

async function voices() {
  const listing = new AbortController();
  const listed = await Promise.race([
    engine.getAvailableVoicesAsync(),
    wait(LIST_WITHIN_MS, listing.signal).then(() => []),
  ]).finally(() => listing.abort());
  return listed
    .filter(isLocal)
    .sort((a, b) => rank(b) - rank(a))
    .map(({ identifier, language }) => ({ id: identifier, language }));
}

/** Resolves when the engine has gone quiet with no event, and rejects when it hangs. */
async function watch(hasStarted: () => boolean, longestMs: number, signal: AbortSignal) {
  for (let waitedMs = 0; waitedMs < (hasStarted() ? longestMs : START_WITHIN_MS);) {
    await wait(CHECK_EVERY_MS, signal);
    waitedMs += CHECK_EVERY_MS;
    if (signal.aborted || (hasStarted() && !(await engine.isSpeakingAsync()))) return;
  }
  throw new Error('The voice hangs');
}

export const speech: Speech = {
  voices,
  async say(text, { id, language }, speed, signal) {
    // Given a voice that has gone, the engines fall back to another, which may be a remote one.
    if (!(await voices()).some((voice) => voice.id === id)) throw new Error('The voice has gone');
    if (signal.aborted) return;
    const saying = childOf(signal);
    // At once, so that it cannot reach the engine after the next text has.
    saying.signal.addEventListener('abort', () => void engine.stop());
    let started = false;
    const said = new Promise<void>((onDone, onError) => {
      const onStart = () => void (started = true);
      engine.speak(text, {
        voice: id,
        language,
        rate: speed,
        onStart,
        onDone: () => onDone(),
        onError,
      });
    });
    const longestMs = START_WITHIN_MS + (text.length * SLOWEST_MS) / speed;
    try {
      await Promise.race([said, watch(() => started, longestMs, saying.signal)]);
    } catch (error) {
      // A browser reports being stopped as an error.
      if (!signal.aborted) throw error;
    } finally {
      saying.abort();
    }
  },
};
