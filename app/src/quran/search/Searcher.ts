// Searches the Arabic and the installed translations, each made ready once.
import pLimit from 'p-limit';
import { foldWords } from '@core/foldText';
import { refOfNumber, type AyahRef } from '@core/reference';
import type { InstalledEdition } from '../translations';
import { addAyah, arabicQueries } from './arabic';
import { Column } from './Column';
import { findAll, type Finder, type Query, type Span } from './Finder';
import { addText, lettersOf, textQuery } from './plainText';

export const MAX_RESULTS = 500;
export const QUERY_LENGTH = { min: 2, max: 3000 };

export type Scope = 'both' | 'arabic' | 'translations';

export interface Match {
  /** As displayed. */
  text: string;
  folded: string;
  /** In the folded text. */
  spans: Span[];
}

export interface Hit extends AyahRef {
  arabic?: Match;
  /** From the first of the editions that matches. */
  translation?: Match & { edition: InstalledEdition };
}

/** In Quran order. The two groups together keep at most MAX_RESULTS hits. */
export interface HitGroup {
  hits: Hit[];
  total: number;
}

export interface Found {
  phrase: HitGroup;
  /** Ayahs with all the words, but not as the phrase. Not looked for once the phrase fills the list. */
  anyOrder: HitGroup;
}

interface Sources {
  readArabicIndex(): Promise<string>;
  readArabicTexts(): Promise<string[]>;
  readEdition(edition: InstalledEdition): Promise<string[]>;
}

/** The Arabic has a column for each of its two spellings. */
interface Corpus {
  shown: string[];
  columns: Column[];
}

type ArabicCorpus = Corpus & { everydayWords: Set<string> };
type Asked = { corpus: Corpus; query: Query; edition?: InstalledEdition };

const WORK_SLICE_MS = 8;

export function queryFault(typed: string): 'tooShort' | 'tooLong' | null {
  if ([...typed].length > QUERY_LENGTH.max) return 'tooLong';
  return [...lettersOf(foldWords(typed))].length < QUERY_LENGTH.min ? 'tooShort' : null;
}

/** Folding a whole text takes long on a phone, so the screen gets turns in between. */
async function buildColumn(texts: string[], add: typeof addText): Promise<Column> {
  const column = new Column(texts.length);
  while (column.texts.length < texts.length) {
    await new Promise((resolve) => setTimeout(resolve));
    const until = Date.now() + WORK_SLICE_MS;
    do add(column, texts[column.texts.length]!);
    while (column.texts.length < texts.length && Date.now() < until);
  }
  return column;
}

/** Adds each ayah that it finds to `seen`, and passes over those that are there. */
function collect(asked: Asked[], pick: (query: Query) => Finder[], seen: Set<number>): HitGroup {
  const found = new Map<number, Omit<Hit, keyof AyahRef>>();
  for (const { corpus, query, edition } of asked) {
    const isKnown = (index: number) =>
      seen.has(index) || found.get(index)?.[edition ? 'translation' : 'arabic'] !== undefined;
    for (const column of corpus.columns) {
      for (const { index, folded, spans } of findAll(pick(query), column, isKnown)) {
        const text = corpus.shown[index]!;
        const hit = found.get(index) ?? {};
        if (edition) hit.translation = { text, folded, spans, edition };
        else hit.arabic = { text, folded, spans };
        found.set(index, hit);
      }
    }
  }
  const places = [...found.keys()].sort((a, b) => a - b);
  const kept = places.slice(0, MAX_RESULTS - seen.size);
  for (const index of places) seen.add(index);
  return {
    total: places.length,
    hits: kept.map((index) => ({ ...refOfNumber(index + 1), ...found.get(index) })),
  };
}

function askArabic(arabic: ArabicCorpus, typed: string): Asked[] {
  const readings = arabicQueries(typed, arabic.everydayWords).map((query) => ({
    query,
    corpus: { shown: arabic.shown, columns: arabic.columns.slice(0, query.spellings) },
  }));
  const hasPhrase = ({ corpus, query: { phrase } }: Asked) =>
    corpus.columns.some((column) =>
      column.holding([phrase.key]).some((at) => phrase.find(column.texts[at]!)),
    );
  const asked = readings.find(hasPhrase) ?? readings[0];
  return asked ? [asked] : [];
}

const keyOf = ({ id, version }: InstalledEdition) => `${id} ${version}`;

async function readArabic(sources: Sources): Promise<ArabicCorpus> {
  const [index, shown] = await Promise.all([sources.readArabicIndex(), sources.readArabicTexts()]);
  const lines = index.split('\n').map((line) => line.split('\t'));
  const everydayWords = new Set(lines.pop()![0]!.split(' '));
  const spelling = (at: number) =>
    buildColumn(
      lines.map((line) => line[at]!),
      addAyah,
    );
  return { shown, everydayWords, columns: [await spelling(0), await spelling(1)] };
}

export class Searcher {
  private arabic?: ArabicCorpus;
  private readonly editions = new Map<string, Corpus>();
  private readonly inTurn = pLimit(1);

  constructor(private readonly sources: Sources) {}

  /** Reads what is not yet in memory, and lets go of editions that are gone. Answers those unread. */
  prepare = (editions: InstalledEdition[]) =>
    this.inTurn(async () => {
      const kept = editions.map(keyOf);
      for (const key of this.editions.keys()) if (!kept.includes(key)) this.editions.delete(key);
      this.arabic ??= await readArabic(this.sources);
      const unread: { edition: InstalledEdition; error: unknown }[] = [];
      for (const edition of editions.filter((one) => !this.editions.has(keyOf(one)))) {
        try {
          const shown = await this.sources.readEdition(edition);
          this.editions.set(keyOf(edition), {
            shown,
            columns: [await buildColumn(shown, addText)],
          });
        } catch (error) {
          unread.push({ edition, error });
        }
      }
      return unread;
    });

  /** Answers at once, from what has been prepared. `typed` must have no `queryFault`. */
  search(typed: string, scope: Scope, editions: InstalledEdition[]): Found {
    const asked = scope === 'translations' || !this.arabic ? [] : askArabic(this.arabic, typed);
    const query = textQuery(typed);
    for (const edition of scope === 'arabic' ? [] : editions) {
      const corpus = this.editions.get(keyOf(edition));
      if (corpus) asked.push({ corpus, query, edition });
    }
    const seen = new Set<number>();
    const phrase = collect(asked, (one) => [one.phrase], seen);
    const rest = seen.size < MAX_RESULTS ? asked : [];
    return { phrase, anyOrder: collect(rest, (one) => one.words, seen) };
  }
}
