import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { getSurah } from '@core/surahs';
import { renderWithServer, store } from '@/downloads/testing/phoneLibrary';
import { downloadedFiles } from '@/device/files';
import { network } from '@/device/network';
import { transfer } from '@/device/transfer';
import { sampleReciter } from '@/downloads/testing/samples';
import { selectSurahDownloads } from '@/store/downloads';
import { useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings';
import { DownloadBadge } from '../Home/DownloadBadge';
import { DownloadsScreen } from './DownloadsScreen';

configure({ asyncUtilTimeout: 30_000 });

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

const IkhlasBadge = () => (
  <DownloadBadge surah={getSurah(112)} status={useAppSelector(selectSurahDownloads)[111]} />
);

beforeEach(() =>
  renderWithServer(
    <>
      <IkhlasBadge />
      <DownloadsScreen />
    </>,
    { reciters: [sampleReciter()], editions: [] },
  ),
);

test('says "Not enough storage" when space is short', async () => {
  jest.spyOn(transfer, 'freeBytes').mockResolvedValueOnce(5);
  await press(/^Download Tones/);
  expect(await screen.findByRole('alert')).toHaveTextContent('Not enough storage');
  expect(await downloadedFiles.list('tones')).toEqual([]);
});

test('a surah waits for Wi-Fi, pauses, resumes, grows to the whole set and is deleted', async () => {
  act(() => network.set({ online: true, metered: true }));
  await press('Download Al-Ikhlas');
  await screen.findByLabelText('Downloading Al-Ikhlas');
  expect(screen.getByTestId('pack-reciter:tones')).toHaveTextContent(/Waiting for Wi-Fi/);
  await press(/^Pause/);
  await press(/^Resume/);
  await screen.findByLabelText(/^Pause/);

  act(() => void store.dispatch(settingsChanged({ wifiOnly: false })));
  await screen.findByLabelText('Downloaded: Al-Ikhlas');
  await press(/^Download all of/);
  await screen.findByText(/Downloaded.*2 surahs/);
  expect(screen.getByTestId('storage-used')).toHaveTextContent(/1\.12\skB/);

  await press(/^Delete Tones/);
  await press('Delete');
  await screen.findByText(/Storage used: 0\sB/);
  expect(await downloadedFiles.list('tones')).toEqual([]);
  expect(screen.getByLabelText('Download Al-Ikhlas')).toBeOnTheScreen();
});
