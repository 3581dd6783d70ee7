// `import --replace` and `remove`: apps must never pair cached old audio with new timings.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { mediaFileUrl } from '@core/media';
import { toneMp3 } from '../../../tools/testing/tones';
import { asNumbered, sampleAyahs } from '../testing/translation';
import { withTones } from '../testing/withTones';

const addresses = async (t, name) =>
  (await t.index(name)).files.map((file) => mediaFileUrl('', file));

describe.each([
  ['per-ayah', '/112001.mp3'],
  ['per-surah', '/112.mp3'],
])('a %s set', (layout, address) => {
  const set = { layout, ayahs: '112-113' };

  test('keeps its audio and timings until told to replace them, and then has a new address', async () => {
    const t = await withTones(set);
    await t.run();
    const [before, index] = [await t.reciter('a'), await t.index('112')];
    expect((await addresses(t, '112'))[0]).toBe(address);

    await t.write({ ayahs: '112', durationMs: 2400 });
    expect((await t.run()).refused[0]).toMatch(/it differs from the published audio.*--replace/);
    expect([await t.reciter('a'), await t.index('112')]).toEqual([before, index]);

    expect((await t.run({}, { replace: true })).refused).toEqual([]);
    const after = await t.reciter('a');
    expect(after.revision).not.toBe(before.revision);
    expect((await t.index('112')).ayahs[0].endMs).toBe(2400);
    expect((await addresses(t, '112'))[0]).toMatch(/\.mp3\?v=\w{32}$/);
    expect((await addresses(t, '113'))[0]).not.toContain('?');
    await t.expectWhole(after);
    await t.run();
    expect(await t.reciter('a')).toEqual(after);
  });

  test('loses only the surahs that are removed', async () => {
    const t = await withTones(set);
    await t.run();
    await t.removing('a', [113, 114]);
    const left = await t.reciter('a');
    expect(left.coverage).toEqual([[6222, 6225]]);
    const names = [...(await t.expectWhole(left)), 'manifest.json'];
    expect(fs.readdirSync(join(t.dataDir, 'media/audio/a')).sort()).toEqual(names.sort());
    await expect(t.removing('a', [113])).rejects.toThrow('holds none of those surahs');
    await t.removing('a', [112]);
    expect(await t.reciter('a')).toBeUndefined();
  });

  test('that was removed comes back at new addresses, if its audio is other', async () => {
    const t = await withTones(set);
    await t.run();
    await t.removing('a');
    expect([await t.reciter('a'), fs.readdirSync(join(t.dataDir, 'media/audio'))]).toEqual([
      undefined,
      [],
    ]);
    await t.write({ ayahs: '112', durationMs: 2400 });
    expect((await t.run()).refused).toEqual([]);
    expect((await addresses(t, '112'))[0]).toContain('?v=');
    expect((await addresses(t, '113'))[0]).not.toContain('?');
  });
});

test.skipIf(spawnSync('ffmpeg').error)(
  'another variable-bitrate file never lends its timings to the old audio',
  async () => {
    const t = await withTones({ layout: 'per-surah', ayahs: '112' });
    async function offer(durationMs) {
      await t.write({ durationMs });
      const halves = [32, 64].map((bitrateKbps) => toneMp3(440, 2 * durationMs, { bitrateKbps }));
      fs.writeFileSync(join(t.folder, 'a/112.mp3'), Buffer.concat(await Promise.all(halves)));
    }
    await offer(2400);
    await t.run();
    const index = await t.index('112');
    await offer(1200);
    expect((await t.run()).refused).toEqual([expect.stringContaining('it differs')]);
    expect(await t.index('112')).toEqual(index);
    await t.run({}, { replace: true });
    expect((await t.index('112')).ayahs.at(-1)).toMatchObject({ startMs: 3600, endMs: 4800 });
  },
);

test("an edition's text and audio are removed, and its next text has a later version", async () => {
  const t = await withTones({ ayahs: '112' });
  const translations = [{ id: 'xx.own', language: 'en', name: 'Own', text: 'own.txt', audio: 'a' }];
  const importText = (word) => {
    fs.writeFileSync(join(t.folder, 'own.txt'), asNumbered(sampleAyahs(word)));
    return t.importing({ translations });
  };
  await importText('One');
  await t.removing('translation-xx.own');
  expect(await t.edition('xx.own')).toMatchObject({ version: 2, hasAudio: false });
  await t.removing('xx.own');
  expect(await t.edition('xx.own')).toBeUndefined();
  await importText('Two');
  expect(await t.edition('xx.own')).toMatchObject({ version: 3, hasAudio: true });
  await expect(t.removing('en.sahih')).rejects.toThrow('ships with the server');
  await expect(t.removing('../..')).rejects.toThrow('Its ids: xx.own, translation-xx.own');
});

test('a silent file of translation audio is refused', async () => {
  const t = await withTones({ ayahs: '112' });
  fs.writeFileSync(join(t.folder, 'a/112002.mp3'), await toneMp3(440, 1200, { silenceMs: 9000 }));
  const translations = [{ id: 'en.sahih', language: 'en', name: 'Saheeh', audio: 'a' }];
  expect((await t.importing({ translations })).refused).toEqual(['112002.mp3: it is silent']);
});
