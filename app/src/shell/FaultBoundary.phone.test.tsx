import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { readLog } from '@/failures/log';
import { ReaderScreen } from '@/screens/Reader/ReaderScreen';
import { startApp } from '@/startApp';
import { playbackChanged } from '@/store/nowPlaying';

jest.mock('@/screens/Reader/ReaderScreen', () => ({ ReaderScreen: jest.fn() }));
jest.useFakeTimers();
configure({ asyncUtilTimeout: 20_000 });

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('a screen that throws is logged, leaves playback alone, and offers ways on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  ReaderScreen.mockImplementation(() => {
    throw new Error('Broken row');
  });
  const starting = startApp();
  render(<App starting={starting} />);
  const firstSurah = await screen.findByTestId('surah-1');
  const { store, services } = await starting;
  const pause = jest.spyOn(services.playback, 'pause');
  act(
    () =>
      void store.dispatch(playbackChanged({ phase: { is: 'playing' }, step: null, word: null })),
  );

  fireEvent.press(firstSurah);
  await screen.findByText(/^Something went wrong/);
  expect((await readLog()).at(-1)).toMatch(/drawing a screen: Error: Broken row/);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  await press('See all surahs');
  expect(screen.queryByText(/^Something went wrong/)).toBeNull();

  fireEvent.press(screen.getByTestId('surah-1'));
  await screen.findByText(/^Something went wrong/);
  ReaderScreen.mockImplementation(() => null);
  await press('Try again');
  expect(screen.queryByText(/^Something went wrong/)).toBeNull();
  expect(pause).not.toHaveBeenCalled();
});
