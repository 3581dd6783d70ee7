import { describeFailure } from '@/messages/describeFailure';
import { createStore } from '.';
import { dataFileApi } from './dataFile';
import { listeningChanged } from './listening';
import { placeHeard } from './place';
import { settingsChanged } from './settings';
import { editionShown } from './translations';

jest.mock('@/device/database', () => require('@/device/database/testing'));

const { exportData, importData } = dataFileApi.endpoints;
const PLACE = { surah: 2, ayah: 255, positionMs: 900 };

async function device() {
  const storage = { getItem: async () => null, setItem: async () => {}, onChangeElsewhere() {} };
  const { dispatch, getState } = await createStore({ storage, onWriteFailed() {} });
  const take = (file) => dispatch(importData.initiate(JSON.stringify(file))).unwrap();
  const file = async () => JSON.parse((await dispatch(exportData.initiate()).unwrap()).text);
  return { dispatch, getState, take, file };
}

test('choices travel, except those of one device and those made here', async () => {
  const [old, fresh] = [await device(), await device()];
  old.dispatch(settingsChanged({ fontSize: 30, themeMode: 'dark', reminders: true }));
  old.dispatch(listeningChanged({ speed: 1.5, sleepAt: Date.now() + 60_000 }));
  old.dispatch(placeHeard(PLACE));
  old.dispatch(editionShown('fr.hamidullah'));
  fresh.dispatch(settingsChanged({ fontSize: 40 }));

  const file = await old.file();
  expect(Object.keys(file.preferences)).toEqual(['settings', 'listening', 'place', 'translations']);
  expect((await fresh.take(file)).settings).toBe(true);
  expect(fresh.getState()).toMatchObject({
    settings: { fontSize: 40, themeMode: 'dark', reminders: false },
    listening: { speed: 1.5, sleepAt: null },
    place: { recent: [PLACE] },
    translations: { shownIds: ['en.sahih', 'fr.hamidullah'] },
  });
  expect((await fresh.take(file)).settings).toBe(false);
});

test('older choices are migrated, and those of a later release refuse the whole file', async () => {
  const { take, file, getState } = await device();
  const place = { version: 1, values: { heard: PLACE } };
  const bookmarks = [{ id: 'one', surah: 1, ayah: 1, folder: '', createdAt: 0 }];
  const sound = { ...(await file()), bookmarks, preferences: { place } };
  const later = { ...sound, preferences: { place, settings: { version: 99, values: {} } } };
  expect(await take(later).catch(describeFailure)).toContain('newer version');
  expect([getState().place.recent, (await file()).bookmarks]).toEqual([[], []]);
  await take(sound);
  expect([getState().place.recent, (await file()).bookmarks]).toEqual([[PLACE], bookmarks]);
});
