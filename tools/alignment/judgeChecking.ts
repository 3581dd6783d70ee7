// The rows of the accuracy table that ask whether a recording is known for what it is.
import { ayahNumber, refOfNumber } from '@core/reference';
import { getSurah, TOTAL_AYAHS } from '@core/surahs';
import type { Row } from '../../bench/support/row';
import { isAyah } from '../../server/alignment/describe';
import type { Hearing } from '../../server/alignment/Hearing';
import type { Listener } from '../../server/alignment/Listener';
import { passagesOf } from '../../server/alignment/passages';
import { AYAH_TEXTS } from '../../server/alignment/text/script';
import { judgeAyahFile } from '../../server/media/importer/judge';
import type { Mp3 } from '../../server/media/mp3/readMp3';
import { OperatorError } from '../../server/OperatorError';
import { HALL, inHall } from './hall';
import { ayahFilesOf, describeShare, excerptOf, shareOf, testSurahs } from './testVoices';

const EXCERPT_MS = 30_000;

const row = (work: string, hits: boolean[], least: number): Row => ({
  work,
  measured: describeShare(hits),
  target: `${least}%`,
  met: shareOf(hits) >= least / 100,
});

export async function refusalRows(listener: Listener): Promise<Row[]> {
  const files = [
    ...['Alafasy_128kbps', 'Saood_ash-Shuraym_128kbps'].flatMap(ayahFilesOf),
    ...testSurahs().flatMap(({ surah, mp3, cuts }) =>
      cuts.map(({ ayah, startMs, endMs }) => ({
        line: ayahNumber({ surah, ayah }),
        mp3: excerptOf(mp3, startMs, endMs),
      })),
    ),
  ];
  async function isRefusedAs(mp3: Mp3, line: number): Promise<boolean> {
    const hearing = await listener.hear(mp3, { first: line, last: line });
    try {
      return !judgeAyahFile(hearing, refOfNumber(line));
    } catch (error) {
      if (error instanceof OperatorError) return true;
      throw error;
    }
  }
  const misnamed = files.flatMap(({ line, mp3 }) =>
    [line - 1, line + 1]
      .filter((other) => other >= 1 && other <= TOTAL_AYAHS)
      .filter((other) => AYAH_TEXTS[other - 1] !== AYAH_TEXTS[line - 1])
      .map((other) => isRefusedAs(mp3, other)),
  );
  const caught = await Promise.all(misnamed);
  const falseAlarms = await Promise.all(files.map(({ line, mp3 }) => isRefusedAs(mp3, line)));
  return [
    row("A file that holds its neighbour's ayah is refused", caught, 98),
    {
      work: 'A right file is refused',
      measured: describeShare(falseAlarms),
      target: 'under 1 in 1,000',
      met: shareOf(falseAlarms) < 0.001,
    },
  ];
}

function isPlacedIn(surah: number, { readings }: Hearing): boolean {
  const heard = readings.filter(isAyah);
  return heard.length > 0 && heard.every(({ line }) => refOfNumber(line).surah === surah);
}

export async function placingRows(listener: Listener): Promise<Row[]> {
  const [plain, inHalls, wholes]: [boolean[], boolean[], boolean[]] = [[], [], []];
  const found: boolean[] = [];
  for (const { surah, mp3 } of testSurahs()) {
    const placeExcerpts = (recording: Mp3) =>
      Promise.all(
        Array.from({ length: Math.floor(recording.durationMs / EXCERPT_MS) }, async (_, at) => {
          const excerpt = excerptOf(recording, at * EXCERPT_MS, (at + 1) * EXCERPT_MS);
          return isPlacedIn(surah, await listener.hear(excerpt));
        }),
      );
    const hall = await inHall(mp3);
    plain.push(...(await placeExcerpts(mp3)));
    inHalls.push(...(await placeExcerpts(hall)));
    const passages = passagesOf(await listener.hear(hall));
    wholes.push(passages.length > 0 && passages.every((passage) => passage.surah === surah));
    const lines = new Set(passages.flatMap(({ ayahs }) => ayahs.map(({ line }) => line)));
    for (let ayah = 1; ayah <= getSurah(surah).ayahCount; ayah++) {
      found.push(lines.has(ayahNumber({ surah, ayah })));
    }
  }
  return [
    row('An unnamed excerpt of 30 s is placed in its surah', plain, 98),
    row(`A whole unnamed surah is placed, in a hall (${HALL})`, wholes, 95),
    { ...row('Its ayahs are found', found, 0), target: 'none set' },
    {
      ...row('An unnamed excerpt of 30 s is placed, in that hall', inHalls, 0),
      target: 'none set',
    },
  ];
}
