import type { AyahRef } from '@core/reference';
import { CodedError } from '@/failures/Failure';
import { requireText } from './requireText';
import type { StudyDevices } from './StudyDevices';

export interface Note extends AyahRef {
  id: string;
  body: string;
  createdAt: number;
  updatedAt: number;
}

const requireBody = (typed: string) => requireText('note', typed, 'body');

export const createNotes = ({ database, newId, now }: StudyDevices) => ({
  /** Last updated first. */
  list: (limit: number) =>
    database.all<Note>('SELECT * FROM notes ORDER BY updatedAt DESC, rowid DESC LIMIT ?', [limit]),

  async get(id: string): Promise<Note> {
    const [note] = await database.all<Note>('SELECT * FROM notes WHERE id = ?', [id]);
    if (!note) throw new CodedError('noteGone');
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
    if (!(await database.run(sql, [requireBody(typed), now(), id])))
      throw new CodedError('noteGone');
  },

  remove: (id: string) => database.run('DELETE FROM notes WHERE id = ?', [id]),
});
