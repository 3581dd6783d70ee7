// Takes a set or an edition, or some surahs of a set, off the server.
import { rm } from 'node:fs/promises';
import { MANIFEST_NAME, type AudioSet, type Manifest } from '@core/media';
import { OperatorError } from '../../OperatorError';
import { overlay, readStarterEditions } from '../catalog';
import { MediaStore, type Holdings, type HoldingsChange, type Removed } from '../MediaStore';
import { describeSet } from './describeSet';
import type { Reporter } from './ImportContext';
import { withImportLock } from './importLock';
import { SetDraft } from './SetDraft';

interface Removal {
  store: MediaStore;
  report: Pick<Reporter, 'say'>;
  /** All by default. */
  surahs?: number[];
}

const without = <T extends { id: string }>(list: T[], id: string) =>
  list.filter((one) => one.id !== id);

/** Apps cache by name and by version, so whatever comes back under this id must not repeat them. */
async function noteRemoved(
  store: MediaStore,
  id: string,
  change: (removed: Removed) => Partial<Removed>,
) {
  const removed = await store.readRemoved(id);
  await store.write([[store.removedPath(id), JSON.stringify({ ...removed, ...change(removed) })]]);
}

/** The files go last, so that nothing that is announced is ever missing. */
async function removeAudio(
  { store, report, surahs }: Removal,
  { id, layout, basmalaIncluded }: AudioSet,
  announce: (left: AudioSet | undefined) => HoldingsChange,
): Promise<void> {
  const manifest = await store.readJson<Manifest>(store.audioPath(id, MANIFEST_NAME));
  const going = (manifest?.files ?? []).filter(
    ({ name }) => surahs?.includes(Number(name.slice(0, 3))) ?? true,
  );
  if (surahs && going.length === 0) throw new OperatorError(`${id} holds none of those surahs.`);
  const audio = going.filter(({ name }) => name.endsWith('.mp3'));
  await noteRemoved(store, id, ({ files }) => ({
    files: [...new Map([...files, ...audio].map((file) => [file.name, file])).values()],
  }));

  const draft = await SetDraft.open(store, { id, layout, basmalaIncluded });
  for (const surah of surahs ?? [...draft.indexes.keys()]) draft.indexes.delete(surah);
  const left = await draft.publish(announce);
  if (!left) await store.publish([], announce(undefined));
  for (const name of left ? going.map((file) => file.name) : ['']) {
    await rm(store.audioPath(id, name), { recursive: true, force: true });
  }
  report.say(`Removed ${audio.length} audio ${audio.length === 1 ? 'file' : 'files'}.`);
  if (left) describeSet(left, [...draft.indexes.values()]).forEach(report.say);
}

async function removeFrom(held: Holdings, id: string, removal: Removal): Promise<void> {
  const { store, report, surahs } = removal;
  const reciter = held.reciters.find((one) => one.id === id);
  if (reciter) {
    return removeAudio(removal, reciter, (left) => ({ reciters }) => ({
      reciters: left ? overlay(reciters, [{ ...reciter, ...left }]) : without(reciters, id),
    }));
  }
  const spoken = held.translationAudio.find((one) => one.id === id || one.audio.id === id);
  const edition = held.editions.find((one) => one.id === id);
  if (!spoken && !edition) {
    const ships = (await readStarterEditions()).some((one) => one.id === id);
    if (ships) throw new OperatorError(`${id} ships with the server, and cannot be removed.`);
    const ids = [
      ...held.reciters,
      ...held.editions,
      ...held.translationAudio.map(({ audio }) => audio),
    ];
    throw new OperatorError(
      `The server holds no ${id}. Its ids: ${ids.map(({ id }) => id).join(', ') || 'none'}`,
    );
  }
  if (surahs && !spoken)
    throw new OperatorError(`${id} has no audio, and its text is removed only whole.`);
  if (spoken) {
    await removeAudio(removal, spoken.audio, (audio) => ({ translationAudio: all }) => ({
      translationAudio: audio ? overlay(all, [{ ...spoken, audio }]) : without(all, spoken.id),
    }));
  }
  if (!edition || surahs) return;
  await noteRemoved(store, id, () => ({ textVersion: edition.version }));
  await store.publish([], ({ editions }) => ({ editions: without(editions, id) }));
  await rm(store.textPath(id), { force: true });
  report.say('Removed its text.');
}

export async function removeMedia(
  id: string,
  options: Omit<Removal, 'store'> & { dataDir: string },
) {
  const store = new MediaStore(options.dataDir);
  await withImportLock(store, options.report, async () =>
    removeFrom(await store.readHoldings(), id, { ...options, store }),
  );
}
