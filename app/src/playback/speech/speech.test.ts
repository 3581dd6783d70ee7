import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { voiceFor } from '@/device/speech/Speech';
import { range, World } from '../testing/World';
import { speakableParts } from './speakable';

describe('what is read out', () => {
  test.each([
    [
      'en',
      '[All] praise is [due] to Allah (1), Lord² of the worlds.3',
      'All praise is due to Allah , Lord of the worlds.',
    ],
    ['en', 'He made them sleep 309 years [12]', 'He made them sleep 309 years'],
    ['tr', 'De ki: قُلْ هُوَ اللَّهُ O birdir', 'De ki: O birdir'],
    ['ur', 'کہو قُلْ هُوَ اللَّهُ کہ وہ (ذات پاک) ایک ہے', 'کہو کہ وہ ذات پاک ایک ہے'],
    ['fa', 'بگو ﴿قل هو الله﴾ اوست', 'بگو اوست'],
    ['ur', 'الم', ''],
  ])('%s: %s', (language, text, said) =>
    expect(speakableParts(text, language).join(' ')).toBe(said),
  );

  test('a long ayah is split at sentences, and no word is lost or cut', () => {
    const word = fc.stringMatching(/^[a-z]{1,12}$/);
    const sentence = fc
      .array(word, { minLength: 1, maxLength: 40 })
      .map((all) => `${all.join(' ')}.`);
    fc.assert(
      fc.property(fc.array(sentence, { minLength: 1, maxLength: 15 }), (sentences) => {
        const parts = speakableParts(sentences.join(' '), 'en');
        expect(parts.join(' ')).toBe(sentences.join(' '));
        expect(Math.max(...parts.map(({ length }) => length))).toBeLessThanOrEqual(180);
        if (sentences.every(({ length }) => length < 180))
          expect(parts.filter((part) => !part.endsWith('.'))).toEqual([]);
      }),
    );
  });

  test('a voice is found by its language, but never an Arabic one', () => {
    const voices = ['ar-SA', 'in_ID', 'zh-CN'].map((language) => ({ id: language, language }));
    expect(['ar', 'id', 'zh-Hans', 'tr'].map((language) => voiceFor(voices, language)?.id)).toEqual(
      [undefined, 'in_ID', 'zh-CN', undefined],
    );
  });
});

describe('a spoken translation', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
  const spoken = (config = {}, language = 'tr') =>
    new World({
      mode: 'both',
      translationAudio: undefined,
      translationVoice: { editionId: 'tr.x', language },
      ...config,
    });

  test.each([0.5, 1, 2])('follows each ayah at %sx, with the highlight held', async (speed) => {
    const world = await spoken({ speed }).playFrom('1:1', 3500 / speed);
    expect([world.sounding, world.speech.saying, world.highlighted]).toEqual([
      'silence',
      'Ayet 1:1',
      '1:1 translated',
    ]);
    await world.wait(8000 / speed);
    expect([world.spoken, world.speech.said]).toEqual([
      ['1:1', '1:2', '1:3'],
      ['Ayet 1:1', 'Ayet 1:2'],
    ]);
  });

  test('on its own it repeats, loops and ends as a recording would', async () => {
    const world = spoken({
      mode: 'translation',
      repeatCount: 2,
      range: range('1:1', '1:2'),
      loopCount: 2,
    });
    await world.playFrom('1:1', 20_000);
    expect(world.speech.said.map((text) => text.at(-1)).join('')).toBe('11221122');
    expect([world.status, world.finished, world.sounding]).toEqual(['paused', 1, null]);
  });

  test.each([
    ['pause', (world) => world.playback.pause()],
    ['Next', (world) => world.playback.next()],
    ['the sleep timer', (world) => world.configure({ sleepAt: Date.now() + 50 })],
    ['another mode', (world) => world.configure({ mode: 'recitation' })],
  ])('%s silences the voice', async (_, act) => {
    const world = await spoken().playFrom('1:1', 3300);
    expect(world.speech.saying).toBe('Ayet 1:1');
    act(world);
    await world.wait(1500);
    expect([world.speech.saying, world.speech.said]).toEqual([null, []]);
  });

  test.each(['missing', 'failing'])(
    'a %s voice is passed over beside a recitation, and pauses on its own',
    async (fault) => {
      for (const mode of ['both', 'translation']) {
        const world = spoken({ mode }, fault === 'missing' ? 'de' : 'tr');
        world.speech.broken = true;
        await world.playFrom('1:1', 11_000);
        expect([world.spoken, world.status, world.notices > 0]).toEqual(
          mode === 'both'
            ? [['1:1', '1:2', '1:3', '1:4'], 'sounding', true]
            : [[], 'noTranslation', false],
        );
        world.playback.pause();
      }
    },
  );

  test('Play tries a voice that failed again', async () => {
    const world = spoken({ mode: 'translation' });
    world.speech.broken = true;
    await world.playFrom('1:1', 1000);
    world.speech.broken = false;
    world.playback.play();
    await world.wait(1500);
    expect(world.speech.said).toEqual(['Ayet 1:1']);
  });
});
