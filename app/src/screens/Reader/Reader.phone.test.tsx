// What only a phone draws: nested text in place of spans, and the views that screen readers meet.
import { act, configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { App } from '@/App';
import { loadAyah } from '@/quran/surahText';
import { startApp } from '@/startApp';
import { listeningChanged } from '@/store/listening';
import { playbackChanged } from '@/store/nowPlaying';
import { settingsChanged } from '@/store/settings';

jest.mock('@/device/files', () => {
  const { createMemoryFiles } = require('@/device/files/testing/memoryFiles');
  return { cacheFiles: createMemoryFiles(), downloadedFiles: createMemoryFiles() };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 650 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
}));
jest.useFakeTimers();
configure({ asyncUtilTimeout: 20_000, defaultIncludeHiddenElements: true });
// The presets' components have none of a real view's measurements.
require('react-native').Text.prototype.getBoundingClientRect = () => ({ height: 70 });

const starting = startApp();
const ref = { surah: 2, ayah: 2 };
let store, playback, source;

const dispatch = (action) => act(async () => void store.dispatch(action));
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const drawn = (word) => within(screen.getByTestId('ayah-2-2')).getByText(word);
const paragraphs = () =>
  screen
    .getByTestId('ayah-list')
    .findAll(({ type, props }) => type === 'Text' && props.accessibilityLanguage === 'ar');

function scaleFonts(fontScale) {
  const size = { width: 390, height: 844, scale: 3, fontScale };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Breaks each paragraph into lines of 40 characters, as the phone would report them. */
function breakLines() {
  for (const paragraph of paragraphs().filter(({ props }) => props.onTextLayout)) {
    const lines = textOf(paragraph)
      .match(/.{1,40}/gs)
      .map((text, at) => ({ text, y: at * 57, height: 57 }));
    fireEvent(paragraph, 'textLayout', { nativeEvent: { lines } });
  }
}

async function openAtWord(readerLayout, word) {
  scaleFonts(1);
  await dispatch(settingsChanged({ readerLayout }));
  await dispatch(listeningChanged({ hideText: false }));
  const step = { kind: 'recitation', ref, play: 1, pass: 1, stage: 0 };
  await dispatch(playbackChanged({ phase: { is: 'paused' }, step, word: [word, word] }));
  render(<App starting={starting} />);
  fireEvent.changeText(await screen.findByTestId('quick-jump'), '2:2');
  fireEvent(screen.getByTestId('quick-jump'), 'submitEditing');
  await screen.findByTestId('recited-word');
  await act(() => jest.advanceTimersByTimeAsync(50));
  breakLines();
}

beforeAll(async () => {
  await jest.advanceTimersByTimeAsync(100);
  ({
    store,
    services: { playback },
  } = await starting);
  source = (await loadAyah(ref)).textArabic;
});

describe.each(['cards', 'flowing'])('%s', (layout) => {
  test('no line can start with a pause sign, and what is read out is the source', async () => {
    await openAtWord(layout, 4);
    const [, , , word, sign] = source.split(' ');
    expect(textOf(screen.getByTestId('recited-word'))).toBe(`${word}\u00a0${sign}`);
    expect(paragraphs().map(textOf).join()).not.toMatch(/ \p{M}/u);
    expect(screen.getByLabelText(source).props.accessibilityActions).toContainEqual({
      name: 'play',
      label: 'Play from here',
    });
    expect(within(screen.getByTestId('ayah-2-2')).getByTestId('playing-marker')).toBeTruthy();
  });

  test('a tap plays from the word, and a long press on it opens the menu', async () => {
    const playFromWord = jest.spyOn(playback, 'playFromWord').mockImplementation(() => {});
    await openAtWord(layout, 1);
    const second = drawn(source.split(' ')[1]);
    fireEvent.press(second);
    expect(playFromWord).toHaveBeenLastCalledWith(2);
    fireEvent(second, 'longPress');
    expect(await screen.findByText('Add note')).toBeTruthy();
  });

  test('hidden words are not read out, until a tap peeks', async () => {
    await openAtWord(layout, 3);
    await dispatch(listeningChanged({ hideText: true }));
    const words = source.split(' ');
    expect(screen.queryByLabelText(source)).toBeNull();
    expect(screen.getByLabelText(`${words[0]} ${words[1]} Hidden text`)).toBeTruthy();
    expect(drawn(words.at(-1))).toHaveStyle({ color: '#ffffff00' });
    fireEvent.press(drawn(words.at(-1)));
    expect(screen.getByLabelText(source)).toBeTruthy();
  });

  test('the line height keeps up with the system’s font size', async () => {
    await openAtWord(layout, 1);
    scaleFonts(2);
    await screen.findByTestId('recited-word');
    const { props } = paragraphs().find((paragraph) =>
      textOf(paragraph).includes(source.split(' ')[1]),
    );
    expect(props.allowFontScaling).toBe(false);
    expect(StyleSheet.flatten(props.style)).toMatchObject({
      fontSize: 52,
      lineHeight: 114,
      direction: 'ltr',
    });
  });
});

test('in flowing text, a screen reader finds each ayah on its own lines', async () => {
  await openAtWord('flowing', 1);
  const third = (await loadAyah({ surah: 2, ayah: 3 })).textArabic;
  const [first, second] = [source, third].map((text) =>
    StyleSheet.flatten(screen.getByLabelText(text).props.style),
  );
  expect([first.top, first.height, second.top]).toEqual([6, 2 * 57, 6 + 57]);
  fireEvent(screen.getByLabelText(third), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  expect(await screen.findByText('Al-Baqarah 2:3')).toBeTruthy();
});
