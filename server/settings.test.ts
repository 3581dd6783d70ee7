import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { hasSharedData, sharedPath } from '../tools/testing/sharedData';
import { readSettings } from './settings';

const byNpm = (script) => ({
  npm_package_name: 'quran-audio',
  npm_lifecycle_event: script,
  INIT_CWD: '/typed/here',
});

test('the defaults are loopback and the data folder of the clone', () => {
  expect(readSettings({ PORT: '', HOST: ' ' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    mediaLibrary: undefined,
  });
});

test('paths start where our own scripts were typed', () => {
  expect(readSettings({ ...byNpm('cli'), DATA_DIR: 'kept' }).dataDir).toBe('/typed/here/kept');
  const another = { ...byNpm('start'), npm_package_name: 'another', DATA_DIR: 'kept' };
  expect(readSettings(another).dataDir).toBe(resolve('kept'));
});

test('npm start falls back to the library beside the clone', () => {
  const beside = hasSharedData ? sharedPath('data/library.json') : undefined;
  expect(readSettings(byNpm('start')).mediaLibrary).toBe(beside);
  expect(readSettings({ ...byNpm('start'), MEDIA_LIBRARY: '/own.json' }).mediaLibrary).toBe(
    '/own.json',
  );
});

test('DATABASE_URL must be PostgreSQL, and a wrong one is not repeated', () => {
  for (const url of [
    'postgres://app:secret@db/quran',
    'postgresql://app@/quran?host=/run/postgresql',
  ]) {
    expect(readSettings({ DATABASE_URL: url }).databaseUrl).toBe(url);
  }
  for (const url of ['mysql://app:secret@db/quran', 'postgres://app:secret@db:port/quran']) {
    expect(() => readSettings({ DATABASE_URL: url })).toThrow(/^DATABASE_URL must(?!.*secret)/);
  }
});
