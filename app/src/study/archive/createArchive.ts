// All of the study data as one text, and back.
import type { Bookmark } from '../bookmarks';
import type { Item } from '../items';
import type { Note } from '../notes';
import type { SavedPlan } from '../plans';
import type { StudyDevices } from '../StudyDevices';
import { HEADER, readContents, type Contents, type Preferences } from './format';
import { mergeBookmarks, mergeNotes, mergePlans } from './merge';

export const createArchive = ({ database, newId }: StudyDevices) => ({
  write: (preferences: Preferences) =>
    database.transaction(async (queries) => {
      const bookmarks = await queries.all<Bookmark>('SELECT * FROM bookmarks ORDER BY rowid');
      const notes = await queries.all<Note>('SELECT * FROM notes ORDER BY rowid');
      const plans: Contents['plans'] = [];
      const sql = 'SELECT id, name, hideMode, repeats, createdAt FROM plans ORDER BY rowid';
      for (const plan of await queries.all<SavedPlan>(sql)) {
        const items = await queries.all<Omit<Item, 'planId'>>(
          `SELECT surah, ayah, intervalDays, easeTenths, dueAt, lastResult, startedAt
           FROM items WHERE planId = ? ORDER BY surah, ayah`,
          [plan.id],
        );
        plans.push({ ...plan, items });
      }
      return {
        text: JSON.stringify({ ...HEADER, preferences, bookmarks, notes, plans }),
        counts: { bookmarks: bookmarks.length, notes: notes.length, plans: plans.length },
      };
    }),

  read: readContents,

  /** All or nothing. Answers how much was added. */
  merge: ({ bookmarks, notes, plans }: Contents) =>
    database.transaction(async (queries) => ({
      ...(await mergeBookmarks(queries, bookmarks)),
      ...(await mergeNotes(queries, notes, newId)),
      ...(await mergePlans(queries, plans)),
    })),
});
