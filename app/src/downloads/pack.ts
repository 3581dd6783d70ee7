// What is stored about each download. The store imports this file, so it stays light.
import type { AudioSet, Coverage, Edition, Reciter } from '@core/media';
import { hasBasmalaHeader } from '@core/surahs';
import type { Connection } from '@/device/network/Network';
import type { Failure } from '@/failures/Failure';

export type PackState = 'notStarted' | 'queued' | 'downloading' | 'paused' | 'complete' | 'failed';

export interface Progress {
  /** These count the surah indexes too. */
  bytesDone: number;
  bytesTotal: number;
  /** These count MP3s only. */
  filesDone: number;
  filesTotal: number;
}

interface PackBase extends Progress {
  id: string;
  /** The reciter's or the edition's id. */
  refId: string;
  name: string;
  state: PackState;
  /** Why it failed or was refused. */
  problem?: Failure;
  updatedAt: string;
}

export type AudioSource = Pick<
  AudioSet,
  'id' | 'layout' | 'baseUrl' | 'basmalaIncluded' | 'revision'
>;

interface AudioPackBase extends PackBase {
  source: AudioSource;
  /** Every surah that the listener has asked for. */
  surahsWanted: number[];
  /** Those being fetched now, in order. One surah can be fetched while the rest stay paused. */
  surahsQueued: number[];
  /** Those of the queued that were asked for singly. They go before every other download. */
  surahsFirst: number[];
  /** Those that have all that the server offers of them, their basmala included. */
  surahsDone: number[];
  /** The ayahs that play offline. */
  coverage: Coverage;
  /** What each surah takes on the device. */
  surahBytes: Record<number, number>;
  /** The two above have yet to be read from the device. */
  uncounted?: true;
  /** The surah whose audio was last taken away, which playback must then let go of. */
  lastRemoval?: { surah: number; count: number };
}

type Credited = 'name' | 'credit' | 'terms';
type Language = 'language' | 'languageEnglish' | 'languageNative' | 'direction';

/** `listing` stands in for the catalogue's entry if the server drops it. */
export type AudioPack = AudioPackBase &
  (
    | { kind: 'reciter'; listing: Pick<Reciter, Credited | 'style'> }
    | { kind: 'translationAudio'; listing: Pick<Edition, Credited | Language> }
  );

export type TextSource = Pick<
  Edition,
  'id' | 'name' | 'language' | 'direction' | 'version' | 'textUrl'
>;

export interface TextPack extends PackBase {
  kind: 'translationText';
  source: TextSource;
}

export type DownloadPack = AudioPack | TextPack;

export const packId = (kind: DownloadPack['kind'], refId: string) => `${kind}:${refId}`;

export const isActive = ({ state }: DownloadPack) => state === 'queued' || state === 'downloading';

/** Whether its surahs open with a basmala that is taken from Al-Fatihah. */
export const addsBasmala = ({ kind, source }: AudioPack) =>
  kind === 'reciter' && !source.basmalaIncluded;

/** Whether other surahs on the device open with it. */
export const lendsBasmala = (pack: AudioPack) =>
  addsBasmala(pack) && Object.keys(pack.surahBytes).map(Number).some(hasBasmalaHeader);

export const storedBytes = (pack: DownloadPack) =>
  pack.kind === 'translationText' || pack.uncounted
    ? pack.bytesDone
    : Object.values(pack.surahBytes).reduce((sum, bytes) => sum + bytes, 0);

export const removalOf = ({ lastRemoval }: AudioPack, surah: number) => ({
  lastRemoval: { surah, count: (lastRemoval?.count ?? 0) + 1 },
});

export const union = <Item>(first: Item[], second: Item[]) => [...new Set([...first, ...second])];

export const without = <Item>(items: Item[], left: Item[]) =>
  items.filter((item) => !left.includes(item));

export type Hold = 'offline' | 'metered';

/** Why no pack may run now, if none may. */
export function holdReason({ online, metered }: Connection, wifiOnly: boolean): Hold | undefined {
  if (!online) return 'offline';
  return metered && wifiOnly ? 'metered' : undefined;
}

const unstarted = (kind: DownloadPack['kind'], refId: string, bytesTotal: number) => ({
  id: packId(kind, refId),
  refId,
  state: 'notStarted' as const,
  bytesDone: 0,
  bytesTotal,
  filesDone: 0,
  filesTotal: 0,
  updatedAt: '',
});

function audioPack(kind: AudioPack['kind'], refId: string, set: AudioSet) {
  const { id, layout, baseUrl, basmalaIncluded, revision } = set;
  return {
    ...unstarted(kind, refId, set.totalBytes),
    source: { id, layout, baseUrl, basmalaIncluded, revision },
    surahsWanted: [],
    surahsQueued: [],
    surahsFirst: [],
    surahsDone: [],
    coverage: [],
    surahBytes: {},
  };
}

const editionTitle = ({ languageEnglish, name }: Edition) => `${languageEnglish}: ${name}`;

export function reciterPack(reciter: Reciter): AudioPack {
  const { id, name, style, credit, terms } = reciter;
  return {
    ...audioPack('reciter', id, reciter),
    kind: 'reciter',
    name: `${name} (${style})`,
    listing: { name, style, credit, terms },
  };
}

export function translationAudioPack(edition: Edition, audio: AudioSet): AudioPack {
  const { id, name, credit, terms, language, languageEnglish, languageNative, direction } = edition;
  return {
    ...audioPack('translationAudio', id, audio),
    kind: 'translationAudio',
    name: editionTitle(edition),
    listing: { name, credit, terms, language, languageEnglish, languageNative, direction },
  };
}

export function textPack(edition: Edition): TextPack {
  const { id, name, language, direction, version, textUrl } = edition;
  return {
    ...unstarted('translationText', id, edition.textBytes),
    kind: 'translationText',
    name: editionTitle(edition),
    filesTotal: 1,
    source: { id, name, language, direction, version, textUrl },
  };
}
