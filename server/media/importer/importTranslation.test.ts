import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { writeToneLibrary } from '../../../tools/testing/tones';
import { mediaServer } from '../testing/mediaServer';
import { asNumbered, sampleAyahs } from '../testing/translation';

const sahih = { id: 'en.sahih', language: 'en', name: 'Saheeh International' };

async function importText(server, content, entry = sahih) {
  writeFileSync(join(server.folder, 'text.txt'), content);
  return server.importing({ translations: [{ ...entry, text: 'text.txt' }] });
}

async function served(server) {
  const edition = await server.edition('en.sahih');
  const text = await server.json(edition.textUrl);
  expect(Buffer.byteLength(JSON.stringify(text))).toBe(edition.textBytes);
  expect(text.version).toBe(edition.version);
  return [text.version, text.ayahs[0]];
}

test('ten editions are served with no import', async () => {
  const server = await mediaServer();
  const starters = (await server.catalog()).editions.filter(({ available }) => available);
  expect(new Set(starters.map(({ language }) => language)).size).toBe(10);
  for (const { id, textUrl } of starters) {
    const { ayahs, ...rest } = await server.json(textUrl);
    expect([rest, ayahs.length]).toEqual([{ formatVersion: 1, id, version: 1 }, 6236]);
  }
});

test('the version grows only when the text changes, and a bad file changes nothing', async () => {
  const server = await mediaServer();
  await importText(server, asNumbered(sampleAyahs('One')));
  expect(await served(server)).toEqual([2, 'One 1:1']);
  await importText(server, sampleAyahs('One').join('\r\n'));
  expect(await served(server)).toEqual([2, 'One 1:1']);
  const { refused } = await importText(server, 'too\nshort');
  expect(refused).toEqual(['text.txt: it has 2 ayahs, not 6236']);
  expect(await served(server)).toEqual([2, 'One 1:1']);
  await importText(server, asNumbered(sampleAyahs('Two')));
  expect(await served(server)).toEqual([3, 'Two 1:1']);
  expect((await server.edition('en.sahih')).terms).toContain('non-commercial');
});

test('an unlisted language gets its names and direction', async () => {
  const server = await mediaServer();
  await importText(server, asNumbered(sampleAyahs()), { id: 'own', language: 'HE', name: 'Own' });
  expect(await server.edition('own')).toMatchObject({
    language: 'he',
    languageEnglish: 'Hebrew',
    languageNative: 'עברית',
    direction: 'rtl',
  });
  const { refused } = await importText(server, '', { ...sahih, language: 'English' });
  expect(refused).toEqual([expect.stringContaining('"English" is not a BCP 47 tag')]);
});

test('audio joins a starter edition, and outlives a change of text', async () => {
  const server = await mediaServer();
  await writeToneLibrary(server.folder, { sets: [], translationAudio: { ayahs: '1' } });
  await server.importing({
    translations: [{ ...sahih, audio: 'en.sahih', audioCredit: 'Tones.' }],
  });
  const { audio, version, hasAudio, credit } = await server.edition('en.sahih');
  expect([version, hasAudio, audio.coverage]).toEqual([1, true, [[1, 7]]]);
  expect(credit).toMatch(/Tones\.$/);
  await server.expectWhole(audio);
  await importText(server, asNumbered(sampleAyahs()));
  expect(await server.edition('en.sahih')).toMatchObject({ version: 2, hasAudio: true, audio });
});
