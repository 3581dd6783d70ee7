// A download manager on fakes: a server, a disk and a connection that tests can steer.
import { vi } from 'vitest';
import { createMemoryFiles } from '@/device/files/testing/memoryFiles';
import { DamagedFileError, requestFailure } from '@/device/transfer/Transfer';
import { describeFailure } from '@/messages/describeFailure';
import { createDownloadManager } from '../manager';
import { reciterPack } from '../pack';
import { md5Hex, publishedSet, type SetOptions } from './publishedSet';
import { sampleEdition, sampleEditionText, sampleReciter } from './samples';

export const LATENCY_MS = 10;

export const settle = () => vi.runAllTimersAsync();
export const roundTrips = (count) => vi.advanceTimersByTimeAsync(count * LATENCY_MS);
export const mp3s = (names) => names.filter((name) => name.endsWith('.mp3'));

export async function downloaded(rig, surahs?) {
  rig.manager.start(rig.offer, surahs);
  await settle();
  return rig;
}

const never = () => new Promise<never>(() => {});

const afterLatency = (signal: AbortSignal) =>
  new Promise<void>((resolve, reject) => {
    const abort = () => reject(new Error('Aborted'));
    signal.addEventListener('abort', abort);
    setTimeout(() => (signal.removeEventListener('abort', abort), resolve()), LATENCY_MS);
  });

export function createRig({ basmalaIncluded = false, ...options } = {}) {
  const listeners = new Set<() => void>();
  let launches = 0;
  const rig = {
    offer: undefined,
    set: undefined as ReturnType<typeof publishedSet>,
    text: sampleEditionText(sampleEdition()),
    files: createMemoryFiles(),
    packs: {},
    /** Every record that was saved. */
    history: [],
    installed: {},
    /** Each request's file name and time. */
    requests: [] as { name: string; url: string; at: number }[],
    /** Requests for these names fail. */
    broken: new Set<string>(),
    problems: [] as string[],
    /** The status that they fail with. With none, no answer comes. */
    brokenWith: 404 as number | undefined,
    serverDown: false,
    inForeground: true,
    writesUntilKill: Infinity,
    afterWrite() {},
    freeBytes: 1e9,
    wifiOnly: false,
    connection: { online: true, metered: false },
    manager: undefined as ReturnType<typeof createDownloadManager>,

    pack: () => rig.packs[rig.offer.id],
    requested: () => rig.requests.map(({ name }) => name),
    stored: () => [...rig.files.contents.keys()].map((path) => path.split('/')[1]).sort(),
    connect(connection) {
      rig.connection = { online: true, metered: false, ...connection };
      listeners.forEach((listener) => listener());
    },

    publish(set: SetOptions) {
      rig.set = publishedSet(set);
      const { layout = 'per-ayah' } = set;
      const { manifest, totalBytes } = rig.set;
      const { revision } = manifest;
      rig.offer = reciterPack(sampleReciter({ layout, revision, totalBytes, basmalaIncluded }));
    },
    /** The device has the server's files and no others. */
    holdsPublished: () =>
      rig.files.contents.size === rig.set.contents.size &&
      rig.set.manifest.files.every(
        ({ name, md5 }) => md5Hex(rig.files.contents.get(`tones/${name}`) ?? '') === md5,
      ),
    /** The stored MP3s that lie beside an index made for another take. */
    mistimed: () =>
      mp3s(rig.stored()).filter((name) => {
        const index = rig.files.contents.get(`tones/${name.slice(0, 3)}.json`);
        const take = index && JSON.parse(new TextDecoder().decode(index)).take;
        return take && take !== rig.files.contents.get(`tones/${name}`)[0];
      }),

    /** Starts the app. Whatever an earlier launch was doing never finishes. */
    launch() {
      const launch = ++launches;
      const isKilled = () => launch !== launches;
      listeners.clear();
      async function request(url: string, signal: AbortSignal) {
        const name = url.split('/').pop()!.split('?')[0];
        if (isKilled()) await never();
        rig.requests.push({ name, url, at: Date.now() });
        await afterLatency(signal).finally(() => isKilled() && never());
        if (rig.serverDown || !rig.connection.online) throw requestFailure();
        if (rig.broken.has(name)) throw requestFailure(rig.brokenWith);
        return name;
      }
      const killable = (change) => async (path, content?) => {
        if (!isKilled() && rig.writesUntilKill-- === 0) rig.launch();
        if (isKilled()) await never();
        await change(path, content);
        rig.afterWrite();
      };
      const { write, remove } = rig.files;
      const files = { ...rig.files, write: killable(write), remove: killable(remove) };
      rig.manager = createDownloadManager({
        files,
        resolveUrl: (url) => url,
        md5Of: async (bytes) => md5Hex(bytes),
        fetchText: async (url, { signal }) =>
          JSON.stringify(
            (await request(url, signal)) === 'manifest.json' ? rig.set.manifest : rig.text,
          ),
        transfer: {
          async download({ url, path, bytes, md5 }, { signal, onProgress }) {
            onProgress(bytes / 2);
            const content = rig.set.contents.get(await request(url, signal));
            if (!content || md5Hex(content) !== md5) throw new DamagedFileError();
            if (rig.freeBytes < bytes) throw new Error('ENOSPC');
            await files.write(path, content);
          },
          discardPartial() {},
          freeBytes: async () => rig.freeBytes,
        },
        editions: {
          install: async ({ id }, { version }) => void (rig.installed[id] = version),
          remove: async (id) => void delete rig.installed[id],
        },
        records: {
          all: () => rig.packs,
          save(pack) {
            if (!isKilled())
              rig.history.push((rig.packs[pack.id] = JSON.parse(JSON.stringify(pack))));
          },
          drop: (id) => void delete rig.packs[id],
        },
        network: {
          current: () => rig.connection,
          subscribe: (listener) => (listeners.add(listener), () => {}),
        },
        inForeground: () => rig.inForeground,
        wifiOnly: () => rig.wifiOnly,
        onProblem: (problem) => rig.problems.push(describeFailure(problem)),
      });
    },
  };
  rig.publish(options);
  rig.launch();
  return rig;
}
