import { wait } from '../../signals';
import type { Speech } from '../Speech';

/** Says each text in a second, at normal speed. */
export function createFakeSpeech(...languages: string[]) {
  const fake = {
    saying: null as string | null,
    /** Each text that was said to its end. */
    said: [] as string[],
    broken: false,
    voices: async () => languages.map((language) => ({ id: language, language })),
    async say(text, _, speed, signal) {
      if (fake.broken) throw new Error('The voice fails');
      fake.saying = text;
      signal.addEventListener('abort', () => (fake.saying = null));
      await wait(1000 / speed, signal);
      if (signal.aborted) return;
      fake.saying = null;
      fake.said.push(text);
    },
  } satisfies Speech & Record<string, unknown>;
  return fake;
}
