import { createBrowserFiles } from './browserFiles';
import type { Files } from './Files';

export const cacheFiles: Files = createBrowserFiles('cache');
export const downloadedFiles = createBrowserFiles('downloads');
