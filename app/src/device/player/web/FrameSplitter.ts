// Turns a file's bytes, however they arrive, into whole MP3 frames that can follow another file's.
import { borrowedBytes, frameMs, readFrameHeader } from '@core/mp3/frameHeader';
import { muteFrame } from '@core/mp3/silence';
import { DECODER_DELAY_SAMPLES, readSummary } from '@core/mp3/summary';

const HEADER_BYTES = 4;

export class FrameSplitter {
  /** The length of the frames given out so far. */
  framesMs = 0;
  /** What the encoder put before the audio. */
  skippedMs = 0;
  /** A Media Source drops the decoder's delay itself. The times of a file that states none count it. */
  droppedMs = 0;
  /** The audio's own length, when the file states it. */
  lengthMs = Infinity;
  /** The length of the frames that were left out as shared. */
  sharedMs = 0;
  private lentBytes = 0;
  private rest = new Uint8Array();

  /** `sharedBytes` at the start of this file also end the one before it. */
  constructor(private sharedBytes = 0) {}

  /** Throws on anything but frames, and has then taken none of the chunk. */
  take(chunk: Uint8Array): Uint8Array {
    const bytes = new Uint8Array(this.rest.length + chunk.length);
    bytes.set(this.rest);
    bytes.set(chunk, this.rest.length);
    let { framesMs, lentBytes, sharedBytes, sharedMs } = this;
    let [start, at] = [0, 0];

    while (at + HEADER_BYTES <= bytes.length) {
      const header = readFrameHeader(bytes, at);
      if (!header) throw new Error('Not MP3 audio');
      if (at + header.bytes > bytes.length) break;
      const summary = framesMs === 0 && at === 0 && readSummary(bytes, header);
      const toMs = (samples: number) => (samples * 1000) / header.sampleRate;
      if (this.skippedMs === 0) this.droppedMs = toMs(DECODER_DELAY_SAMPLES);
      if (summary) {
        const { frames = Infinity, skippedSamples, paddingSamples } = summary;
        this.skippedMs = toMs(Math.max(0, skippedSamples - DECODER_DELAY_SAMPLES));
        if (skippedSamples > 0) this.droppedMs = 0;
        if (paddingSamples > 0)
          this.lengthMs = toMs(frames * header.samples - skippedSamples - paddingSamples);
        start = header.bytes;
      } else if (sharedBytes > 0) {
        sharedBytes -= header.bytes;
        sharedMs += frameMs(header);
        lentBytes = Infinity;
        start = at + header.bytes;
      } else {
        // Cut from a longer file, it would borrow from the track before, and decode as a crack.
        if (borrowedBytes(bytes, at) > lentBytes) muteFrame(bytes, at, lentBytes);
        lentBytes += header.bytes - header.mainDataAt;
        framesMs += frameMs(header);
      }
      at += header.bytes;
    }

    Object.assign(this, { framesMs, lentBytes, sharedBytes, sharedMs, rest: bytes.slice(at) });
    return bytes.subarray(start, at);
  }
}
