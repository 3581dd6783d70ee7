// The real store, playback and track-player JavaScript, over stand-ins for the phone and the server.
import { act, configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, KeyboardAvoidingView, Platform } from 'react-native';
import { nativeTrackPlayer as native } from '@/device/player/testing/nativeTrackPlayer';
import nativeSpeech from '@/device/speech/testing/nativeSpeech';
import { decode, fakeSet, fileOf } from '@/playback/testing/fakeMedia';

const SERVER = 'https://quran.test';
process.env.EXPO_PUBLIC_SERVER_URL = SERVER;

jest.mock('@/device/files', () => {
  const { createMemoryFiles } = require('@/device/files/testing/memoryFiles');
  return { cacheFiles: createMemoryFiles(), downloadedFiles: createMemoryFiles() };
});
jest.mock('@/device/md5', () => ({
  md5Of: async (bytes) => require('@/playback/testing/fakeMedia').md5(bytes),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 650 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 200 }),
}));
jest.mock('expo-speech/build/ExponentSpeech', () =>
  require('@/device/speech/testing/nativeSpeech'),
);
jest.useFakeTimers();
configure({ asyncUtilTimeout: 20_000 });
// The presets' components have none of a real view's measurements.
require('react-native').Text.prototype.getBoundingClientRect = () => ({ height: 70 });

const reciter = { ...fakeSet('tones', { name: 'Tones' }), style: 'tones', available: true };
const served = (url) => fileOf(reciter, url.split('/').at(-1));
let serverStatus = 200;
globalThis.fetch = async (url) => ({
  ok: serverStatus === 200,
  status: serverStatus,
  headers: new Map(),
  arrayBuffer: async () =>
    new Uint8Array(
      url.endsWith('/catalog')
        ? Buffer.from(JSON.stringify({ reciters: [reciter], editions: [] }))
        : served(url),
    ).buffer,
});

const { cacheFiles } = require('@/device/files');
const { listeningChanged } = require('@/store/listening');
const { audioEditionChosen } = require('@/store/translations');

const starting = require('./startApp').startApp();
let store, playback;

const soundAt = (url) =>
  decode(
    url.startsWith(SERVER) ? served(url) : cacheFiles.contents.get(cacheFiles.openUrls.get(url)),
  );
native.lengthOf = (url) => soundAt(url).durationMs;

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const sounding = () =>
  native.engine.running ? soundAt(native.engine.track.url).frameAt(0).label : null;

const phase = () => store.getState().nowPlaying.phase.is;

async function after(event, payload) {
  native.emit(event, payload);
  await wait(200);
  return sounding();
}

beforeAll(async () => {
  await jest.advanceTimersByTimeAsync(100);
  ({
    store,
    services: { playback },
  } = await starting);
});
afterEach(() => act(() => playback.pause()));

