// Words, phrases, counted loops, stops and building up, as they are heard.
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { fakeSet, FRAME_MS, WORD_MS } from './testing/fakeMedia';
import { range, ref, World } from './testing/World';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const B = '1:1';

describe.each(['per-ayah', 'per-surah'])('%s files', (layout) => {
  const reciter = fakeSet('reciter', { layout, wordCount: 5 });
  const worldWith = (config = {}) => new World({ reciter, ...config });
  const recited = (world) => world.heardInFull.filter(({ label }) => label !== 'silence');

  /** A fake frame has no decoder delay, so a cut takes one frame of the word before. */
  const phraseOf = (first, last) => ({
    label: '2:255',
    words: Array.from({ length: last - first + 2 }, (_, at) => first - 1 + at),
    ms: (last - first + 1) * WORD_MS,
  });

  async function loopPhrase(world, words, forMs) {
    world.playback.moveTo(ref('2:255'));
    world.configure({ phrase: { ref: ref('2:255'), words } });
    world.playback.play();
    return world.wait(forMs);
  }

  test.each([
    ['forward', 300, 4, [1, 4, 5]],
    ['back', 2000, 2, [1, 2, 3, 4, 2, 3, 4, 5]],
  ])('a tapped word goes %s in the same file, and play runs on', async (_, atMs, word, words) => {
    const world = await worldWith().playFrom('2:2', atMs);
    world.playback.moveToWord(word);
    expect((await world.wait(1)).state.word).toEqual([word, word]);
    await world.wait(3000);
    expect(world.heardInFull).toMatchObject([{ label: '2:2', words }, { label: '2:3' }]);
  });

  test.each([{ reciteBack: 1 }, { mode: 'both' }])(
    'a word tapped after the recitation, with %j, is recited',
    async (config) => {
      const world = await worldWith(config).playFrom('2:2', 4000);
      world.playback.moveToWord(3);
      expect((await world.wait(1900)).heardInFull[2]).toMatchObject({
        label: '2:2',
        words: [3, 4, 5],
      });
    },
  );

  test('a phrase loops alone until it is cleared, and marks only its own words', async () => {
    const world = await loopPhrase(worldWith({ mode: 'both' }), [2, 3], 200);
    const marked = new Set();
    for (let ms = 0; ms < 8000; ms += 10) marked.add((await world.wait(10)).state.word?.[0]);
    expect(recited(world).slice(0, 6)).toMatchObject(Array(6).fill(phraseOf(2, 3)));
    expect([...marked].filter(Boolean)).toEqual([2, 3]);
    world.configure({ phrase: null });
    await world.wait(4000);
    expect(world.heardInFull.slice(-2)).toMatchObject([
      { ms: 3000 },
      { label: '2:255 translated' },
    ]);
  });

  test('a phrase takes the repeat count, the speed and the pause to recite back', async () => {
    const world = worldWith({ repeatCount: 3, speed: 2, reciteBack: 2 });
    await loopPhrase(world, [4, 4], 10_000);
    const turn = [
      { ...phraseOf(4, 4), wallMs: WORD_MS / 2 },
      { label: 'silence', ms: FRAME_MS },
      { label: 'silence', wallMs: WORD_MS },
    ];
    expect(world.heardInFull).toMatchObject([...turn, ...turn, ...turn]);
    expect([world.status, world.state.step.phrase]).toEqual(['paused', [4, 4]]);
  });

  test('a phrase is cut from a download, offline', async () => {
    const world = worldWith({ repeatCount: 2 });
    world.download(reciter, '002.json', layout === 'per-ayah' ? '002255.mp3' : '002.mp3');
    world.setOnline(false);
    expect(recited(await loopPhrase(world, [3, 5], 9000))).toMatchObject(
      Array(2).fill(phraseOf(3, 5)),
    );
  });

  test('another reciter takes the phrase over, or its whole ayah if he has no word marks', async () => {
    const world = await loopPhrase(worldWith(), [2, 3], 2000);
    world.configure({ reciter: { ...reciter, id: 'b', baseUrl: '/b', voice: 2, silenceMs: 240 } });
    expect(recited(await world.wait(2000)).at(-2)).toMatchObject({ ...phraseOf(2, 3), voice: 2 });
    world.configure({ reciter: fakeSet('plain', { layout, wordCount: 0 }) });
    expect(recited(await world.wait(4000)).at(-2)).toMatchObject({ label: '2:255', ms: 3000 });
  });

  test('a counted loop ends, and is then ready to start again', async () => {
    const world = worldWith({ range: range('67:2', '67:3'), loopCount: 2 });
    await world.playFrom('67:2', 30_000);
    expect(world.heard).toEqual(['67:2', '67:3', '67:2', '67:3']);
    expect([world.status, world.highlighted, world.state.step.pass]).toEqual(['paused', '67:2', 1]);
  });

  test('a new range counts its passes afresh', async () => {
    const world = worldWith({ range: range('67:2', '67:2'), loopCount: 2 });
    (await world.playFrom('67:2', 4000)).configure({ range: range('67:2', '67:3') });
    expect((await world.wait(30_000)).totalMs('67:3')).toBe(6000);
  });

  test.each([
    ['surah', '112:3', ['112:3', '112:4'], '113:1'],
    ['juz', '2:140', ['2:140', '2:141'], '2:142'],
    ['juz', '1:7', ['1:7', B, '2:1', '2:2'], null],
  ])('stopping at the end of the %s, from %s', async (stopAt, from, heard, next) => {
    const world = await worldWith({ stopAt }).playFrom(from, 11_000);
    expect(world.heard).toEqual(heard);
    if (next) expect(world.place).toEqual({ ...ref(next), positionMs: 0 });
  });

  test('a range is built up, with each new ayah repeated and each run of them played through', async () => {
    const loop = { range: range('67:1', '67:3'), buildUp: true, loopCount: 2, repeatCount: 2 };
    const world = await worldWith(loop).playFrom('67:1', 90_000);
    const ayahs = [1, 1, 2, 2, 1, 2, 3, 3, 1, 2, 3, 1, 2, 3];
    expect(world.heard).toEqual([B, ...ayahs.map((ayah) => `67:${ayah}`)]);
  });
});
