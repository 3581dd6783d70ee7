// The sounds that the aligner tells apart. A consonant is named by its Arabic letter.

export const CONSONANTS = 'ءبتثجحخدذرزسشصضطظعغفقكلمنهوي';

/** One character each, so that a pronunciation is a string. */
export const PHONES = [
  ...CONSONANTS,
  // Short and long vowels; the last two are the back "a" that follows a heavy consonant.
  ...'aiuAIUoO',
  // Held nasals: a doubled mim, a doubled nun, a hidden nun, and a nun merged into waw or ya.
  ...'MNnwy',
  // The heavy lam of "Allah", and the bounce after a stopped consonant (qalqalah).
  ...'Le',
].join('');

export const STATES_PER_PHONE = 2;

/** The state of everything that is not a voice. The phones' states come before it. */
export const SILENCE = PHONES.length * STATES_PER_PHONE;

/** The length of a frame's row of costs: every state, padded to whole vectors. */
export const STATE_COUNT = Math.ceil((SILENCE + 1) / 8) * 8;

export function statesOf(phones: string): number[] {
  const states = [];
  for (const phone of phones) {
    const first = PHONES.indexOf(phone) * STATES_PER_PHONE;
    states.push(first, first + 1);
  }
  return states;
}
