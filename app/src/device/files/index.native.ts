import { createDiskFiles } from './diskFiles';
import type { Files } from './Files';

export const cacheFiles: Files = createDiskFiles('cache');
export const downloadedFiles = createDiskFiles('downloads');
