// Opens the settings, place, pending posts and catalogue that release 0.1.0 saved.
import AsyncStorage from '@react-native-async-storage/async-storage';
import saved from '../../../fixtures/0.1.0/app/settings.json';

test('everything that was saved comes back', async () => {
  await AsyncStorage.multiSet(Object.entries(saved));
  const store = await require('@/store').createStore({
    storage: require('@/device/storage').keyValues,
  });
  const ayah = { surah: 2, ayah: 5 };
  expect(store.getState()).toMatchObject({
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
    place: { recent: [{ ...ayah, positionMs: 367 }] },
    account: {
      member: { displayName: 'Member 1' },
      pending: [{ content: { surah: 2, ayahFrom: 5, ayahTo: 9, caption: 'Written offline' } }],
    },
    catalog: { seen: { reciters: [{ id: 'tones' }], editions: [{ id: 'en.sahih' }] } },
  });
});
