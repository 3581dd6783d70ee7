// Renders a screen over the real store and download manager, with a made-up server.
// Import it before the screen, since it replaces the devices.
import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { Toasts } from '@/components/Toasts';
import { downloadedFiles } from '@/device/files';
import { transfer } from '@/device/transfer';
import { requestMedia } from '@/library/requestMedia';
import { store, storeRestored } from '@/store';
import { refreshCatalog } from '@/store/catalog';
import { manifestFiles } from './downloadRig';
import { sampleEditionText } from './samples';

jest.mock('@/device/database', () => require('@/device/database/testing'));
jest.mock('@/library/requestMedia');
jest.mock('@/device/network', () => ({
  network: require('@/device/network/testing/fakeNetwork').createFakeNetwork(),
}));

/** With no catalogue, the server cannot be reached. */
export async function renderWithServer(screen, catalog?) {
  const answer = (url: string) => {
    if (url === '/catalog') return catalog;
    const edition = catalog.editions.find(({ textUrl }) => textUrl === url);
    if (edition) return sampleEditionText(edition);
    return { formatVersion: 1, revision: 'r1', files: manifestFiles('per-ayah', [1, 112]) };
  };
  jest.mocked(requestMedia).mockImplementation(async (url) => {
    if (!catalog) throw new TypeError('Network request failed');
    return { text: async () => JSON.stringify(answer(url)), json: async () => answer(url) };
  });
  transfer.download = ({ path, bytes }) => downloadedFiles.write(path, new Uint8Array(bytes));
  await storeRestored;
  await store.dispatch(refreshCatalog());
  render(
    <Provider store={store}>
      <NavigationContainer>{screen}</NavigationContainer>
      <Toasts />
    </Provider>,
  );
  await act(async () => {});
}
