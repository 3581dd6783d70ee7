import 'fake-indexeddb/auto';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { downloadedFiles } from '../files/index.web';
import { ANSWERS, transferContract } from './testing/transferContract';

vi.stubGlobal('navigator', {});
const { transfer } = await import('./index.web');

const rig = transferContract({ test, expect, beforeEach, afterAll }, transfer, downloadedFiles);

afterEach(() => void vi.useRealTimers().restoreAllMocks());

test('a server that goes quiet fails the attempt after a minute', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  rig.answer = ANSWERS.stalled;
  const download = rig.download(undefined, () => void vi.advanceTimersByTime(60_000));
  await expect(download).rejects.toThrow('offline');
});

test('a write past the quota is "Not enough storage"', async () => {
  rig.answer = ANSWERS.whole;
  const full = new DOMException('', 'QuotaExceededError');
  vi.spyOn(downloadedFiles, 'writeBlob').mockRejectedValue(full);
  await expect(rig.download()).rejects.toThrow('notEnoughStorage');
});
