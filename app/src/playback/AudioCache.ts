// Prefetched files, within a size limit. The least recently used go first; open ones stay.
import type { Files, OpenFile } from '@/device/files/Files';
import { Problem } from './problem';

const CACHE_LIMIT_BYTES = 64 * 1024 * 1024;
const FOLDER = 'audio';

interface Kept {
  bytes: number;
  openCount: number;
}

export class AudioCache {
  /** In order of use. */
  private readonly kept = new Map<string, Kept>();
  private readonly arriving = new Map<string, Promise<void>>();
  private totalBytes = 0;
  private listed?: Promise<void>;

  constructor(
    private readonly files: Files,
    private readonly limitBytes = CACHE_LIMIT_BYTES,
  ) {}

  /** Whether the file is here or on its way. */
  async has(name: string): Promise<boolean> {
    await this.list();
    return this.kept.has(name) || this.arriving.has(name);
  }

  /** Calls `produce` when the file is not here, once however many ask. */
  async open(name: string, produce: () => Promise<Uint8Array>): Promise<OpenFile> {
    await this.list();
    const file = await this.openKept(name);
    if (file) return file;
    if (!this.arriving.has(name)) {
      this.arriving.set(
        name,
        this.store(name, produce).finally(() => this.arriving.delete(name)),
      );
    }
    await this.arriving.get(name);
    const stored = await this.openKept(name);
    if (!stored) throw new Problem('storage');
    await this.trim();
    return stored;
  }

  async evict(name: string): Promise<void> {
    this.forget(name);
    await this.files.remove(`${FOLDER}/${name}`).catch(() => {});
  }

  private list(): Promise<void> {
    return (this.listed ??= this.files.list(FOLDER).then(
      (stored) => stored.forEach(({ name, bytes }) => this.remember(name, bytes)),
      () => {},
    ));
  }

  private remember(name: string, bytes: number): void {
    this.forget(name);
    this.kept.set(name, { bytes, openCount: 0 });
    this.totalBytes += bytes;
  }

  private forget(name: string): void {
    this.totalBytes -= this.kept.get(name)?.bytes ?? 0;
    this.kept.delete(name);
  }

  private async store(name: string, produce: () => Promise<Uint8Array>): Promise<void> {
    const bytes = await produce();
    await this.files.write(`${FOLDER}/${name}`, bytes).catch(() => {
      throw new Problem('storage');
    });
    this.remember(name, bytes.length);
  }

  /** Null too when the system has emptied the cache behind our back. */
  private async openKept(name: string): Promise<OpenFile | null> {
    const kept = this.kept.get(name);
    if (!kept) return null;
    this.kept.delete(name);
    this.kept.set(name, kept);
    kept.openCount++;
    const file = await this.files.open(`${FOLDER}/${name}`).catch(() => null);
    if (!file) return (kept.openCount--, null);
    return { url: file.url, release: () => (kept.openCount--, file.release()) };
  }

  private async trim(): Promise<void> {
    for (const [name, { openCount }] of this.kept) {
      if (this.totalBytes <= this.limitBytes) return;
      if (openCount === 0) await this.evict(name);
    }
  }
}
