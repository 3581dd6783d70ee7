// A set with a file for each ayah.
import { audioFileName, MEDIA_FORMAT_VERSION, type AyahAudio } from '@core/media';
import { joinStretches } from './joinParts';
import type { Part } from './Part';
import { differsFromPublished, type Shelf } from './Shelf';
import type { SetImport } from './SetImport';

export class AyahShelf implements Shelf {
  /** The names that this import has filled. */
  private readonly given = new Set<string>();

  constructor(private readonly job: SetImport) {}

  async put(part: Part): Promise<void> {
    const { draft, store, replace, tally } = this.job;
    const { startMs, endMs } = part.ayahs[0]!;
    const isOneAyah = startMs === 0 && endMs === part.mp3.durationMs;
    const singles = isOneAyah ? [part] : [];
    for (const span of isOneAyah ? [] : part.ayahs) {
      const stretch = { part: { ...part, basmala: undefined }, ayahs: [span] };
      singles.push(await joinStretches([stretch], store.scratchPath));
    }
    const nameOf = ({ surah, ayahs }: Part) => audioFileName('per-ayah', { surah, ...ayahs[0]! });
    const fresh = singles.filter((single) => !this.given.has(nameOf(single)));
    if (fresh.length === 0) return tally.leaveOut('given by another file too', part.label);
    const differs = (single: Part) =>
      (draft.fileNamed(nameOf(single)) ?? single).md5 !== single.md5;
    if (!replace && fresh.some(differs)) throw differsFromPublished(part);
    for (const single of fresh) await this.store(nameOf(single), single);
  }

  private async store(name: string, { surah, mp3, md5, ayahs: [span] }: Part): Promise<void> {
    const { draft, check, words: timings } = this.job;
    const others = draft.indexes.get(surah)?.ayahs ?? [];
    const held = others.find(({ ayah }) => ayah === span!.ayah);
    const keepsMarks = check !== 'recitation' && !timings && draft.fileNamed(name)?.md5 === md5;
    await draft.keep(name, mp3.bytes, md5);
    this.given.add(name);
    const entry: AyahAudio = {
      ayah: span!.ayah,
      ...{ startMs: 0, endMs: mp3.durationMs, startByte: 0, endByte: mp3.bytes.length },
      speechStartMs: span!.speechStartMs,
      words: keepsMarks ? held?.words : span!.words,
    };
    const ayahs = [...others.filter((other) => other !== held), entry];
    ayahs.sort((a, b) => a.ayah - b.ayah);
    draft.indexes.set(surah, { formatVersion: MEDIA_FORMAT_VERSION, surah, ayahs });
  }

  async settle(): Promise<void> {}
}
