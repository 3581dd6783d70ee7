import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, extname, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { inPlainDigits } from '@core/reference';
import { SURAHS } from '@core/surahs';
import { describeAyahs } from '../alignment/describe';
import { Listener } from '../alignment/Listener';
import { claimOf, expectSurah, type Claim } from '../media/importer/claims';
import { judgeLongFile } from '../media/importer/judge';
import { MAX_SURAH_BYTES } from '../media/limits';
import { unlessMissing } from '../media/MediaStore';
import { convertToMp3, needsConverting } from '../media/mp3/otherFormats';
import { readMp3, type Mp3 } from '../media/mp3/readMp3';
import { notThere, readLocalFile } from '../media/sources/localFiles';
import { about, OperatorError } from '../OperatorError';
import type { Command } from './Command';
import { ConsoleReporter } from './ConsoleReporter';
import { soleArgument } from './options';

async function readAudio(path: string): Promise<Mp3> {
  const file = (await unlessMissing(stat(path))) ?? notThere();
  if (!file.isFile() || !(await needsConverting(path, path))) {
    return readMp3(await readLocalFile(path, MAX_SURAH_BYTES));
  }
  const scratch = await mkdtemp(join(tmpdir(), 'quran-audio-'));
  return convertToMp3(path, join(scratch, 'audio')).finally(() => rm(scratch, { recursive: true }));
}

function claimOfOption(typed: string): Claim {
  const surah = SURAHS[Number(inPlainDigits(typed)) - 1]?.number;
  if (!surah) throw new OperatorError(`--surah takes a number from 1 to 114, not "${typed}".`);
  return { surahs: [surah], expected: expectSurah(surah) };
}

export const alignCommand: Command = {
  usage: 'FILE [--surah N] --out OUT.json|OUT.vtt|OUT.srt',
  summary: 'Times the ayahs and words of one recording, for captions. It publishes nothing.',
  async run(args, { typedIn }) {
    const options = { surah: { type: 'string' }, out: { type: 'string' } } as const;
    const { values, positionals } = parseArgs({ args, allowPositionals: true, options });
    const typed = soleArgument(positionals, 'file');
    if (!typed) throw new OperatorError('Name the recording to time.');
    const { CAPTION_WRITERS } = await import('../alignment/captions');
    const write = CAPTION_WRITERS.get(extname(values.out ?? '').toLowerCase());
    if (!write) throw new OperatorError('--out must name a file that ends in .json, .vtt or .srt.');
    const [path, out] = [resolve(typedIn, typed), resolve(typedIn, values.out!)];
    await about(dirname(out), async () => (await unlessMissing(stat(dirname(out)))) ?? notThere());
    // A name only says where to listen first, since nothing is published under it.
    const claim =
      values.surah === undefined
        ? { surahs: [], expected: claimOf(basename(path)).expected }
        : claimOfOption(values.surah);

    const [report, listener] = [new ConsoleReporter(), new Listener()];
    report.begin(typed);
    const passages = await about(typed, async () => {
      const mp3 = await readAudio(path);
      const hearing = await listener.hear(mp3, claim.expected, (share) =>
        report.progress(share, 1),
      );
      return judgeLongFile(hearing, claim, mp3.durationMs);
    }).finally(() => listener.close());

    const ayahs = passages.flatMap((passage) => passage.ayahs);
    await writeFile(out, write(ayahs));
    const unsure = ayahs.filter(({ sure }) => !sure).map(({ line }) => line);
    report.say(
      `Heard as ${describeAyahs(
        ayahs.map(({ line }) => line),
        true,
      )}.`,
    );
    if (unsure.length > 0) report.say(`Unsure, so with no word times: ${describeAyahs(unsure)}.`);
    console.log(`Wrote ${out}`);
  },
};
