// Bookmarks. A folder exists for as long as it holds one, and holds an ayah at most once.
import type { AyahRef } from '@core/reference';
import { requireText } from './requireText';
import type { StudyDevices } from './StudyDevices';

export interface Bookmark extends AyahRef {
  id: string;
  folder: string;
  createdAt: number;
}

/** Stored without a name, so that it sorts first. */
const DEFAULT_FOLDER = '';

const comparable = (name: string) => name.normalize().toLowerCase();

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

    add: ({ surah, ayah }: AyahRef) =>
      database.run(
        `INSERT INTO bookmarks (id, surah, ayah, folder, createdAt) VALUES (?, ?, ?, ?, ?)
         ON CONFLICT (folder, surah, ayah) DO NOTHING`,
        [newId(), surah, ayah, DEFAULT_FOLDER, now()],
      ),

    /**
     * Into the folder of that name, made if need be. If it has the ayah already, the two become one.
     * `defaultName` is what the listener knows the unnamed folder as.
     */
    async move(id: string, typedName: string, defaultName: string): Promise<void> {
      const name = requireText('folderName', typedName, 'folderName');
      const known = (await folders()).find(
        (one) => comparable(one || defaultName) === comparable(name),
      );
      await database.run('UPDATE OR REPLACE bookmarks SET folder = ? WHERE id = ?', [
        known ?? name,
        id,
      ]);
    },

    remove: (id: string) => database.run('DELETE FROM bookmarks WHERE id = ?', [id]),
  };
}
