import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from './Documents';
import { requireSize } from './requireSize';

/** A browser may ask where to save before it reads the address. */
const KEEP_ADDRESS_MS = 60_000;

export const documents: Documents = {
  async handOver(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
  },

  async pick(maxBytes) {
    // By default the picker reads the whole file, however large.
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.[0]?.file) return null;
    const { file, uri } = assets[0];
    URL.revokeObjectURL(uri);
    requireSize(file.size, maxBytes);
    return file.text();
  },
};
