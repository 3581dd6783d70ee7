// What one set's import has to tell, gathered so that thousands of files make a short report.
import { describeAyahs } from '../../alignment/describe';
import type { Reporter } from './ImportContext';
import type { WrongAyah } from './judge';

const NAMED = 12;
const FEWEST_FOR_A_PATTERN = 3;

const count = (value: number, noun: string) =>
  `${value.toLocaleString('en')} ${noun}${value === 1 ? '' : 's'}`;

const firstFew = (items: string[]) =>
  items.slice(0, NAMED).join(', ') +
  (items.length > NAMED ? ` and ${items.length - NAMED} more` : '');

export class Tally {
  /** For each surah's first file, whether it opens with the basmala. */
  readonly openings: boolean[] = [];
  readonly wrongAyahs: WrongAyah[] = [];
  private readonly leftOut = new Map<string, string[]>();
  private readonly unsureLines = new Set<number>();
  private readonly comparisons = new Map<string, { all: number; replaced: number }>();
  private readonly miscut: string[] = [];
  private ayahFiles = 0;

  leaveOut(reason: string, label: string): undefined {
    const labels = this.leftOut.get(reason);
    if (labels) labels.push(label);
    else this.leftOut.set(reason, [label]);
  }

  unsure = (line: number) => void this.unsureLines.add(line);

  compared(what: 'ayah starts' | 'word timings', agrees: boolean): void {
    const { all, replaced } = this.comparisons.get(what) ?? { all: 0, replaced: 0 };
    this.comparisons.set(what, { all: all + 1, replaced: replaced + (agrees ? 0 : 1) });
  }

  heardAyah(label: string, miscut?: string): void {
    this.ayahFiles++;
    if (miscut) this.miscut.push(`${label} ${miscut}`);
  }

  /** A set in which most files are off by the same number of ayahs says so once. */
  private refuseWrongAyahs(report: Reporter): void {
    const shifts = this.wrongAyahs.map(({ shift }) => shift).sort((a, b) => a - b);
    const usual = shifts[shifts.length >> 1] ?? 0;
    const alike = this.wrongAyahs.filter(({ shift }) => shift === usual);
    const isPattern =
      alike.length >= FEWEST_FOR_A_PATTERN && alike.length > (this.ayahFiles + shifts.length) / 2;
    if (isPattern) {
      const way = `${count(Math.abs(usual), 'ayah')} ${usual > 0 ? 'later' : 'earlier'}`;
      report.refuse(
        `${count(alike.length, 'file')} are shifted, and each holds what is ${way} than its name says (${alike[0]!.message})`,
      );
    }
    for (const wrong of this.wrongAyahs) {
      if (!isPattern || wrong.shift !== usual) report.refuse(wrong.message);
    }
  }

  tell(report: Reporter): void {
    const { ayahFiles, miscut, unsureLines } = this;
    this.refuseWrongAyahs(report);
    if (ayahFiles > 0) report.say(`Heard as named: ${count(ayahFiles, 'ayah file')}.`);
    if (miscut.length > 0) {
      report.say(
        `Cut in the wrong place, and published all the same: ${count(miscut.length, 'file')}.`,
      );
      for (const fault of miscut.sort().slice(0, NAMED)) report.say(`  ${fault}.`);
    }
    if (unsureLines.size > 0) {
      const ayahs = describeAyahs(
        [...unsureLines].sort((a, b) => a - b),
        false,
        60,
      );
      report.say(`Unsure, so highlighted as whole ayahs: ${ayahs}.`);
    }
    for (const [what, { all, replaced }] of this.comparisons) {
      report.say(
        `Supplied ${what}: ${all - replaced} kept, ${replaced} replaced by what was heard.`,
      );
    }
    for (const [reason, labels] of this.leftOut)
      report.say(`Left out, as ${reason}: ${firstFew(labels)}.`);
  }
}
