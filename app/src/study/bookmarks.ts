// Bookmarks. A folder exists for as long as it holds one, and holds an ayah at most once.
import type { AyahRef } from '@core/reference';
import type { Queries } from '@/device/database/Database';
import { requireText } from './requireText';
import type { StudyDevices } from './StudyDevices';

export interface Bookmark extends AyahRef {
  id: string;
  folder: string;
  createdAt: number;
}

/** Stored without a name, so that it sorts first. */
export const DEFAULT_FOLDER = '';

/** Names that are the same by this are one folder. */
export const comparable = (name: string) => name.normalize().toLowerCase();

export const insertBookmarks = (queries: Queries, bookmarks: Bookmark[]) =>
  queries.insertMany(
    'INSERT OR IGNORE INTO bookmarks (id, surah, ayah, folder, createdAt)',
    bookmarks.map(({ id, surah, ayah, folder, createdAt }) => [id, surah, ayah, folder, createdAt]),
  );

export function createBookmarks({ database, newId, now }: StudyDevices) {
  async function folders(): Promise<string[]> {
    const rows = await database.all<{ folder: string }>(
      'SELECT DISTINCT folder FROM bookmarks WHERE folder > ? ORDER BY folder',
      [DEFAULT_FOLDER],
    );
    return [DEFAULT_FOLDER, ...rows.map(({ folder }) => folder)];
  }

  return {
    folders,

    /** The folder that a typed name means. `defaultName` is what the listener knows the unnamed one as. */
    async folderNamed(typed: string, defaultName: string): Promise<string> {
      const name = requireText('folderName', typed, 'folderName');
      const isMeant = (folder: string) => comparable(folder || defaultName) === comparable(name);
      return (await folders()).find(isMeant) ?? name;
    },

    /** By folder, then in Quran order. */
    list: (limit: number) =>
      database.all<Bookmark>('SELECT * FROM bookmarks ORDER BY folder, surah, ayah LIMIT ?', [
        limit,
      ]),

    ofAyah: ({ surah, ayah }: AyahRef) =>
      database.all<Bookmark>('SELECT * FROM bookmarks WHERE surah = ? AND ayah = ?', [surah, ayah]),

    async ayahsIn(surah: number): Promise<number[]> {
      const sql = 'SELECT DISTINCT ayah FROM bookmarks WHERE surah = ?';
      return (await database.all<AyahRef>(sql, [surah])).map(({ ayah }) => ayah);
    },

    add: ({ surah, ayah }: AyahRef, folder = DEFAULT_FOLDER) =>
      insertBookmarks(database, [{ id: newId(), surah, ayah, folder, createdAt: now() }]),

    /** If the folder has the ayah already, the two become one. */
    move: (id: string, folder: string) =>
      database.run('UPDATE OR REPLACE bookmarks SET folder = ? WHERE id = ?', [folder, id]),

    remove: (id: string) => database.run('DELETE FROM bookmarks WHERE id = ?', [id]),

    /** Puts a removed bookmark back as it was. */
    restore: (bookmark: Bookmark) => insertBookmarks(database, [bookmark]),
  };
}
