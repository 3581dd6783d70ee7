// What a file that was listened to gives to its set.
import type { WordMark } from '@core/media';
import { ayahNumber, refOfNumber, type AyahRef } from '@core/reference';
import { hasBasmalaHeader } from '@core/surahs';
import { describeAyahs, isAyah } from '../../alignment/describe';
import { BASMALA_LINE, type Hearing, type Reading } from '../../alignment/Hearing';
import type { Passage } from '../../alignment/passages';
import type { TimedAyah } from '../formats/ayahTimings';
import type { WordTimings } from '../formats/wordTimings';
import { judgeAyahFile } from './judge';
import type { Part, Source, TimedSpan } from './Part';
import { cutAgrees, heardMarks, marksAgree } from './suppliedTimings';
import type { Tally } from './Tally';
import { fitWordMarks, type AyahWords } from './wordMarks';

type Span = Pick<TimedSpan, 'startMs' | 'endMs'>;

export class HeardParts {
  constructor(
    private readonly wordMap: AyahWords[],
    private readonly tally: Tally,
  ) {}

  private marksOf(reading: Reading, span: Span, supplied?: WordTimings): WordMark[] | undefined {
    if (!reading.sure) this.tally.unsure(reading.line);
    if (supplied?.segments.length) {
      const marks = fitWordMarks(supplied, this.wordMap[reading.line - 1]!, span);
      const agrees = marks !== undefined && marksAgree(marks, reading);
      this.tally.compared('word timings', agrees);
      if (agrees) return marks;
    }
    return heardMarks(reading)?.map(([atMs, ...words]) => [Math.max(atMs, span.startMs), ...words]);
  }

  ofAyahFile(source: Source, hearing: Hearing, ref: AyahRef, supplied?: WordTimings): Part {
    const { own, miscut } = judgeAyahFile(hearing, ref);
    this.tally.heardAyah(source.label, miscut);
    if (ref.ayah === 1 && hasBasmalaHeader(ref.surah)) {
      this.tally.openings.push(hearing.readings.some(({ line }) => line === BASMALA_LINE));
    }
    const span = { startMs: 0, endMs: source.mp3.durationMs };
    const speechStartMs = hearing.readings[0]!.words[0]!.startMs;
    const words = this.marksOf(own, span, supplied);
    const ayahs = [{ ayah: ref.ayah, ...span, speechStartMs, words }];
    return { ...source, surah: ref.surah, ayahs, fillsFile: true };
  }

  /** `supplied` is the surah's timing list. */
  ofPassage(source: Source, passage: Passage, fillsFile: boolean, supplied?: TimedAyah[]): Part {
    const listed = (reading: Reading) => supplied?.[refOfNumber(reading.line).ayah - 1];
    const starts = passage.ayahs.map((reading) => {
      const cutMs = listed(reading)?.startMs;
      if (cutMs === undefined) return reading.startMs;
      const agrees = cutAgrees(cutMs, reading);
      this.tally.compared('ayah starts', agrees);
      return agrees && reading.startMs > 0 ? cutMs : reading.startMs;
    });
    const ayahs = passage.ayahs.map((reading, at): TimedSpan => {
      const leadsOn = passage.ayahs[at + 1]?.startMs === reading.endMs;
      const span = { startMs: starts[at]!, endMs: leadsOn ? starts[at + 1]! : reading.endMs };
      return {
        ayah: refOfNumber(reading.line).ayah,
        ...span,
        speechStartMs: Math.max(span.startMs, reading.words[0]!.startMs),
        words: this.marksOf(reading, span, listed(reading)?.words),
      };
    });
    const basmala = passage.basmala && { startMs: passage.basmala.startMs, endMs: starts[0]! };
    return { ...source, surah: passage.surah, basmala, ayahs, fillsFile };
  }
}

/** "Heard as Qaf 50:1–45", with whatever of the file is not taken. */
export function describeParts(parts: Part[], hearing: Hearing): string {
  const taken = parts.flatMap(({ surah, ayahs }) =>
    ayahs.map(({ ayah }) => ayahNumber({ surah, ayah })),
  );
  const isTaken = new Set(taken);
  const rest = hearing.readings.filter((reading) => isAyah(reading) && !isTaken.has(reading.line));
  const linesOf = (whole: boolean) =>
    rest.filter((one) => one.whole === whole).map(({ line }) => line);
  const [unwanted, broken] = [linesOf(true), linesOf(false)];
  const straySeconds = Math.round(hearing.strayMs / 1000);
  return [
    taken.length > 0 && `heard as ${describeAyahs(taken, true)}`,
    broken.length > 0 && `it breaks off in ${describeAyahs(broken)}, which is left out`,
    unwanted.length > 0 && `it holds ${describeAyahs(unwanted, true)}, which was not asked for`,
    straySeconds >= 5 && `${straySeconds} s of it is some other sound`,
  ]
    .filter(Boolean)
    .join('; ');
}
