import type { AyahRef } from '@core/reference';
import { tidyLines } from '@core/typedText';
import { Refusal, requireText } from './refusal';
import type { StudyDevices } from './StudyDevices';

export interface Note extends AyahRef {
  id: string;
  body: string;
  createdAt: number;
  updatedAt: number;
}

export const MAX_NOTE_LENGTH = 5000;

const NOTE_GONE = 'This note has been deleted.';

const requireBody = (typed: string) => requireText(tidyLines(typed), 'note', MAX_NOTE_LENGTH);

export const createNotes = ({ database, newId, now }: StudyDevices) => ({
  /** Last updated first. */
  list: (limit: number) =>
    database.all<Note>('SELECT * FROM notes ORDER BY updatedAt DESC, rowid DESC LIMIT ?', [limit]),

  async get(id: string): Promise<Note> {
    const [note] = await database.all<Note>('SELECT * FROM notes WHERE id = ?', [id]);
    if (!note) throw new Refusal(NOTE_GONE);
    return note;
  },

  /** The id of each ayah's last updated note, by ayah. */
  async latestIn(surah: number): Promise<Record<number, string>> {
    const sql = 'SELECT ayah, id FROM notes WHERE surah = ? ORDER BY updatedAt';
    const rows = await database.all<Pick<Note, 'ayah' | 'id'>>(sql, [surah]);
    return Object.fromEntries(rows.map(({ ayah, id }) => [ayah, id]));
  },

  async add({ surah, ayah }: AyahRef, typed: string): Promise<void> {
    const time = now();
    await database.run(
      'INSERT INTO notes (id, surah, ayah, body, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?, ?)',
      [newId(), surah, ayah, requireBody(typed), time, time],
    );
  },

  async edit(id: string, typed: string): Promise<void> {
    const sql = 'UPDATE notes SET body = ?, updatedAt = ? WHERE id = ?';
    if (!(await database.run(sql, [requireBody(typed), now(), id]))) throw new Refusal(NOTE_GONE);
  },

  remove: (id: string) => database.run('DELETE FROM notes WHERE id = ?', [id]),
});
