import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase, openDatabaseFile } from './testing';

const CREATE = 'CREATE TABLE words (id INTEGER PRIMARY KEY, word TEXT)';
const ADD_COLUMN = 'ALTER TABLE words ADD COLUMN uses INTEGER DEFAULT 1';
const INSERT = 'INSERT INTO words (id, word)';

async function fileWithOneWord(migrations) {
  const folder = mkdtempSync(join(tmpdir(), 'database-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'words.db');
  await (await openDatabaseFile(path, migrations)).insertMany(INSERT, [[1, "it's"]]);
  return path;
}

test('an upgrade runs only the new migrations and keeps the rows', async () => {
  const database = await openDatabaseFile(await fileWithOneWord([CREATE]), [CREATE, ADD_COLUMN]);
  expect(await database.all('SELECT * FROM words')).toEqual([{ id: 1, word: "it's", uses: 1 }]);
});

test('a failed upgrade leaves the file as it was', async () => {
  const path = await fileWithOneWord([CREATE]);
  await expect(openDatabaseFile(path, [CREATE, ADD_COLUMN, 'NOT SQL'])).rejects.toThrow('syntax');
  const database = await openDatabaseFile(path, [CREATE]);
  expect(await database.all('SELECT * FROM words')).toEqual([{ id: 1, word: "it's" }]);
});

test('a file from a newer release is refused', async () => {
  const path = await fileWithOneWord([CREATE, ADD_COLUMN]);
  await expect(openDatabaseFile(path, [CREATE])).rejects.toThrow('dataFromLaterRelease');
});

test('a write made during a transaction is not rolled back with it', async () => {
  const database = await openDatabase('words', [CREATE]);
  const failing = database.transaction(async (queries) => {
    await queries.insertMany(INSERT, [[1, 'dropped']]);
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('changed my mind');
  });
  const outside = database.run(`${INSERT} VALUES (?, ?)`, [2, 'kept']);
  await expect(failing).rejects.toThrow('changed my mind');
  expect(await outside).toBe(1);
  expect(await database.all('SELECT word FROM words')).toEqual([{ word: 'kept' }]);
});

test('a long insert saves every row or none', async () => {
  const database = await openDatabase('words', [CREATE]);
  const rows = Array.from({ length: 20_001 }, (_, id) => [id, null]);
  const count = async () => (await database.all('SELECT count(*) AS rows FROM words'))[0].rows;
  await expect(database.insertMany(INSERT, [...rows, [0, 'again']])).rejects.toThrow('UNIQUE');
  expect(await count()).toBe(0);
  await database.insertMany(INSERT, rows);
  expect(await count()).toBe(20_001);
});
