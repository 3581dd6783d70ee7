// Searches the Arabic and the installed translations, each made ready once.
import { foldText } from '@core/foldText';
import { refOfNumber, type AyahRef } from '@core/reference';
import type { InstalledEdition } from '../translations';
import { findArabic, parseArabicIndex, type ArabicIndex, type ArabicMatch } from './arabicIndex';

const MAX_RESULTS = 500;
export const QUERY_LENGTH = { min: 2, max: 3000 };

export type Scope = 'both' | 'arabic' | 'translations';

export interface Hit extends AyahRef {
  arabicWords?: ArabicMatch['words'];
  /** From the first of the editions that matches. */
  translation?: { edition: InstalledEdition; text: string };
}

export interface Found {
  /** Folded. */
  query: string;
  /** The first MAX_RESULTS ayahs, in Quran order. */
  hits: Hit[];
  total: number;
  /** Why an edition was left out. */
  problems: string[];
}

interface Sources {
  readArabicIndex(): Promise<string>;
  readEdition(edition: InstalledEdition): Promise<string[]>;
}

interface FoldedEdition {
  texts: string[];
  folded: string[];
}

const WORK_SLICE_MS = 8;

export function queryFault(typed: string): 'tooShort' | 'tooLong' | null {
  if ([...typed].length > QUERY_LENGTH.max) return 'tooLong';
  return [...foldText(typed)].length < QUERY_LENGTH.min ? 'tooShort' : null;
}

/** Folding a whole edition takes long on a phone, so the screen gets turns in between. */
async function foldEdition(texts: string[]): Promise<FoldedEdition> {
  const folded: string[] = [];
  while (folded.length < texts.length) {
    await new Promise((resolve) => setTimeout(resolve));
    const until = Date.now() + WORK_SLICE_MS;
    do folded.push(foldText(texts[folded.length]!));
    while (folded.length < texts.length && Date.now() < until);
  }
  return { texts, folded };
}

const keyOf = ({ id, version }: InstalledEdition) => `${id} ${version}`;

export class Searcher {
  private arabic?: Promise<ArabicIndex>;
  private readonly editions = new Map<string, Promise<FoldedEdition>>();

  constructor(private readonly sources: Sources) {}

  /** Gets ready ahead of the first query, and lets go of editions that are gone. */
  async prepare(editions: InstalledEdition[]): Promise<void> {
    const kept = editions.map(keyOf);
    for (const key of this.editions.keys()) if (!kept.includes(key)) this.editions.delete(key);
    // A failure is reported by the search that meets it again.
    await this.loadArabic().catch(() => undefined);
    for (const edition of editions) await this.loadEdition(edition).catch(() => undefined);
  }

  /** `typed` must have no `queryFault`. */
  async search(typed: string, scope: Scope, editions: InstalledEdition[]): Promise<Found> {
    const query = foldText(typed);
    const matches = new Map<number, Omit<Hit, keyof AyahRef>>();
    const problems: string[] = [];
    if (scope !== 'translations') {
      for (const { index, words } of findArabic(await this.loadArabic(), query, typed)) {
        matches.set(index, { arabicWords: words });
      }
    }
    for (const edition of scope === 'arabic' ? [] : editions) {
      const loaded = await this.loadEdition(edition).catch(({ message }: Error) => {
        problems.push(`${edition.name} was not searched. ${message}`);
      });
      loaded?.folded.forEach((folded, index) => {
        if (!folded.includes(query)) return;
        const translation = { edition, text: loaded.texts[index]! };
        matches.set(index, { translation, ...matches.get(index) });
      });
    }
    const hits = [...matches.keys()]
      .sort((a, b) => a - b)
      .slice(0, MAX_RESULTS)
      .map((index) => ({ ...refOfNumber(index + 1), ...matches.get(index) }));
    return { query, hits, total: matches.size, problems };
  }

  private loadArabic(): Promise<ArabicIndex> {
    this.arabic ??= this.sources.readArabicIndex().then(parseArabicIndex);
    this.arabic.catch(() => (this.arabic = undefined));
    return this.arabic;
  }

  private loadEdition(edition: InstalledEdition): Promise<FoldedEdition> {
    const key = keyOf(edition);
    const loading = this.editions.get(key) ?? this.sources.readEdition(edition).then(foldEdition);
    this.editions.set(key, loading);
    loading.catch(() => this.editions.delete(key));
    return loading;
  }
}
