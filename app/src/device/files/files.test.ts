import 'fake-indexeddb/auto';
import { beforeEach, describe, expect, test } from 'vitest';
import { cacheFiles, downloadedFiles } from './index.web';
import { filesContract } from './testing/filesContract';
import { createMemoryFiles } from './testing/memoryFiles';

const runner = { test, expect, beforeEach };

describe('in the browser', () => filesContract(runner, downloadedFiles, cacheFiles));
describe('in memory', () => filesContract(runner, createMemoryFiles(), createMemoryFiles()));
