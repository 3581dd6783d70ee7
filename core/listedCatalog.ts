// The reciters and editions that the product knows of, before any server has said what it holds.
import catalogue from './catalogue.json' with { type: 'json' };
import type { Catalog, Edition } from './media';

export const audioBaseUrl = (setId: string) => `/media/audio/${setId}`;

export const editionTextUrl = (editionId: string) => `/media/text/${editionId}.json`;

export function listedCatalog(): Catalog {
  return {
    reciters: catalogue.recordings.map((entry) => ({
      id: entry.id,
      name: entry.name,
      style: entry.style,
      credit: entry.credit,
      terms: entry.terms,
      available: false,
      layout: 'per-ayah',
      baseUrl: audioBaseUrl(entry.id),
      bitrateKbps: entry.bitrateKbps,
      totalBytes: entry.totalBytes,
      coverage: [],
      basmalaIncluded: false,
      revision: '',
    })),
    editions: catalogue.translations.map((entry) => ({
      id: entry.id,
      name: entry.name,
      credit: entry.credit,
      terms: entry.terms,
      available: false,
      language: entry.language,
      languageEnglish: entry.languageEnglish,
      languageNative: entry.languageNative,
      direction: entry.direction as Edition['direction'],
      version: 1,
      textUrl: editionTextUrl(entry.id),
      textBytes: 0,
      hasAudio: false,
    })),
  };
}
