import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createBrowserStorage } from '@/device/storage/testing/browserStorage';
import { reciterPack } from '@/downloads/pack';
import { sampleReciter } from '@/downloads/testing/samples';
import { describeFailure } from '@/messages/describeFailure';
import { createStore } from '..';
import { memberSeen, postQueued, postUnqueued } from '../account';
import { packDropped, packSaved } from '../downloads';
import { listeningChanged } from '../listening';
import { settingsChanged } from '../settings';

vi.mock('@/library/fetchText', () => ({}));
vi.mock('@/quran/surahText', () => ({}));
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const member = { uid: 'one', displayName: 'One', avatarKey: null, role: 'member' };
const post = (id) => ({ id, caption: `Caption ${id}` });
const pack = (id) => reciterPack(sampleReciter({ id }));
const settle = () => vi.advanceTimersByTimeAsync(50);
const open = (browser, options?, onWriteFailed = () => {}) =>
  createStore({ storage: browser.openTab(options), onWriteFailed });
const reopened = async (browser) => (await open(browser)).getState();
const saved = (version, fields) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries({ ...fields, _persist: { version } }).map(([name, value]) => [
        name,
        JSON.stringify(value),
      ]),
    ),
  );
const idsIn = ({ account, downloads }) =>
  [
    ...account.pending.map(({ content }) => content.id),
    ...Object.values(downloads.packs).map(({ refId }) => refId),
  ].sort();

test('whatever tabs do in turn, no post or pack is lost and none comes back', async () => {
  const step = fc.record({
    tab: fc.nat(2),
    change: fc.constantFrom('post', 'pack', 'remove', 'other'),
    waitMs: fc.constantFrom(0, 1, 2, 50),
  });
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 25, size: 'max' }),
    async (steps) => {
      const browser = createBrowserStorage({ 'persist:account': saved(1, { member }) });
      const tabs = [
        await open(browser),
        await open(browser),
        await open(browser, { frozen: true }),
      ];
      const expected = new Set();
      for (const [at, { tab, change, waitMs }] of steps.entries()) {
        const { dispatch, getState } = tabs[tab];
        const id = `item-${at}`;
        if (change === 'other') dispatch(memberSeen({ ...member, displayName: id }));
        else if (change === 'remove') {
          const [first] = idsIn(getState());
          dispatch(postUnqueued(first));
          dispatch(packDropped(pack(first).id));
          expected.delete(first);
        } else {
          dispatch(change === 'post' ? postQueued(post(id)) : packSaved(pack(id)));
          expected.add(id);
        }
        await vi.advanceTimersByTimeAsync(waitMs);
      }
      await settle();
      for (const state of [await reopened(browser), tabs[0].getState(), tabs[1].getState()]) {
        expect(idsIn(state)).toEqual([...expected].sort());
      }
      await settle();
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

test('settings follow another tab; listening options stay each tab’s own, and both are saved', async () => {
  const browser = createBrowserStorage();
  const [one, other] = [await open(browser), await open(browser)];
  one.dispatch(settingsChanged({ fontSize: 30 }));
  one.dispatch(listeningChanged({ speed: 2 }));
  await settle();
  other.dispatch(listeningChanged({ repeatCount: 3 }));
  await settle();
  expect(other.getState()).toMatchObject({ settings: { fontSize: 30 }, listening: { speed: 1 } });
  expect((await reopened(browser)).listening).toMatchObject({ speed: 2, repeatCount: 3 });
});

test('a bad field or item is dropped alone', async () => {
  const good = { authorUid: 'one', content: post('good'), refusal: null };
  const state = await reopened(
    createBrowserStorage({
      'persist:settings': JSON.stringify({ fontSize: '900', themeMode: '"dark"', wifiOnly: '{"' }),
      'persist:account': saved(1, { pending: [null, good, { content: 1 }] }),
      'persist:downloads': saved(1, { packs: { bad: 7, [pack('a').id]: pack('a') } }),
    }),
  );
  expect(state.settings).toMatchObject({ fontSize: 26, themeMode: 'dark', wifiOnly: true });
  expect(idsIn(state)).toEqual(['a', 'good']);
});

test('any text in storage opens, and leaves a working store', async () => {
  const slices = [
    'settings',
    'listening',
    'place',
    'catalog',
    'account',
    'translations',
    'downloads',
  ];
  const fields = fc.dictionary(
    fc.constantFrom('packs', 'pending', 'installed', 'seen', 'heard', 'range', '_persist'),
    fc.json(),
  );
  const text = fc.oneof(
    fc.string(),
    fc.json(),
    fields.map((value) => JSON.stringify(value)),
  );
  const property = fc.asyncProperty(text, async (text) => {
    const browser = createBrowserStorage(
      Object.fromEntries(slices.map((name) => [`persist:${name}`, text])),
    );
    (await open(browser)).dispatch(packSaved(pack('a')));
    await settle();
    expect(idsIn(await reopened(browser))).toEqual(['a']);
    await settle();
  });
  await fc.assert(property, { numRuns: 40 });
});

test('version 1’s worded failures are migrated, and read as before', async () => {
  const browser = createBrowserStorage({
    'persist:account': saved(1, {
      pending: [{ authorUid: 'one', content: post('a'), refusal: 'Too many {{posts}}' }],
    }),
    'persist:downloads': saved(1, {
      packs: { b: { ...pack('b'), problem: 'Not enough storage' } },
    }),
  });
  await open(browser);
  await settle();
  expect(JSON.parse(JSON.parse(browser.texts.get('persist:account'))._persist).version).toBe(2);
  const { account, downloads } = await reopened(browser);
  expect(describeFailure(account.pending[0].refusal)).toBe('Too many {{posts}}');
  expect(describeFailure(downloads.packs.b.problem)).toBe('Not enough storage');
});

test('what a later release saved is read where it fits, and never overwritten', async () => {
  const later = saved(99, { fontSize: 30, somethingNew: true });
  const browser = createBrowserStorage({ 'persist:settings': later });
  const store = await open(browser);
  store.dispatch(settingsChanged({ themeMode: 'dark' }));
  await settle();
  expect([store.getState().settings.fontSize, browser.texts.get('persist:settings')]).toEqual([
    30,
    later,
  ]);
});

test('full storage is reported, keeps what it had, and takes the change with the next one', async () => {
  const browser = createBrowserStorage();
  const onWriteFailed = vi.fn();
  const store = await open(browser, {}, onWriteFailed);
  store.dispatch(packSaved(pack('a')));
  await settle();
  vi.spyOn(console, 'error').mockImplementation(() => {});
  browser.full = true;
  store.dispatch(packSaved(pack('b')));
  await settle();
  expect([onWriteFailed.mock.calls.length, idsIn(await reopened(browser))]).toEqual([1, ['a']]);
  browser.full = false;
  store.dispatch(packSaved(pack('c')));
  await settle();
  expect(idsIn(await reopened(browser))).toEqual(['a', 'b', 'c']);
});

test('a read that fails at launch erases nothing', async () => {
  const browser = createBrowserStorage({
    'persist:downloads': saved(1, { packs: { a: pack('a') } }),
  });
  const storage = browser.openTab();
  const failing = vi.spyOn(storage, 'getItem').mockRejectedValue(new Error('Busy'));
  const store = await createStore({ storage, onWriteFailed() {} });
  failing.mockRestore();
  store.dispatch(packSaved(pack('b')));
  await settle();
  expect(idsIn(await reopened(browser))).toEqual(['a', 'b']);
});
