// From a folder of recitation to a word highlight, and to captions, with the built command.
import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { hasSharedData, readReferenceText, sharedPath } from '../tools/testing/sharedData';
import { listenTo } from './support/ear';
import { openApp, playPause, soundingAtMs, untilSounding } from './support/listening';
import { launch, startServer } from './support/server';

test.skip(!hasSharedData, 'needs the real recordings');

const BALEELA = sharedPath('data/alignment/surahs/Baleela');

test('unnamed files become a reciter whose words are marked as they are heard', async ({
  page,
}) => {
  test.slow();
  const folder = test.info().outputPath('recordings');
  mkdirSync(folder);
  copyFileSync(`${BALEELA}/067.mp3`, `${folder}/a.mp3`);
  copyFileSync(`${BALEELA}/050.mp3`, `${folder}/b.mp3`);
  const server = await startServer();
  const { code, stdout } = await server.cli('import', folder, '--name', 'Baleela');
  expect([code, stdout]).toEqual([
    0,
    expect.stringMatching(/a.mp3: heard as Al-Mulk 67:1–30.*b.mp3: heard as Qaf 50:1–45/s),
  ]);

  await listenTo(page);
  await openApp(page, `${server.url}/read/67/2`);
  await playPause(page);
  await untilSounding(page);
  const marked = page.getByTestId('ayah-67-2').getByTestId('recited-word');
  const { ayahs } = await (await fetch(`${server.url}/media/audio/baleela/067.json`)).json();
  const { words, startByteMs } = ayahs[1];
  const text = readReferenceText('quran-uthmani')[5242].split(' ');
  for (const word of [3, 5]) {
    await page.waitForFunction(
      ([element, text]) =>
        document.querySelector(element)?.textContent.replaceAll('ـ', '') === text,
      ['[data-testid="recited-word"]', text[word - 1].replaceAll('ـ', '')],
    );
    await expect(marked).toBeVisible();
    const clockMs = await soundingAtMs(page);
    // The element's clock starts with the file, or with the ayah's first byte.
    const heardMs = clockMs < startByteMs ? clockMs + startByteMs : clockMs;
    expect(heardMs).toBeGreaterThan(words[word - 1][0] - 50);
  }
  await server.stop();
});

test('align writes JSON, WebVTT and SRT, and refuses what is not the surah', async () => {
  test.slow();
  const file = sharedPath('data/audio/per-surah/Yasser_Ad-Dussary/112.mp3');
  const out = (name) => test.info().outputPath(name);
  const align = (...args) => launch(['align', ...args], { DATA_DIR: out('data') }).ended;
  for (const name of ['out.json', 'out.vtt', 'out.srt']) {
    expect((await align(file, '--out', out(name))).code).toBe(0);
  }
  const { ayahs } = JSON.parse(readFileSync(out('out.json')));
  expect(
    ayahs.map(({ surah, ayah, words }) => `${surah}:${ayah} ${words.map(({ word }) => word)}`),
  ).toEqual(['112:1 1,2,3,4', '112:2 1,2', '112:3 1,2,3,4', '112:4 1,2,3,4,5']);
  const second = readReferenceText('quran-uthmani')[6222];
  const time = (ms) => new Date(ms).toISOString().slice(11, 23);
  const times = `${time(ayahs[1].startMs)} --> ${time(ayahs[1].endMs)}`;
  expect(readFileSync(out('out.vtt'), 'utf8')).toMatch(
    new RegExp(`^WEBVTT\n.*${times}\n${second}\n`, 's'),
  );
  expect(readFileSync(out('out.srt'), 'utf8')).toContain(
    `2\n${times.replaceAll('.', ',')}\n${second}\n`,
  );

  const wrong = await align(file, '--surah', '113', '--out', out('wrong.json'));
  expect([wrong.code, wrong.stderr]).toEqual([
    1,
    expect.stringContaining('sounds like Al-Ikhlas 112:1–4'),
  ]);
  const speech = await align(
    sharedPath('data/alignment/not-recitation/067.mp3'),
    '--out',
    out('speech.srt'),
  );
  expect([speech.code, speech.stderr]).toEqual([1, expect.stringContaining('sounds like speech')]);
});
