import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';
import { askToKeepStorage } from '../askToKeepStorage';
import { downloadedFiles } from '../files/index.web';
import { fetchBlob } from './fetchBlob';
import { DamagedFileError, NotEnoughStorageError, type Transfer } from './Transfer';

export const transfer: Transfer = {
  async download(order, { signal, onProgress }) {
    askToKeepStorage();
    const hash = md5.create();
    let received = 0;
    const content = await fetchBlob(order.url, signal, (chunk) => {
      received += chunk.length;
      if (received > order.bytes) throw new DamagedFileError();
      hash.update(chunk);
      onProgress(received);
    });
    if (content.size !== order.bytes || bytesToHex(hash.digest()) !== order.md5) {
      throw new DamagedFileError();
    }
    await downloadedFiles.writeBlob(order.path, content).catch((error: Error | null) => {
      throw error?.name === 'QuotaExceededError' ? new NotEnoughStorageError() : error;
    });
  },

  // An aborted fetch leaves nothing behind.
  discardPartial() {},

  async freeBytes() {
    // Plain HTTP gives no estimate; a write past the quota still fails cleanly.
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },
};
