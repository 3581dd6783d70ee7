import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServer, store } from '@/downloads/testing/phoneLibrary';
import { AbsentTranslations } from '@/components/AbsentTranslations';
import { transfer } from '@/device/transfer';
import { sampleEdition, sampleReciter } from '@/downloads/testing/samples';
import { loadTranslations } from '@/quran/translations';
import { editionHidden, selectShownEditions } from '@/store/translations';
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

beforeEach(() =>
  renderWithServer(
    <>
      <TranslationsScreen />
      <AbsentTranslations />
    </>,
    { reciters: [], editions },
  ),
);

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

test('the Reader says why a ticked edition is absent, and installs it on a retry', async () => {
  act(() => ['a', 'b'].forEach((id) => store.dispatch(editionHidden(id))));
  jest.spyOn(transfer, 'freeBytes').mockResolvedValueOnce(5);
  fireEvent.press(row('c'));
  await screen.findByText("A translation can't be shown. Not enough storage");
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await waitFor(() => expect(row('c')).toHaveTextContent(/On this device/), { timeout: 30_000 });
  expect(screen.queryByText(/can't be shown|is not shown/)).toBeNull();
});
