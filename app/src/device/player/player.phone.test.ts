import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { createPlayer, registerPlaybackService } from '.';
import { nativeTrackPlayer as native } from './testing/nativeTrackPlayer';
import { playerContract } from './testing/playerContract';

const track = (id) => ({ id, url: '500', title: id, artist: 'Tones' });

async function preparedPlayer() {
  const player = createPlayer();
  await player.prepare();
  return player;
}

beforeEach(() => {
  jest.useFakeTimers();
  native.reset();
});
afterEach(() => DeviceEventEmitter.removeAllListeners());

test.each(Object.entries(playerContract))('track-player %s', async (_, check) =>
  check({
    player: await preparedPlayer(),
    urlOf: String,
    brokenUrl: 'broken',
    wait: jest.advanceTimersByTimeAsync,
  }),
);

test('nothing is set up before the first Play, and then interruptions are ours to handle', async () => {
  const player = createPlayer();
  await player.setSpeed(1.5);
  await player.setCaption(track('a'));
  expect(native.setup).toBeNull();

  await player.prepare();
  await player.load(track('a'), 0);
  expect(native.setup).toMatchObject({ autoHandleInterruptions: false });
  expect(native.options).toMatchObject({
    capabilities: ['play', 'pause', 'next', 'previous'],
    android: { alwaysPauseOnInterruption: false },
  });
  expect(native.engine.track).toMatchObject({ pitchAlgorithm: 'voice' });
});

test('a native player that is already set up is used as it is', async () => {
  await (await preparedPlayer()).load(track('a'), 0);
  await (await preparedPlayer()).load(track('b'), 0);
  expect(native.engine.tracks.map(({ id }) => id)).toEqual(['b']);
});

test('played tracks leave the native queue', async () => {
  const player = await preparedPlayer();
  await player.load(track('0'), 0);
  await player.play();
  for (let count = 1; count <= 60; count++) {
    await player.append(track(String(count)));
    await jest.advanceTimersByTimeAsync(530);
  }
  expect(native.engine.track.id).toBe('60');
  expect(native.engine.tracks.length).toBeLessThanOrEqual(3);
});

(Platform.OS === 'android' ? test : test.skip)('the playback service never finishes', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  registerPlaybackService();
  const finished = jest.fn();
  register.mock.calls[0][1]()({}).then(finished);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(finished).not.toHaveBeenCalled();
});
