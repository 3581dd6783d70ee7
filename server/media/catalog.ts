// What the server publishes: the listed names, overlaid by the starter editions, then by imports.
import { readFile } from 'node:fs/promises';
import { listedCatalog } from '@core/listedCatalog';
import type { Catalog, Edition } from '@core/media';
import { packagePath } from '../paths';
import type { Holdings } from './MediaStore';

export const STARTER_FOLDER = packagePath('dist/data/editions');

export const readStarterEditions = async () =>
  JSON.parse(await readFile(packagePath('dist/data/starter-editions.json'), 'utf8')) as Edition[];

/** A later entry replaces an earlier one with the same id, and takes its place in the order. */
export const overlay = <T extends { id: string }>(...layers: T[][]): T[] => [
  ...new Map(layers.flat().map((entry) => [entry.id, entry])).values(),
];

const joinSentences = (...sentences: (string | undefined)[]) =>
  sentences.filter(Boolean).join(' ') || undefined;

export function publishedCatalog(held: Holdings, starters: Edition[]): Catalog {
  const listed = listedCatalog();
  return {
    reciters: overlay(listed.reciters, held.reciters),
    editions: overlay(listed.editions, starters, held.editions).map((edition) => {
      const spoken = held.translationAudio.find(({ id }) => id === edition.id);
      if (!spoken) return edition;
      return {
        ...edition,
        hasAudio: true,
        audio: spoken.audio,
        credit: joinSentences(edition.credit, spoken.credit),
        terms: joinSentences(edition.terms, spoken.terms),
      };
    }),
  };
}
