// The media half of the data folder. Every file is written aside and then renamed into place, so a
// running server, a kill or a full disk never meets half of one.
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MEDIA_FORMAT_VERSION, type AudioSet, type Edition, type Reciter } from '@core/media';
import { isSystemError, Refusal } from '../Refusal';

export interface Credits {
  credit?: string;
  terms?: string;
}

export interface TranslationAudio extends Credits {
  editionId: string;
  audio: AudioSet;
}

/** What has been imported. What ships with the product is never copied in here. */
export interface Holdings {
  formatVersion: number;
  reciters: Reciter[];
  editions: Edition[];
  translationAudio: TranslationAudio[];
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

  scratchPath = () => join(this.scratch, randomUUID());

  async write(path: string, content: Uint8Array | string): Promise<void> {
    const aside = this.scratchPath();
    try {
      await writeFile(aside, content, { flush: true });
      await mkdir(dirname(path), { recursive: true });
      await rename(aside, path);
    } catch (error) {
      await rm(aside, { force: true });
      throw error;
    }
  }

  /** Leaves an unchanged file alone, so that its ETag still holds. Returns the JSON. */
  async writeJson(path: string, value: unknown): Promise<string> {
    const json = JSON.stringify(value);
    if (json !== (await unlessMissing(readFile(path, 'utf8')))) await this.write(path, json);
    return json;
  }

  async readJson<T extends { formatVersion: number }>(path: string): Promise<T | undefined> {
    const json = await unlessMissing(readFile(path, 'utf8'));
    if (json === undefined) return undefined;
    let value: T;
    try {
      value = JSON.parse(json) as T;
    } catch {
      throw new Refusal(`${path} is damaged. Delete it and import again.`);
    }
    if (value.formatVersion > MEDIA_FORMAT_VERSION) {
      throw new Refusal(
        `${path} was written by a newer release of Quran Audio. Upgrade to use it.`,
      );
    }
    return value;
  }

  async readHoldings(): Promise<Holdings> {
    const none = { reciters: [], editions: [], translationAudio: [] };
    const held = await this.readJson<Holdings>(this.holdingsPath);
    return held ?? { formatVersion: MEDIA_FORMAT_VERSION, ...none };
  }

  /** Only for the holder of the import lock. */
  async changeHoldings(change: (held: Holdings) => Partial<Holdings>): Promise<void> {
    const held = await this.readHoldings();
    await this.writeJson(this.holdingsPath, { ...held, ...change(held) });
  }
}
