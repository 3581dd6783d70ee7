import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import { writeToneLibrary } from '../../tools/testing/tones';
import { startArchive } from '../media/testing/archive';
import { mediaServer } from '../media/testing/mediaServer';
import { asNumbered, asQuranEnc, sampleAyahs } from '../media/testing/translation';
import { firstImport } from './firstImport';
import { shippedCatalogue } from './import';

async function startAnswering(answer, isTTY = true, withTranslations = false) {
  const server = await mediaServer();
  await writeToneLibrary(server.folder);
  const archive = await startArchive(server.folder);
  const catalogue = shippedCatalogue();
  const audio = `${archive.url}/tones/{SSS}{AAA}.mp3`;
  const recordings = [{ ...catalogue.recordings[0], audio, words: undefined, verify: false }];
  writeFileSync(join(server.folder, 'tanzil.net'), asNumbered(sampleAyahs('Whole')));
  writeFileSync(join(server.folder, 'quranenc.com'), asQuranEnc(sampleAyahs('Whole')));
  const translations = (withTranslations ? catalogue.translations : []).map((entry) => ({
    ...entry,
    text: `${archive.url}/${new URL(entry.text).host}`,
    ...(entry.audio && { audio: `${archive.url}/spoken/{N}.mp3` }),
  }));
  const [input, output] = [0, 1].map(() => Object.assign(new PassThrough(), { isTTY }));
  input.end(answer);
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  const settings = { dataDir: server.dataDir, command: 'quran-audio' };
  await firstImport(settings, { input, output }, { ...catalogue, recordings, translations });
  return { server, archive, asked: String(output.read()), printed: log.mock.calls.join() };
}

test('a yes imports the starter set, whose source, size and terms were named', async () => {
  const { server, asked } = await startAnswering(' Yes\n');
  expect(asked).toMatch(/about [\d.]+ MB of audio from 127\.0\.0\.1.*Terms: No licence/s);
  expect((await server.reciter('alafasy')).available).toBe(true);
});

test('a yes replaces the nine cut translations with newer versions, and fetches no audio of theirs', async () => {
  const { server, archive, asked } = await startAnswering('y\n', true, true);
  expect(asked).toMatch(/9 translations.*127\.0\.0\.1.*non-commercial/s);
  const served = (await server.catalog()).editions.filter(({ available }) => available);
  const replaced = served.filter(({ id }) => id !== 'en.sahih');
  expect([served.length, replaced.length]).toEqual([10, 9]);
  for (const { version, textUrl } of replaced) {
    expect([version, (await server.json(textUrl)).ayahs]).toEqual([2, sampleAyahs('Whole')]);
  }
  expect(JSON.stringify(archive.requests)).not.toContain('spoken');
}, 30_000);

test.each([
  ['no', 'n\n', true],
  ['Enter', '\n', true],
  ['the end of input', '', true],
  ['a yes from a pipe', 'y\n', false],
])('%s contacts nobody, and is told how to add recordings', async (_, answer, isTTY) => {
  const { archive, printed } = await startAnswering(answer, isTTY);
  expect(archive.requests).toEqual([]);
  expect(printed).toContain('quran-audio import');
});
