import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getSurah } from '@core/surahs';
import { renderWithServer, servedSet, store } from '@/downloads/testing/phoneLibrary';
import { cacheFiles, downloadedFiles } from '@/device/files';
import { network } from '@/device/network';
import { transfer } from '@/device/transfer';
import { sampleReciter } from '@/downloads/testing/samples';
import { formatBytes } from '@/messages/format';
import { CACHE_FOLDER } from '@/playback/clips/FileCache';
import { useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings';
import { selectSurahDownloads } from '@/store/surahDownloads';
import { DownloadBadge } from '../Home/DownloadBadge';
import { DownloadsScreen } from './DownloadsScreen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
configure({ asyncUtilTimeout: 30_000 });

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

const IkhlasBadge = () => (
  <DownloadBadge surah={getSurah(112)} status={useAppSelector(selectSurahDownloads)[111]} />
);

const show = () =>
  renderWithServer(
    <>
      <IkhlasBadge />
      <DownloadsScreen route={{}} />
    </>,
    { reciters: [sampleReciter({ totalBytes: servedSet.totalBytes })], editions: [] },
  );

test('says "Not enough storage" when space is short', async () => {
  await show();
  jest.spyOn(transfer, 'freeBytes').mockResolvedValueOnce(5);
  await press(/^Download Tones/);
  expect(await screen.findByRole('alert')).toHaveTextContent('Not enough storage');
  expect(await downloadedFiles.list('tones')).toEqual([]);
});

test('a surah waits for Wi-Fi, pauses, resumes, grows to the whole set and is deleted', async () => {
  await show();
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
  const kept = (await downloadedFiles.list('tones')).reduce((sum, { bytes }) => sum + bytes, 0);
  expect(screen.getByText(/This takes another/)).toHaveTextContent(
    formatBytes(servedSet.totalBytes - kept),
    { exact: false },
  );
  await press('Download');
  await screen.findByText(/Downloaded.*2 surahs/);
  expect(screen.getByTestId('storage-used')).toHaveTextContent(formatBytes(servedSet.totalBytes), {
    exact: false,
  });
  // The screen was kept on while files were fetched, and no longer.
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(
    jest.mocked(activateKeepAwakeAsync).mock.calls,
  );

  await press(/^Downloaded surahs of/);
  await press('Delete Al-Ikhlas');
  await press('Delete');
  await screen.findByText(/Downloaded.*1 surah/);
  await screen.findByLabelText('Download Al-Ikhlas');

  await press(/^Delete Tones/);
  await press('Delete');
  await screen.findByText(/Storage used: 0\sB/);
  expect(await downloadedFiles.list('tones')).toEqual([]);
  expect(screen.getByLabelText('Download Al-Ikhlas')).toBeOnTheScreen();
});

test('storage used counts what playback has cached', async () => {
  await cacheFiles.write(`${CACHE_FOLDER}/clip.mp3`, new Uint8Array(3_000));
  await show();
  await screen.findByText(/Storage used: 3\skB/);
});
