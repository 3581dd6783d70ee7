import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasSharedData, sharedPath } from '../../../tools/testing/sharedData';
import { toneMp3 } from '../../../tools/testing/tones';
import { blocksOf } from '../../alignment/blocks';
import { OperatorError } from '../../OperatorError';
import { decodeFrames } from './decode';
import { readMp3 } from './readMp3';
import { findSpeechStart } from './speechStart';

const FRAME_BYTES = 96;
const tone = await toneMp3(440, 2400);
const joined = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
/** Its 16 KB of "cover art" look like audio. */
const id3v2 = joined('ID3', [3, 0, 0, 0, 1, 0, 0], Buffer.alloc(2 ** 14, tone));
const id3v1 = joined('TAG', Buffer.alloc(125, 32));
const speechStart = async (file) =>
  (await findSpeechStart(readMp3(file), 0, readMp3(file).durationMs)) ?? 0;

function summaryFrame(kind, frames) {
  const frame = Buffer.alloc(FRAME_BYTES);
  tone.copy(frame, 0, 0, 4);
  frame.write(kind, 21);
  frame.writeUInt32BE(1, 25);
  frame.writeUInt32BE(frames, 29);
  return frame;
}

test.each(
  Object.entries({
    bare: tone,
    tagged: joined(id3v2, tone, id3v1),
    padded: joined(id3v2, Buffer.alloc(9000), tone, '\n'),
    'joined with its tags': joined(tone.subarray(0, 960), id3v1, id3v2, tone.subarray(960)),
    'tagged after an editor cut it': joined(tone, tone.subarray(0, 50), id3v1),
    'with a summary that undercounts': joined(summaryFrame('Info', 10), tone),
    'with a seek table that it does not need': joined(summaryFrame('Xing', 100), tone),
  }),
)('only the audio frames are kept: %s', (_, file) => {
  const { bytes, durationMs } = readMp3(file);
  expect(bytes.equals(tone)).toBe(true);
  expect(durationMs).toBe(2400);
});

test('a true summary frame is kept, and is not audio', () => {
  const mp3 = readMp3(joined(summaryFrame('Info', 100), tone));
  expect([mp3.durationMs, mp3.offsets[0]]).toEqual([2400, FRAME_BYTES]);
});

test.each([
  ['nothing', Buffer.alloc(0), 'not MP3'],
  ['a web page', Buffer.from('<html>Not found</html>'), 'not MP3'],
  ['only a tag', id3v2, 'not MP3'],
  ['fewer frames than declared', joined(summaryFrame('Info', 200), tone), 'cut short'],
  ['a download that ends in zeros', joined(tone, Buffer.alloc(50_000)), 'damaged'],
])('%s is refused', (_, file, cause) => expect(() => readMp3(file)).toThrow(cause));

test('a cut inside any frame is refused', () => {
  const cut = fc.nat(tone.length).filter((at) => at % FRAME_BYTES !== 0);
  fc.assert(
    fc.property(
      cut,
      (at) => void expect(() => readMp3(tone.subarray(0, at))).toThrow(OperatorError),
    ),
    { numRuns: 500 },
  );
});

test('a corrupted file is measured or refused, never crashed on', async () => {
  const changes = fc.array(fc.tuple(fc.nat(600), fc.nat(255)), { minLength: 20, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(changes, async (list) => {
      const file = joined(summaryFrame('Info', 100), tone);
      for (const [at, byte] of list) file[at] = byte;
      const outcome = await (async () => speechStart(file))().catch((error) => error);
      expect(outcome instanceof OperatorError || outcome >= 0).toBe(true);
    }),
  );
});

test('speech starts after the silence, whatever was decoded before', async () => {
  expect(await speechStart(tone)).toBeLessThan(40);
  const late = await speechStart(await toneMp3(440, 7000, { silenceMs: 6000 }));
  expect(Math.abs(late - 6000)).toBeLessThan(40);
});

describe.skipIf(!hasSharedData)('real recordings', () => {
  test("agree with ffmpeg's measurements", async () => {
    const measurements = JSON.parse(readFileSync(sharedPath('data/audio/measurements.json')));
    let close = 0;
    for (const { file, durationMs, vbr, leadingSilenceMs } of measurements) {
      const mp3 = readMp3(readFileSync(sharedPath(`data/audio/${file}`)));
      expect(Math.abs(mp3.durationMs - durationMs), file).toBeLessThanOrEqual(1);
      expect(mp3.variableBitrate, file).toBe(vbr);
      if (Math.abs((await findSpeechStart(mp3, 0, mp3.durationMs)) - leadingSilenceMs) <= 50)
        close++;
    }
    // In the rest, a breath lies right at the threshold.
    expect(close / measurements.length).toBeGreaterThan(0.97);
  });
});

test
  .skipIf(!hasSharedData || spawnSync('ffmpeg').error)
  .each([
    'audio/per-surah/Yasser_Ad-Dussary/104.mp3',
    'audio/Alafasy_128kbps/002255.mp3',
    'alignment/miscut/078040.mp3',
  ])("the aligner's blocks of %s keep ffmpeg's time, to the sample", async (path) => {
  const mp3 = readMp3(readFileSync(sharedPath(`data/${path}`)));
  const args = [
    '-v',
    'error',
    '-f',
    'mp3',
    '-i',
    '-',
    '-af',
    'pan=mono|c0<c0+c1',
    '-f',
    'f32le',
    '-',
  ];
  const { stdout } = spawnSync('ffmpeg', args, { input: mp3.bytes, maxBuffer: Infinity });
  const whole = new Float32Array(new Uint8Array(stdout).buffer);
  let startSample = 0;
  for (const { bytes, origin, frames } of blocksOf(mp3).map((block) => block())) {
    const second = (samples, at) => samples.subarray(at + mp3.sampleRate, at + 2 * mp3.sampleRate);
    const [ours, theirs] = [second(await decodeFrames(bytes), origin), second(whole, startSample)];
    expect(Math.max(...ours.map((value, at) => Math.abs(value - theirs[at])))).toBeLessThan(0.001);
    startSample += (frames * mp3.sampleRate) / 50;
  }
});
