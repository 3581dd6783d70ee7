import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServer, store } from '@/downloads/testing/phoneLibrary';
import { sampleReciter } from '@/downloads/testing/samples';
import { RecitersScreen } from './RecitersScreen';

test('before the server is ever reached, the bundled names are listed and disabled', async () => {
  await renderWithServer(<RecitersScreen />);
  const rows = await screen.findAllByRole('radio', { disabled: true });
  expect(rows.length).toBeGreaterThanOrEqual(21);
  expect(rows[0]).toHaveTextContent(/Needs a connection/);
});

test('shows style, size and credit, and chooses only what the server has', async () => {
  const reciters = [
    sampleReciter({ id: 'absent', available: false, coverage: [], totalBytes: 1.7e9 }),
    sampleReciter({ id: 'first' }),
    sampleReciter({ id: 'part', coverage: [[1, 7]], credit: 'By Tones', terms: 'Free to copy' }),
  ];
  await renderWithServer(<RecitersScreen />, { reciters, editions: [] });
  const row = (id) => screen.getByTestId(`reciter-${id}`);
  expect(row('first')).toBeChecked();
  expect(row('absent')).toBeDisabled();
  expect(row('absent')).toHaveTextContent(/Murattal.*1\.7\sGB.*Not on this server/);
  expect(row('part')).toHaveTextContent(/2\.24\skB for 7 ayahs/);

  fireEvent.press(row('part'));
  fireEvent.press(row('absent'));
  expect(store.getState().listening.reciterId).toBe('part');
  fireEvent.press(screen.getByLabelText('Credit and terms for Tones'));
  expect(await screen.findByText('Free to copy')).toBeOnTheScreen();
});
