// A set with a file for each surah. A surah that comes in parts, as from two juz, is joined.
import { audioFileName, MEDIA_FORMAT_VERSION } from '@core/media';
import { ayahNumber } from '@core/reference';
import { about } from '../../OperatorError';
import { readMp3 } from '../mp3/readMp3';
import { sliceOf } from '../mp3/slices';
import { skipFile } from './ImportContext';
import { joinStretches, type Stretch } from './joinParts';
import type { Part, TimedSpan } from './Part';
import { differsFromPublished, type Shelf } from './Shelf';
import type { SetImport } from './SetImport';

const nameOf = (surah: number) => audioFileName('per-surah', { surah, ayah: 1 });

const spanIn = ({ ayahs }: Part, ayah: number) => ayahs.find((span) => span.ayah === ayah);

/** Whether the ayah of `part` is, frame for frame, the one that was joined into `held`. */
function isSameAudio(part: Part, span: TimedSpan, held: Part): boolean {
  const bytesOf = ({ mp3 }: Part, startMs: number, endMs: number) => {
    const { startByte, endByte } = sliceOf(mp3, startMs, endMs);
    return mp3.bytes.subarray(startByte, endByte);
  };
  const [heldSpan, middleMs] = [spanIn(held, span.ayah)!, (span.speechStartMs + span.endMs) / 2];
  const sample = bytesOf(part, (span.speechStartMs + middleMs) / 2, middleMs);
  return bytesOf(held, heldSpan.startMs, heldSpan.endMs).includes(sample);
}

/** Each ayah from the first part that has it. */
function stretchesOf(parts: Part[]): Stretch[] {
  const chosen = new Map<number, { part: Part; span: TimedSpan }>();
  for (const part of parts) {
    for (const span of part.ayahs)
      if (!chosen.has(span.ayah)) chosen.set(span.ayah, { part, span });
  }
  const stretches: Stretch[] = [];
  for (const [, { part, span }] of [...chosen].sort(([a], [b]) => a - b)) {
    const last = stretches.at(-1);
    if (last?.part === part && last.ayahs.at(-1)!.endMs === span.startMs) last.ayahs.push(span);
    else stretches.push({ part, ayahs: [span] });
  }
  return stretches;
}

/** The file as it is, if every stretch lies in it and in order. */
function asOneFile(stretches: Stretch[]): Part | undefined {
  const { part } = stretches[0]!;
  const ayahs = stretches.flatMap((stretch) => stretch.ayahs);
  const inOrder = ayahs.every(({ startMs }, at) => startMs >= (ayahs[at - 1]?.endMs ?? 0));
  const isOne = stretches.every((stretch) => stretch.part.md5 === part.md5);
  return part.fillsFile && isOne && inOrder ? { ...part, ayahs } : undefined;
}

export class SurahShelf implements Shelf {
  private waiting: Part[] = [];
  /** The ayahs that this import has put here, by number. */
  private readonly given = new Set<number>();

  constructor(private readonly job: SetImport) {}

  async put(part: Part): Promise<void> {
    if (this.waiting[0]?.surah !== part.surah) await this.settle();
    this.waiting.push(part);
  }

  async settle(): Promise<void> {
    const parts = this.waiting.splice(0).sort((a, b) => b.ayahs.length - a.ayahs.length);
    if (parts.length > 0) await this.store(parts[0]!.surah, parts).catch(skipFile(this.job.report));
  }

  private async heldPart(surah: number, offered: Part[]): Promise<Part | undefined> {
    const { draft } = this.job;
    const [index, file] = [draft.indexes.get(surah), draft.fileNamed(nameOf(surah))];
    if (!index || !file || !draft.has(file.name)) return undefined;
    const { name: label, md5 } = file;
    const mp3 = offered.find((part) => part.md5 === md5)?.mp3 ?? readMp3(await draft.read(label));
    return { ...index, label, md5, mp3, fillsFile: true };
  }

  /** The parts in the order in which they are preferred, without those that are refused. */
  private ranked(offered: Part[], held: Part): Part[] {
    const { replace, report } = this.job;
    const retimed = offered.filter(({ md5 }) => md5 === held.md5);
    // New timings for the same file take the place of the old, unless ayahs would be lost by it.
    const losesNone = held.ayahs.every(({ ayah }) => retimed.some((part) => spanIn(part, ayah)));
    const kept = retimed.length > 0 && (losesNone || replace) ? retimed : [held];
    const [ahead, behind]: [Part[], Part[]] = [[], []];
    for (const part of offered.filter((one) => !retimed.includes(one))) {
      // A whole other file for the same ayahs is another recording, whatever frames it shares.
      const isRival = part.fillsFile && part.ayahs.length === held.ayahs.length;
      const conflicts = part.ayahs.some(
        (span) =>
          spanIn(held, span.ayah) &&
          !this.given.has(ayahNumber({ surah: part.surah, ayah: span.ayah })) &&
          (isRival || !isSameAudio(part, span, held)),
      );
      const outdoes = conflicts || (part.fillsFile && part.ayahs.length > held.ayahs.length);
      if (conflicts && !replace) report.refuse(differsFromPublished(part).message);
      else (outdoes ? ahead : behind).push(part);
    }
    return [...ahead, ...kept, ...behind];
  }

  private async store(surah: number, offered: Part[]): Promise<void> {
    const { draft, store, tally } = this.job;
    const held = await this.heldPart(surah, offered);
    const parts = held ? this.ranked(offered, held) : offered;
    const stretches = stretchesOf(parts);
    const used = new Set(stretches.map(({ part }) => part.md5));
    for (const part of parts.filter((one) => one !== held)) {
      if (!used.has(part.md5)) tally.leaveOut('held already', `surah ${surah} of ${part.label}`);
      for (const { ayah } of part.ayahs) this.given.add(ayahNumber({ surah, ayah }));
    }

    const { mp3, md5, basmala, ayahs } =
      asOneFile(stretches) ??
      (await about(nameOf(surah), () => joinStretches(stretches, store.scratchPath)));
    await draft.keep(nameOf(surah), mp3.bytes, md5);
    draft.indexes.set(surah, {
      formatVersion: MEDIA_FORMAT_VERSION,
      surah,
      basmala: basmala && sliceOf(mp3, basmala.startMs, basmala.endMs),
      ayahs: ayahs.map(({ ayah, startMs, endMs, speechStartMs, words }) => ({
        ayah,
        ...sliceOf(mp3, startMs, endMs),
        speechStartMs,
        words,
      })),
    });
  }
}
