import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { MPEGDecoder } from 'mpg123-decoder';
import { expect, test } from 'vitest';
import { hasSharedData, sharedPath } from '../../tools/testing/sharedData';
import { toneMp3 } from '../../tools/testing/tones';
import { excerptMp3 } from './excerpt';
import { readFrameHeader } from './frameHeader';
import { silentMp3 } from './silence';

async function decode(bytes) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = decoder.decode(bytes);
  decoder.free();
  expect(errors).toEqual([]);
  return { samples: channelData[0], perMs: sampleRate / 1000 };
}

const peak = (samples) => samples.reduce((most, one) => Math.max(most, Math.abs(one)), 0);

/** As import stores it: the frames, with no tag before them. */
function untagged(path) {
  const file = readFileSync(sharedPath(`data/audio/${path}`));
  const isFrame = (at, header = readFrameHeader(file, at)) =>
    header && readFrameHeader(file, at + header.bytes);
  return file.subarray(file.findIndex((_, at) => isFrame(at)));
}

const FILES = [
  ['a tone', () => toneMp3(440, 6000)],
  ...[
    'Alafasy_128kbps/001007.mp3',
    'Husary_128kbps/001007.mp3',
    'Yasser_Salama_Hadr_64kbps/002255.mp3',
  ].map((path) => [path, hasSharedData && (() => untagged(path))]),
];

for (const [name, read] of FILES) {
  test.skipIf(!read)(
    `an excerpt of ${name} is its own sound, with silence beyond each cut`,
    async () => {
      const file = await read();
      const whole = await decode(file);
      const times = [fc.integer({ min: 500, max: 3000 }), fc.integer({ min: 300, max: 2000 })];
      const property = fc.asyncProperty(...times, async (fromMs, lengthMs) => {
        const { bytes, originMs } = excerptMp3(file, fromMs, fromMs + lengthMs);
        const { samples, perMs } = await decode(bytes);
        const at = (ms) => Math.max(0, Math.round((ms - originMs) * perMs));
        const shift = Math.round(originMs * perMs);
        const inside = samples.subarray(at(fromMs + 40), at(fromMs + lengthMs - 40));
        const differences = inside.map(
          (one, index) => one - whole.samples[shift + at(fromMs + 40) + index],
        );
        expect(peak(differences)).toBeLessThan(0.002);
        expect(peak(samples.subarray(0, at(fromMs - 30)))).toBeLessThan(0.002);
        expect(peak(samples.subarray(at(fromMs + lengthMs + 45)))).toBeLessThan(0.002);
      });
      await fc.assert(property, { numRuns: 15 });
    },
  );
}

test('a silent file decodes to silence of its length', async () => {
  const { samples, perMs } = await decode(silentMp3(2400));
  expect([peak(samples), samples.length / perMs]).toEqual([0, 2400]);
});

test('what is not an MP3 has no excerpt', () =>
  expect(excerptMp3(new Uint8Array(4000), 0, 100)).toBeNull());
