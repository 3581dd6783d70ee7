import { listedCatalog } from '@core/listedCatalog';
import { overlay } from '../catalog';
import type { RecordingEntry } from '../formats/libraryFile';
import { creditsFor, findSameId } from './entryFacts';
import { importAudio, type AudioEntry } from './importAudio';
import type { ImportContext } from './ImportContext';

export async function importRecording(context: ImportContext, entry: RecordingEntry & AudioEntry) {
  const { id, name, style } = entry;
  const held = findSameId((await context.store.readHoldings()).reciters, id);
  const listed = listedCatalog().reciters.find((reciter) => reciter.id === id);
  const credits = creditsFor(context.report, entry, held ?? listed);
  await importAudio(context, entry, held, (set) => ({ reciters }) => ({
    reciters: overlay(reciters, [{ ...set, name, style, ...credits, available: true }]),
  }));
}
