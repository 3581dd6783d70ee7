// The rows of the accuracy table that compare our times with published ones.
import { ayahNumber } from '@core/reference';
import { median, type Row } from '../../bench/support/row';
import type { Reading } from '../../server/alignment/Hearing';
import type { Listener } from '../../server/alignment/Listener';
import { passagesOf } from '../../server/alignment/passages';
import { parseAyahTimings } from '../../server/media/formats/ayahTimings';
import { readWordTimings, type WordTimings } from '../../server/media/formats/wordTimings';
import { expectSurah } from '../../server/media/importer/claims';
import { ayahFilesOf, describeShare, readShared, shareOf, surahOf, SURAHS_OF } from './testVoices';

/**
 * Ours less theirs, for every word that the reference times. A word that is read twice is compared
 * by its nearer reading, and one that we did not mark is infinitely far.
 */
function errorsIn(reading: Reading | undefined, timings: WordTimings | undefined, offsetMs = 0) {
  const words = reading?.sure ? reading.words : [];
  return (timings?.segments ?? []).flatMap(({ first, startMs }) => {
    if (startMs == null) return [];
    const own = words.filter(({ word }) => word === first);
    const errors = own.map((word) => word.startMs - startMs - offsetMs);
    return errors.sort((a, b) => Math.abs(a) - Math.abs(b))[0] ?? Infinity;
  });
}

const within100 = (errors: number[]) => errors.map((error) => Math.abs(error) <= 100);

export async function ayahFileRow(listener: Listener): Promise<Row[]> {
  const timings = readWordTimings(readShared('timings/words-quran-align/Alafasy_128kbps.json.gz'));
  const byFile = ayahFilesOf('Alafasy_128kbps').map(async ({ line, mp3 }) => {
    const { readings } = await listener.hear(mp3, { first: line, last: line });
    return errorsIn(
      readings.find((reading) => reading.line === line),
      timings.get(line),
    );
  });
  const errors = (await Promise.all(byFile)).flat();
  const sizes = errors.filter(Number.isFinite).map(Math.abs);
  const meanMs = sizes.reduce((sum, size) => sum + size) / sizes.length;
  const medianMs = median(errors.map(Math.abs));
  const unmarked = errors.length - sizes.length;
  const work = 'Word starts against quran-align, Alafasy';
  const hits = within100(errors);
  return [
    { work: `${work}: median`, measured: `${medianMs} ms`, target: '30 ms', met: medianMs <= 30 },
    {
      work: `${work}: within 100 ms`,
      measured: describeShare(hits),
      target: '93%',
      met: shareOf(hits) >= 0.93,
    },
    {
      work: `${work}: mean`,
      measured: `${meanMs.toFixed(0)} ms${unmarked ? `, without ${unmarked} unmarked words` : ''}`,
      target: '60 ms',
      met: meanMs <= 60,
    },
  ];
}

async function judgeSurah(
  listener: Listener,
  { surah, mp3, cuts, quranCom }: ReturnType<typeof surahOf>,
) {
  const passages = passagesOf(await listener.hear(mp3, expectSurah(surah)));
  const heard = passages.flatMap(({ ayahs }) => ayahs);
  const readingOf = (ayah: number) =>
    heard.find(({ line }) => line === ayahNumber({ surah, ayah }));
  return {
    inOrder:
      heard.length === cuts.length && cuts.every(({ ayah }, at) => readingOf(ayah) === heard[at]),
    // The first ayah's cut is only the start of the file.
    cutHits: cuts.slice(1).map(({ ayah, startMs }) => {
      const reading = readingOf(ayah);
      return (
        !!reading &&
        reading.pauseStartMs - 200 <= startMs &&
        startMs <= reading.words[0]!.startMs + 200
      );
    }),
    // These lists were made for other encodings, and drift against ours.
    wordErrors: parseAyahTimings(quranCom, surah).flatMap(({ ayah, words }) => {
      const offsetMs = median(errorsIn(readingOf(ayah), words).filter(Number.isFinite));
      return errorsIn(readingOf(ayah), words, offsetMs || 0);
    }),
  };
}

export async function surahRows(listener: Listener): Promise<Row[]> {
  const [wordRows, ayahRows]: [Row[], Row[]] = [[], []];
  for (const [voice, surahs] of Object.entries(SURAHS_OF)) {
    const judged = await Promise.all(
      surahs.map((one) => judgeSurah(listener, surahOf(voice, one))),
    );
    const wordHits = within100(judged.flatMap(({ wordErrors }) => wordErrors));
    const cutHits = judged.flatMap((one) => one.cutHits);
    const inOrder = judged.every((one) => one.inOrder);
    wordRows.push({
      work: `Word starts within 100 ms of Quran.com's, ${voice}`,
      measured: describeShare(wordHits),
      target: '88%',
      met: shareOf(wordHits) >= 0.88,
    });
    ayahRows.push({
      work: `Ayah starts within 200 ms of the publisher's cuts, ${voice}`,
      measured: `${describeShare(cutHits)}; ${inOrder ? 'every' : 'not every'} ayah present and in order`,
      target: '95%; every ayah',
      met: shareOf(cutHits) >= 0.95 && inOrder,
    });
  }
  return [...wordRows, ...ayahRows];
}
