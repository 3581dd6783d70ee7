// Renders a screen over the real store and download manager, with a made-up server.
// Import it before the screen, since it replaces the devices.
import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { Toasts } from '@/components/Toasts';
import { downloadedFiles } from '@/device/files';
import { transfer } from '@/device/transfer';
import { fetchText } from '@/library/fetchText';
import { startApp } from '@/startApp';
import { refreshCatalog } from '@/store/catalog';
import { ServicesContext } from '@/store/services';
import { publishedSet } from './publishedSet';
import { sampleEditionText } from './samples';

jest.mock('@/device/database', () => require('@/device/database/testing'));
jest.mock('@/device/md5', () => ({
  md5Of: async (bytes) => require('./publishedSet').md5Hex(bytes),
}));
jest.mock('@/library/fetchText');
jest.mock('@/device/network', () => ({
  network: require('@/device/network/testing/fakeNetwork').createFakeNetwork(),
}));

export const servedSet = publishedSet({ surahs: [1, 112] });
let starting;

/** The app of the latest render. One file's tests share it. */
export let store;

/** With no catalogue, the server cannot be reached. */
export async function renderWithServer(screen, catalog?) {
  const answer = (address: string) => {
    if (address === '/catalog') return catalog;
    const edition = catalog.editions.find(({ textUrl }) => textUrl === address);
    if (edition) return sampleEditionText(edition);
    return servedSet.manifest;
  };
  jest.mocked(fetchText).mockImplementation(async (url) => {
    if (!catalog) throw new TypeError('Network request failed');
    return JSON.stringify(answer(url));
  });
  transfer.download = ({ path }) =>
    downloadedFiles.write(path, servedSet.contents.get(path.split('/')[1]));
  const app = await (starting ??= startApp());
  ({ store } = app);
  await store.dispatch(refreshCatalog());
  render(
    <Provider store={store}>
      <ServicesContext value={app.services}>
        <NavigationContainer>{screen}</NavigationContainer>
      </ServicesContext>
      <Toasts />
    </Provider>,
  );
  await act(async () => {});
}
