import type { SurahIndex } from '@core/media';

/** Null for anything that is not an index. */
export function readSurahIndex(bytes: Uint8Array | null): SurahIndex | null {
  try {
    const index = JSON.parse(new TextDecoder().decode(bytes ?? undefined)) as SurahIndex;
    return Array.isArray(index.ayahs) ? index : null;
  } catch {
    // Not JSON, which the caller treats as no index.
    return null;
  }
}
