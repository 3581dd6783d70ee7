import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServer, store } from '@/downloads/testing/phoneLibrary';
import { sampleEdition, sampleReciter } from '@/downloads/testing/samples';
import { loadTranslations } from '@/quran/translations';
import { selectShownEditions } from '@/store/translations';
import { TranslationsScreen } from './TranslationsScreen';

const edition = (id, fields?) => sampleEdition({ id, textUrl: `/${id}.json`, ...fields });
const editions = [
  edition('en.sahih'),
  edition('a', { hasAudio: true, audio: sampleReciter() }),
  edition('b'),
  edition('c'),
  edition('absent', { available: false }),
];
const row = (id) => screen.getByTestId(`edition-${id}`);

beforeEach(() => renderWithServer(<TranslationsScreen />, { reciters: [], editions }));

test('choosing an edition installs it, and a fourth is refused', async () => {
  expect(row('absent')).toBeDisabled();
  for (const id of ['a', 'b', 'c']) fireEvent.press(row(id));
  expect(await screen.findByText(/Three are shown already/)).toBeOnTheScreen();
  expect(row('c')).not.toBeChecked();
  await waitFor(() => expect(row('b')).toHaveTextContent(/On this device/), { timeout: 30_000 });

  fireEvent.press(row('en.sahih'));
  const { translations } = await loadTranslations(selectShownEditions(store.getState()), 112);
  expect(translations.map(({ direction, texts }) => [direction, texts[3]])).toEqual([
    ['rtl', 'a v1 112:4'],
    ['rtl', 'b v1 112:4'],
  ]);
});

test('only editions with audio can be chosen for it', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Audio' }));
  const [firstShown, ...editions] = screen.getAllByRole('radio', { disabled: false });
  expect(firstShown).toBeChecked();
  expect(editions).toHaveLength(1);
  fireEvent.press(editions[0]);
  expect(store.getState().translations.audioEditionId).toBe('a');
});
