// The whole app in other languages, with stand-ins for only the native side and the server.
import { phone } from '@/device/reminders/testing/nativeNotifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Slider from '@react-native-community/slider';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listedCatalog } from '@core/listedCatalog';
import { readTextAsset } from '@/device/assets';
import { sampleEditionText } from '@/downloads/testing/samples';
import { fetchText } from '@/library/fetchText';
import { i18n, t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { formatBytes, formatDate } from '@/messages/format';
import { refreshCatalog } from '@/store/catalog';
import { settingsChanged } from '@/store/settings';
import { studyApi } from '@/store/study';
import { App } from './App';
import { startApp } from './startApp';

let mockLanguages;
jest.mock('expo-localization', () => ({
  getLocales: () => mockLanguages.map((languageTag) => ({ languageTag })),
}));
jest.mock('@/device/assets', () => ({
  readTextAsset: jest.fn(async (path) => require('node:fs').readFileSync(path, 'utf8')),
}));
jest.mock('@/device/database', () => require('@/device/database/testing'));
jest.mock('@/device/network', () => ({
  network: require('@/device/network/testing/fakeNetwork').createFakeNetwork(),
}));
jest.mock('@/library/fetchText');
jest.useFakeTimers({ advanceTimers: true });
configure({ asyncUtilTimeout: 20_000 });

const editions = listedCatalog().editions.map((one) => ({
  ...one,
  available: one.language !== 'sw',
}));

function serve(reachable) {
  fetchText.mockImplementation(async (url) => {
    if (!reachable) throw new TypeError('Network request failed');
    const edition = editions.find(({ textUrl }) => textUrl === url);
    return JSON.stringify(edition ? sampleEditionText(edition) : { reciters: [], editions });
  });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
  jest.clearAllMocks();
  serve(true);
});

function startOn(...languages) {
  mockLanguages = languages;
  return startApp();
}

async function openOn(...languages) {
  const starting = startOn(...languages);
  render(<App starting={starting} />);
  await screen.findByTestId('surah-1');
  return starting;
}

test('an Arabic phone runs right to left, reads one catalogue, and keeps the Quran flush right', async () => {
  await openOn('ar-MA', 'fr-FR');
  expect(screen.getByTestId('language-frame')).toHaveStyle({ direction: 'rtl' });
  const read = readTextAsset.mock.calls.flat().filter((path) => path.includes('messages-'));
  expect(read).toEqual([expect.stringContaining('messages-ar')]);
  // A phone takes `left` for the side where lines start.
  expect(screen.getByText('الفاتحة ١:١')).toHaveStyle({ textAlign: 'left' });

  fireEvent.press(screen.getByRole('tab', { name: 'الإعدادات' }));
  await screen.findByText('حجم خط الآيات');
  const [basmala] = screen
    .getByTestId('settings-preview')
    .findAllByProps({ accessibilityLanguage: 'ar' })
    .slice(-1);
  expect(basmala).toHaveStyle({ direction: 'ltr', writingDirection: 'rtl' });
  expect(screen.UNSAFE_getAllByType(Slider).map(({ props }) => props.inverted)).toEqual([
    true,
    true,
  ]);
});

test('a choice in Settings turns the app round where it stands, and rewords the reminders', async () => {
  const { store } = await openOn('en-GB');
  phone.status = 'granted';
  await act(async () => {
    store.dispatch(settingsChanged({ reminders: true }));
    const plan = { name: 'Plan', from: '112:1', to: '112:4', hideMode: 'blank', repeats: 1 };
    await store.dispatch(studyApi.endpoints.createPlan.initiate(plan)).unwrap();
  });
  const titles = () => new Set([...phone.scheduled.values()].map(({ content }) => content.title));
  await waitFor(() => expect(titles()).toEqual(new Set(['Time to review'])));

  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByText('Language'));
  fireEvent.press(await screen.findByRole('radio', { name: 'اردو' }));
  await screen.findByText('ترجمے کا سائز');
  expect(screen.getByTestId('language-frame')).toHaveStyle({ direction: 'rtl' });
  await waitFor(() => expect(titles()).toEqual(new Set(['دہرائی کا وقت'])));
});

test('the app follows a change of the phone’s language', async () => {
  await startOn('de-DE', 'es-MX');
  expect(t('common.back')).toBe('Atrás');
  mockLanguages = ['id-ID'];
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  await waitFor(() => expect(t('common.back')).toBe('Kembali'));
});

test.each([
  ['ar', 'سورتان', '١٫٧\u00a0غ.ب', '٩ يناير ٢٠٢٧', 'تعليقات كثيرة جدًا. أعد المحاولة بعد ٣ دقائق.'],
  [
    'fr',
    '2 sourates',
    '1,7\u00a0Go',
    '9 janv. 2027',
    'Trop de commentaires. Réessayez dans 3 minutes.',
  ],
  ['tr', '2 sure', '1,7\u00a0GB', '9 Oca 2027', 'Çok fazla yorum. 3 dakika sonra yeniden deneyin.'],
])('plurals, sizes, dates and server errors follow %s', async (language, ...expected) => {
  await startOn(language);
  const said = [
    t('library.surahs', { count: 2 }),
    formatBytes(1.7e9),
    formatDate(new Date(2027, 0, 9)),
    describeFailure({ code: 'too_many_requests', facts: { context: 'comments', count: 3 } }),
  ];
  expect(said.map((text) => text.replace('\u200f', ''))).toEqual(expected);
});

describe('a first start', () => {
  const shown = (store) => store.getState().translations.shownIds;

  test.each([
    [['ru-RU'], ['ru.kuliev']],
    [['sw-KE', 'fr-FR'], ['fr.hamidullah']],
    [['sw-KE'], ['en.sahih']],
    [['en-PK', 'ur-PK'], ['en.sahih']],
    [['ar-EG', 'en-US'], []],
  ])('on a phone in %j shows %j', async (languages, ids) => {
    const { store } = await startOn(...languages);
    await waitFor(() => expect(store.getState().translations.shownChosen).toBe(true));
    expect(shown(store)).toEqual(ids);
  });

  test('without a connection shows English until the server is reached', async () => {
    serve(false);
    const { store } = await startOn('tr-TR');
    await store.dispatch(refreshCatalog());
    expect(shown(store)).toEqual(['en.sahih']);
    serve(true);
    await store.dispatch(refreshCatalog());
    await waitFor(() => expect(shown(store)).toEqual(['tr.diyanet']));
  });

  test('after an upgrade keeps what was being read', async () => {
    const saved = { shownIds: '["en.sahih"]', _persist: '{"version":1}' };
    await AsyncStorage.setItem('persist:translations', JSON.stringify(saved));
    const { store } = await startOn('tr-TR');
    await store.dispatch(refreshCatalog());
    expect(shown(store)).toEqual(['en.sahih']);
  });
});
