// Opens the settings, place, pending posts and catalogue that each release saved.
import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fixturePath, RELEASES } from '../../../tools/testing/releases';

async function stateOf(release) {
  const saved = JSON.parse(readFileSync(fixturePath(release, 'app/settings.json'), 'utf8'));
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(saved));
  const store = await require('@/store').createStore({
    storage: require('@/device/storage').keyValues,
  });
  return store.getState();
}

test.each(RELEASES)('everything that %s saved comes back', async (release) => {
  const state = await stateOf(release);
  const ayah = { surah: 2, ayah: 5 };
  expect(state).toMatchObject({
    settings: {
      fontSize: 27,
      arabicFont: 'ScheherazadeNew',
      themeColor: '#3D52A0',
      themeMode: 'dark',
      autoScroll: false,
      wifiOnly: false,
    },
    listening: {
      reciterId: 'tones',
      mode: 'both',
      speed: 0.5,
      repeatCount: 3,
      reciteBack: 1,
      range: { from: ayah, to: { surah: 2, ayah: 9 } },
    },
    account: {
      member: { displayName: 'Member 1' },
      pending: [{ content: { surah: 2, ayahFrom: 5, ayahTo: 9, caption: 'Written offline' } }],
    },
    catalog: { seen: { reciters: [{ id: 'tones' }], editions: [{ id: 'en.sahih' }] } },
  });
  expect(state.place.recent[0]).toEqual({ ...ayah, positionMs: 367 });
});

test.each(RELEASES.slice(1))('what %s saves beyond 0.1.0 comes back', async (release) => {
  expect(await stateOf(release)).toMatchObject({
    settings: {
      language: 'ur',
      translationSize: 20,
      readerLayout: 'flowing',
      translationStrip: false,
    },
    listening: { loopCount: 4, buildUp: true, stopAt: 'surah', sleepMinutes: 30 },
    place: { recent: [{ surah: 2 }, { surah: 36, ayah: 12 }] },
    account: { withdrawn: [{ id: expect.any(String) }], endedSessions: ['an-ended-session'] },
    noteDrafts: { bySubject: { '1:1 new': { body: 'Half written' } } },
  });
});
