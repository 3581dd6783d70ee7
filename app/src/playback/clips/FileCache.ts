// Prefetched files, within a size limit. The least recently used go first; open ones stay.
// The system may empty it at any time, so a file that cannot be read is simply not here.
import type { Files, OpenFile } from '@/device/files/Files';
import { logged } from '@/failures/log';
import { Problem } from '../problem';

const CACHE_LIMIT_BYTES = 64 * 1024 * 1024;
export const CACHE_FOLDER = 'audio';

export class FileCache {
  /** Each file's size, in order of use. */
  private readonly sizes = new Map<string, number>();
  private readonly openCounts = new Map<string, number>();
  private totalBytes = 0;
  private listed?: Promise<void>;

  constructor(
    private readonly files: Files,
    private readonly limitBytes = CACHE_LIMIT_BYTES,
  ) {}

  async open(name: string): Promise<OpenFile | null> {
    this.countOpen(name, 1);
    const file = await this.files.open(this.use(name)).catch(() => null);
    if (!file) return (this.countOpen(name, -1), null);
    void this.list().then(() => this.use(name));
    return { ...file, release: () => (this.countOpen(name, -1), file.release()) };
  }

  read(name: string): Promise<Uint8Array | null> {
    return this.files.read(this.use(name)).catch(() => null);
  }

  async write(name: string, bytes: Uint8Array): Promise<void> {
    await this.makeRoom(bytes.length);
    await this.files.write(this.use(name), bytes).catch(() => {
      throw new Problem('storage');
    });
    this.record(name, bytes.length);
  }

  async evict(name: string): Promise<void> {
    this.record(name, null);
    await this.files.remove(`${CACHE_FOLDER}/${name}`).catch(logged('removing a cached file'));
  }

  /** Marks the file as used just now, and gives its path. */
  private use(name: string): string {
    this.record(name, this.sizes.get(name) ?? null);
    return `${CACHE_FOLDER}/${name}`;
  }

  private record(name: string, bytes: number | null): void {
    this.totalBytes += (bytes ?? 0) - (this.sizes.get(name) ?? 0);
    this.sizes.delete(name);
    if (bytes !== null) this.sizes.set(name, bytes);
  }

  private countOpen(name: string, change: number): void {
    const count = (this.openCounts.get(name) ?? 0) + change;
    if (count > 0) this.openCounts.set(name, count);
    else this.openCounts.delete(name);
  }

  /** What earlier launches left. Play does not wait for it. */
  private list(): Promise<void> {
    return (this.listed ??= this.files.list(CACHE_FOLDER).then(
      (stored) => stored.forEach((file) => this.record(file.name, file.bytes)),
      () => undefined,
    ));
  }

  private async makeRoom(bytes: number): Promise<void> {
    await this.list();
    for (const name of this.sizes.keys()) {
      if (this.totalBytes + bytes <= this.limitBytes) return;
      if (!this.openCounts.has(name)) await this.evict(name);
    }
  }
}
