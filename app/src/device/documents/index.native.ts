import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDiskFiles } from '../files/diskFiles';
import type { Documents } from './Documents';
import { requireSize } from './requireSize';

const FOLDER = 'latest';
const outgoing = createDiskFiles('outgoing');

export const documents: Documents = {
  async handOver(name, text) {
    // The receiving app may read the file after the sheet has closed, so it stays until the next.
    await outgoing.remove(FOLDER);
    await outgoing.write(`${FOLDER}/${name}`, new TextEncoder().encode(text));
    const { url } = (await outgoing.open(`${FOLDER}/${name}`))!;
    await shareAsync(url, { mimeType: 'application/json' });
  },

  async pick(maxBytes) {
    // Of any type: Android's providers often do not know JSON, and would grey the file out.
    const { assets } = await getDocumentAsync();
    if (!assets?.[0]) return null;
    // The picker's copy in the cache. The size that it reports may be missing on Android.
    const copy = new File(assets[0].uri);
    try {
      requireSize(copy.size, maxBytes);
      // `text()` throws on iOS if the file is not UTF-8, and keeps a byte order mark on Android.
      return new TextDecoder().decode(await copy.bytes());
    } finally {
      copy.delete();
    }
  },
};
