// The importer's listening, with a memory: the same audio is never listened to twice.
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Expectation, Hearing } from '../../alignment/Hearing';
import { Listener, listenerVersion } from '../../alignment/Listener';
import { unlessMissing, type MediaStore } from '../MediaStore';
import type { Mp3 } from '../mp3/readMp3';

export class Ears {
  private readonly listener = new Listener();
  private folder?: Promise<string>;

  constructor(private readonly store: MediaStore) {}

  /** What an earlier model heard is dropped. */
  private async openFolder(): Promise<string> {
    const [root, version] = [join(this.store.root, 'heard'), listenerVersion()];
    await mkdir(join(root, version), { recursive: true });
    for (const name of await readdir(root)) {
      if (name !== version) await rm(join(root, name), { recursive: true });
    }
    return join(root, version);
  }

  private pathOf = async (key: string) => join(await (this.folder ??= this.openFolder()), key);

  /** An entry that a power cut left empty counts as none. */
  async recall<T>(key: string): Promise<T | undefined> {
    const json = await unlessMissing(readFile(await this.pathOf(key), 'utf8'));
    return json && /[}"]$/.test(json) ? (JSON.parse(json) as T) : undefined;
  }

  async remember(key: string, value: Hearing | string): Promise<void> {
    const aside = this.store.scratchPath();
    await writeFile(aside, JSON.stringify(value));
    await rename(aside, await this.pathOf(key));
  }

  async hear(mp3: Mp3, md5: string, expected?: Expectation, onProgress?: (share: number) => void) {
    const key = expected ? `${md5}-${expected.first}-${expected.last}` : md5;
    const known = await this.recall<Hearing>(key);
    if (known) return known;
    const hearing = await this.listener.hear(mp3, expected, onProgress);
    await this.remember(key, hearing);
    return hearing;
  }

  close = () => this.listener.close();
}
