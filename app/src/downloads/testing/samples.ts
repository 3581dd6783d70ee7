// Made-up catalogue entries and translation text.
import type { Edition, EditionText, Reciter } from '@core/media';
import { formatRef, refOfNumber } from '@core/reference';
import { TOTAL_AYAHS } from '@core/surahs';

export const sampleReciter = (fields = {}): Reciter => ({
  id: 'tones',
  name: 'Tones',
  style: 'murattal',
  available: true,
  layout: 'per-ayah',
  baseUrl: '/media/tones',
  bitrateKbps: 64,
  totalBytes: 2_240,
  coverage: [[1, TOTAL_AYAHS]],
  basmalaIncluded: false,
  revision: 'r1',
  ...fields,
});

export const sampleEdition = (fields = {}): Edition => ({
  id: 'ur.sample',
  name: 'Sample',
  available: true,
  language: 'ur',
  languageEnglish: 'Urdu',
  languageNative: 'اردو',
  direction: 'rtl',
  version: 1,
  textUrl: '/media/text.json',
  textBytes: 1_000,
  hasAudio: false,
  ...fields,
});

export const sampleEditionText = ({ id, version }): EditionText => ({
  formatVersion: 1,
  id,
  version,
  ayahs: Array.from(
    { length: TOTAL_AYAHS },
    (_, at) => `${id} v${version} ${formatRef(refOfNumber(at + 1))}`,
  ),
});
