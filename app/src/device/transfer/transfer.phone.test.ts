import { createHash } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { transfer } from '.';
import nativeModule from '../../../../node_modules/expo-file-system/src/ExpoFileSystem';
import { downloadedFiles } from '../files';
import { createNativeDownloadTask } from './testing/nativeDownloadTask';
import { HALF, transferContract } from './testing/transferContract';

nativeModule.FileSystemDownloadTask = createNativeDownloadTask(
  globalThis.expo.SharedObject,
  Platform.OS,
);
jest.mocked(getInfoAsync).mockImplementation(async (uri) => ({
  exists: true,
  md5: createHash('md5').update(new File(uri).bytesSync()).digest('hex'),
}));

const rig = transferContract({ test, expect, beforeEach, afterAll }, transfer, downloadedFiles);

afterEach(() => expect(new Directory(Paths.cache, 'downloads-drafts').list()).toEqual([]));

test('a paused file continues from the same byte', async () => {
  await rig.abortHalfway();
  await rig.expectWholeDownload();
  expect(rig.ranges).toEqual([undefined, `bytes=${HALF}-`]);
});

test('deleting a pack drops its paused files', async () => {
  await rig.abortHalfway();
  transfer.discardPartial('set/');
  await rig.expectWholeDownload();
  expect(rig.ranges).toEqual([undefined, undefined]);
});

test('a paused file is not continued once the server has replaced it', async () => {
  await rig.abortHalfway();
  rig.query = '?v=other';
  await rig.expectWholeDownload();
  expect(rig.ranges).toEqual([undefined, undefined]);
});
