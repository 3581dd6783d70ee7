// iOS suspends an app that plays nothing, so the pause to recite back is a track of its own.

const SAMPLES_PER_MS = 8;
const HEADER_BYTES = 44;
/** Unsigned 8-bit samples rest in the middle of their range. */
const SILENT_SAMPLE = 128;

/** A mono, 8-bit, 8 kHz WAV file. */
export function silentWav(durationMs: number): Uint8Array {
  const samples = durationMs * SAMPLES_PER_MS;
  const bytes = new Uint8Array(HEADER_BYTES + samples).fill(SILENT_SAMPLE, HEADER_BYTES);
  bytes.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'));
  const header = new DataView(bytes.buffer);
  header.setUint32(4, bytes.length - 8, true);
  header.setUint32(16, 16, true); // length of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // channels
  header.setUint32(24, SAMPLES_PER_MS * 1000, true);
  header.setUint32(28, SAMPLES_PER_MS * 1000, true); // bytes per second
  header.setUint16(32, 1, true); // bytes per sample
  header.setUint16(34, 8, true); // bits per sample
  header.setUint32(40, samples, true);
  return bytes;
}
