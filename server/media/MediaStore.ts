// The media half of the data folder. Every file is written aside and then renamed into place, so a
// running server, a kill or a full disk never meets half of one.
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  MEDIA_FORMAT_VERSION,
  type AudioSet,
  type Edition,
  type MediaFile,
  type Reciter,
} from '@core/media';
import { isSystemError, OperatorError } from '../OperatorError';

export interface Credits {
  credit?: string;
  terms?: string;
}

export interface TranslationAudio extends Credits {
  /** The edition's. */
  id: string;
  audio: AudioSet;
}

/** What has been imported. What ships with the product is never copied in here. */
export interface Holdings {
  formatVersion: number;
  reciters: Reciter[];
  editions: Edition[];
  translationAudio: TranslationAudio[];
}

export type HoldingsChange = (held: Holdings) => Partial<Holdings>;

/** Files that are written already, and wait to be renamed into place. */
type Staged = [path: string, aside: string][];

/** What apps may still have cached of an id, after it was taken off the server. */
export interface Removed {
  formatVersion: number;
  files: MediaFile[];
  textVersion?: number;
}

export const unlessMissing = <T>(pending: Promise<T>): Promise<T | undefined> =>
  pending.catch((error: unknown) => {
    if (isSystemError(error) && error.code === 'ENOENT') return undefined;
    throw error;
  });

export class MediaStore {
  readonly root: string;
  readonly holdingsPath: string;
  /** Unfinished files. Emptied by each import. */
  readonly scratch: string;

  constructor(dataDir: string) {
    this.root = join(dataDir, 'media');
    this.holdingsPath = join(this.root, 'holdings.json');
    this.scratch = join(this.root, 'scratch');
  }

  audioPath = (setId: string, name = '') => join(this.root, 'audio', setId, name);

  textPath = (editionId: string) => join(this.root, 'text', `${editionId}.json`);

  removedPath = (id: string) => join(this.root, 'removed', `${id.toLowerCase()}.json`);

  scratchPath = () => join(this.scratch, randomUUID());

  /** Writes a file aside, and resolves to where. */
  async stage(content: Uint8Array | string): Promise<string> {
    const aside = this.scratchPath();
    await writeFile(aside, content, { flush: true });
    return aside;
  }

  /** Writes them all before renaming any, so that a full disk changes none. */
  async write(files: [path: string, content: Uint8Array | string][], staged: Staged = []) {
    const moves = [...staged];
    for (const [path, content] of files) {
      await mkdir(dirname(path), { recursive: true });
      moves.push([path, await this.stage(content)]);
    }
    for (const [path, aside] of moves) await rename(aside, path);
  }

  /**
   * Writes JSON files, then the holdings that announce them. An unchanged file is left alone, so
   * that its ETag still holds. Only for the holder of the import lock.
   */
  async publish(files: [path: string, json: string][], change: HoldingsChange, staged?: Staged) {
    const held = await this.readHoldings();
    const holdings = JSON.stringify({ ...held, ...change(held) });
    const changed: typeof files = [];
    for (const [path, json] of [...files, [this.holdingsPath, holdings] as const]) {
      if (json !== (await unlessMissing(readFile(path, 'utf8')))) changed.push([path, json]);
    }
    await this.write(changed, staged);
  }

  async readJson<T extends { formatVersion: number }>(path: string): Promise<T | undefined> {
    const json = await unlessMissing(readFile(path, 'utf8'));
    if (json === undefined) return undefined;
    let value: T;
    try {
      value = JSON.parse(json) as T;
    } catch {
      throw new OperatorError(`${path} is damaged. Delete it and import again.`);
    }
    if (value.formatVersion > MEDIA_FORMAT_VERSION) {
      throw new OperatorError(
        `${path} was written by a newer release of Quran Audio. Upgrade to use it.`,
      );
    }
    return value;
  }

  async readRemoved(id: string): Promise<Removed> {
    const removed = await this.readJson<Removed>(this.removedPath(id));
    return removed ?? { formatVersion: MEDIA_FORMAT_VERSION, files: [] };
  }

  async readHoldings(): Promise<Holdings> {
    const none = { reciters: [], editions: [], translationAudio: [] };
    const held = await this.readJson<Holdings>(this.holdingsPath);
    return held ?? { formatVersion: MEDIA_FORMAT_VERSION, ...none };
  }
}
