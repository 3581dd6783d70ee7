import type { AyahRef } from '@core/reference';
import type { Queries } from '@/device/database/Database';
import { requireText } from './requireText';
import type { StudyDevices } from './StudyDevices';

export interface Note extends AyahRef {
  id: string;
  body: string;
  createdAt: number;
  updatedAt: number;
}

const requireBody = (typed: string) => requireText('note', typed, 'body');

export const insertNotes = (queries: Queries, notes: Note[]) =>
  queries.insertMany(
    'INSERT INTO notes (id, surah, ayah, body, createdAt, updatedAt)',
    notes.map((one) => [one.id, one.surah, one.ayah, one.body, one.createdAt, one.updatedAt]),
  );

export const rewriteNote = (queries: Queries, id: string, body: string, updatedAt: number) =>
  queries.run('UPDATE notes SET body = ?, updatedAt = ? WHERE id = ?', [body, updatedAt, id]);

export const createNotes = ({ database, newId, now }: StudyDevices) => ({
  /** Last updated first. */
  list: (limit: number) =>
    database.all<Note>('SELECT * FROM notes ORDER BY updatedAt DESC, rowid DESC LIMIT ?', [limit]),

  /** Last updated first. */
  ofAyah: ({ surah, ayah }: AyahRef) =>
    database.all<Note>('SELECT * FROM notes WHERE surah = ? AND ayah = ? ORDER BY updatedAt DESC', [
      surah,
      ayah,
    ]),

  /** The id of each ayah's last updated note, by ayah. */
  async latestIn(surah: number): Promise<Record<number, string>> {
    const sql = 'SELECT ayah, id FROM notes WHERE surah = ? ORDER BY updatedAt';
    const rows = await database.all<Pick<Note, 'ayah' | 'id'>>(sql, [surah]);
    return Object.fromEntries(rows.map(({ ayah, id }) => [ayah, id]));
  },

  /**
   * `editing` is the note as it was when the typing began. If it has changed or gone since, the text
   * becomes a note of its own, and the answer is 'beside'.
   */
  save: ({ surah, ayah }: AyahRef, typed: string, editing?: Pick<Note, 'id' | 'body'>) =>
    database.transaction(async (queries): Promise<'saved' | 'beside'> => {
      const body = requireBody(typed);
      const time = now();
      if (editing) {
        const [held] = await queries.all<Note>('SELECT * FROM notes WHERE id = ?', [editing.id]);
        if (held && (body === editing.body || body === held.body)) return 'saved';
        if (held?.body === editing.body) {
          // Later than before, whatever the clock says: an import tells edits apart by it.
          await rewriteNote(queries, held.id, body, Math.max(time, held.updatedAt + 1));
          return 'saved';
        }
      }
      const note = { id: newId(), surah, ayah, body, createdAt: time, updatedAt: time };
      await insertNotes(queries, [note]);
      return editing ? 'beside' : 'saved';
    }),

  remove: (id: string) => database.run('DELETE FROM notes WHERE id = ?', [id]),
});
