// A download manager on fakes: a server, a disk and a connection that tests can steer.
import { audioFileName, surahIndexName } from '@core/media';
import { SURAHS } from '@core/surahs';
import { createMemoryFiles } from '@/device/files/testing/memoryFiles';
import { describeFailure } from '@/messages/describeFailure';
import { createDownloadManager } from '../manager';
import { reciterPack } from '../pack';
import { sampleEdition, sampleEditionText, sampleReciter } from './samples';

export const MP3_BYTES = 100;
const INDEX_BYTES = 10;
export const LATENCY_MS = 10;

export function manifestFiles(layout, surahs: number[]) {
  return surahs.flatMap((surah) => [
    ...Array.from({ length: layout === 'per-ayah' ? SURAHS[surah - 1].ayahCount : 1 }, (_, at) => ({
      name: audioFileName(layout, { surah, ayah: at + 1 }),
      bytes: MP3_BYTES,
      md5: '',
    })),
    { name: surahIndexName(surah), bytes: INDEX_BYTES, md5: '' },
  ]);
}

const afterLatency = (signal: AbortSignal) =>
  new Promise<void>((resolve, reject) => {
    const abort = () => reject(new Error('Aborted'));
    signal.addEventListener('abort', abort);
    setTimeout(() => (signal.removeEventListener('abort', abort), resolve()), LATENCY_MS);
  });

export function createRig({ layout = 'per-ayah', surahs = [1, 112, 113, 114], ...set } = {}) {
  const listeners = new Set<() => void>();
  let launches = 0;
  const rig = {
    offer: reciterPack(sampleReciter({ layout, ...set })),
    manifest: { formatVersion: 1, revision: 'r1', files: manifestFiles(layout, surahs) },
    text: sampleEditionText(sampleEdition()),
    files: createMemoryFiles(),
    packs: {},
    installed: {},
    /** Each request's file name and time. */
    requests: [] as { name: string; at: number }[],
    /** Requests for these names fail. */
    broken: new Set<string>(),
    problems: [] as string[],
    saves: 0,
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

    /** Starts the app. Whatever an earlier launch was doing never finishes. */
    launch() {
      const launch = ++launches;
      listeners.clear();
      async function request(url: string, signal: AbortSignal) {
        const name = url.split('/').pop()!;
        rig.requests.push({ name, at: Date.now() });
        await afterLatency(signal);
        if (launch !== launches) await new Promise(() => {});
        if (rig.broken.has(name) || !rig.connection.online) throw new Error('HTTP 503');
        return name;
      }
      rig.manager = createDownloadManager({
        files: rig.files,
        resolveUrl: (url) => url,
        fetchText: async (url, signal) =>
          JSON.stringify(
            (await request(url, signal)) === 'manifest.json' ? rig.manifest : rig.text,
          ),
        transfer: {
          async download({ url, path, bytes }, { signal, onProgress }) {
            onProgress(bytes / 2);
            await request(url, signal);
            if (rig.freeBytes < bytes) throw new Error('ENOSPC');
            await rig.files.write(path, new Uint8Array(bytes));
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
            rig.saves++;
            rig.packs[pack.id] = JSON.parse(JSON.stringify(pack));
          },
          drop: (id) => void delete rig.packs[id],
        },
        network: {
          current: () => rig.connection,
          subscribe: (listener) => (listeners.add(listener), () => {}),
        },
        wifiOnly: () => rig.wifiOnly,
        onProblem: (problem) => rig.problems.push(describeFailure(problem)),
      });
    },
  };
  rig.launch();
  return rig;
}