describe('with no screen mounted', () => {
  test('locking the phone during the first load delays the sound at most until it is unlocked', async () => {
    AppState.currentState = 'background';
    playback.playFrom({ surah: 2, ayah: 2 });
    await wait(1000);
    expect(phase()).toBe(Platform.OS === 'ios' ? 'sounding' : 'loading');
    AppState.currentState = 'active';
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await wait(500);
    expect([sounding(), phase()]).toEqual(['2:2', 'sounding']);
  });

  test('a notification’s chime does not stop the recitation', async () => {
    playback.playFrom({ surah: 2, ayah: 2 });
    await wait(1000);
    native.chime();
    await wait(6000);
    expect([sounding(), phase()]).toEqual(['2:4', 'sounding']);
  });

  test('a player that sounds while it reports Ready is not taken for a stalled one', async () => {
    native.staysReady = true;
    playback.playFrom({ surah: 3, ayah: 2 });
    await wait(61_500);
    native.staysReady = false;
    expect([sounding(), phase()]).toEqual(['3:22', 'sounding']);
    expect(store.getState().nowPlaying.step.ref).toEqual({ surah: 3, ayah: 22 });
  });

  test('two locked minutes play on, and the lock screen’s buttons work', async () => {
    playback.playFrom({ surah: 2, ayah: 2 });
    await wait(122_000);
    expect(sounding()).toBe('2:42');
    expect(native.metadata).toMatchObject({ title: 'Al-Baqarah 2:42', artist: 'Tones' });
    expect(await after('remote-pause')).toBeNull();
    expect(await after('remote-play')).toBe('2:42');
    expect(await after('remote-next')).toBe('2:43');
    expect(await after('remote-previous')).toBe('2:42');
  });

  test('a call pauses for good, and so does unplugging', async () => {
    playback.playFrom({ surah: 2, ayah: 2 });
    await wait(1000);
    expect(await after('remote-duck', { paused: true })).toBeNull();
    expect(await after('remote-duck', { paused: false })).toBeNull();
    expect(await after('remote-play')).toBe('2:2');
    native.engine.setPlayWhenReady(false);
    await wait(60_000);
    expect([sounding(), phase()]).toEqual([null, 'paused']);
  });

  test('a permanent pause is another app’s sound on Android, and the end of a call on iOS', async () => {
    playback.playFrom({ surah: 2, ayah: 2 });
    await wait(1000);
    expect(await after('remote-duck', { paused: true, permanent: true })).toBe(
      Platform.OS === 'ios' ? '2:2' : null,
    );
  });

  describe('a translation with no recording', () => {
    beforeEach(() => {
      nativeSpeech.reset();
      store.dispatch(audioEditionChosen('en.sahih'));
      store.dispatch(listeningChanged({ mode: 'both' }));
      playback.playFrom({ surah: 1, ayah: 1 });
    });
    afterEach(() => store.dispatch(listeningChanged({ mode: 'recitation' })));
    const MEANING = 'In the name of Allah, the Entirely Merciful, the Especially Merciful.';

    test('is read by a local voice over a silent track, between its ayah and the next', async () => {
      await wait(4000);
      expect([sounding(), nativeSpeech.saying]).toEqual(['silence', MEANING]);
      expect(nativeSpeech.lastOptions).toMatchObject({ voice: 'en-us-x-sfg-local', rate: 1 });
      expect(native.metadata).toMatchObject({ title: 'Al-Fatihah 1:1', artist: 'Synthetic voice' });
      await wait(2000);
      expect([sounding(), nativeSpeech.saying]).toEqual(['1:2', null]);
    });

    test.each([['remote-pause'], ['remote-duck', { paused: true }]])(
      'stops at %s, and Play reads on',
      async (event, payload = {}) => {
        await wait(4000);
        expect([await after(event, payload), nativeSpeech.saying]).toEqual([null, null]);
        await wait(10_000);
        expect([await after('remote-play'), nativeSpeech.saying]).toEqual(['silence', MEANING]);
        expect([await after('remote-next'), nativeSpeech.saying]).toEqual(['1:2', null]);
      },
    );

    test.each(['neverStarts', 'neverReportsEnd', 'fails'])(
      'never holds the recitation up when the voice %s',
      async (habit) => {
        nativeSpeech.habit = habit;
        const heard = new Set();
        for (let tick = 0; tick < 16; tick++) heard.add((await wait(500), sounding()));
        expect(heard).toContain('1:2');
        playback.pause();
        await wait(61_000);
      },
    );
  });

  test('a loop goes on until the sleep timer ends it', async () => {
    const range = { from: { surah: 2, ayah: 2 }, to: { surah: 2, ayah: 3 } };
    store.dispatch(listeningChanged({ range, sleepAt: Date.now() + 60_000 }));
    playback.play();
    await wait(59_500);
    expect(sounding()).toMatch(/^2:[23]$/);
    await wait(1000);
    expect([sounding(), store.getState().listening.sleepAt]).toEqual([null, null]);
  });

  test('a passage gives back the listener’s place and options', async () => {
    const before = store.getState();
    const ayah = { surah: 36, ayah: 5 };
    playback.playPassage({ range: { from: ayah, to: ayah }, repeatCount: 2 });
    await wait(5000);
    expect(sounding()).toBe('36:5');
    await wait(2000);
    const { nowPlaying, place, listening } = store.getState();
    expect({ place, listening }).toEqual({ place: before.place, listening: before.listening });
    expect(nowPlaying).toMatchObject({
      phase: { is: 'paused' },
      passage: null,
      step: before.nowPlaying.step,
    });
  });
});

test('Home opens the Reader, which highlights each ayah as it sounds, and the expanded player', async () => {
  const { App } = require('./App');
  render(<App starting={starting} />);
  fireEvent.press(await screen.findByTestId('surah-1'));
  await screen.findByTestId('ayah-1-1');
  fireEvent.press(screen.getByTestId('play-pause'));
  for (const ayah of [1, 2, 3]) {
    await wait(ayah === 1 ? 1500 : 3030);
    expect(sounding()).toBe(`1:${ayah}`);
    expect(within(screen.getByTestId(`ayah-1-${ayah}`)).getByTestId('recited-word')).toBeTruthy();
    expect(screen.getAllByTestId('playing-marker')).toHaveLength(1);
  }

  const arabic = within(screen.getByTestId('ayah-1-2')).getByText(/ٱلْحَمْدُ/);
  fireEvent(arabic, 'accessibilityAction', { nativeEvent: { actionName: 'play' } });
  await wait(200);
  expect(sounding()).toBe('1:2');

  fireEvent.press(screen.getByLabelText('Listening options'));
  fireEvent.press(await screen.findByText('Speed'));
  fireEvent(await screen.findByRole('adjustable', { name: 'Speed' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await wait(100);
  expect(native.engine.speed).toBe(1.05);
  // Android's window does not shrink for the keyboard, so a dialog makes room on both platforms.
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.behavior).toBe('padding');

  serverStatus = 500;
  act(() => playback.playFrom({ surah: 50, ayah: 2 }));
  await wait(1000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'The server is having trouble. Try again in a moment.',
  );
});
