// What is stored about each download. The store imports this file, so it stays light.
import type { AudioSet, Edition, Reciter } from '@core/media';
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

export interface AudioPack extends PackBase {
  kind: 'reciter' | 'translationAudio';
  source: AudioSource;
  /** The revision of the set that the stored surah indexes belong to. */
  indexRevision: string;
  /** Every surah that the listener has asked for. */
  surahsWanted: number[];
  /** Those being fetched now, in order. One surah can be fetched while the rest stay paused. */
  surahsQueued: number[];
  /** Those that play offline, their basmala included. */
  surahsDone: number[];
  /** Taken last, so that one bad file holds up no other. */
  failedFiles: string[];
}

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

function audioPack(kind: AudioPack['kind'], refId: string, name: string, set: AudioSet): AudioPack {
  const { id, layout, baseUrl, basmalaIncluded, revision } = set;
  return {
    ...unstarted(kind, refId, set.totalBytes),
    kind,
    name,
    source: { id, layout, baseUrl, basmalaIncluded, revision },
    indexRevision: revision,
    surahsWanted: [],
    surahsQueued: [],
    surahsDone: [],
    failedFiles: [],
  };
}

const editionTitle = ({ languageEnglish, name }: Edition) => `${languageEnglish}: ${name}`;

export const reciterPack = (reciter: Reciter) =>
  audioPack('reciter', reciter.id, `${reciter.name} (${reciter.style})`, reciter);

export const translationAudioPack = (edition: Edition, audio: AudioSet) =>
  audioPack('translationAudio', edition.id, editionTitle(edition), audio);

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
