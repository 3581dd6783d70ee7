// The SQL of installed translations.
import { refsInRange } from '@core/reference';
import type { Database, Migrations } from '@/device/database/Database';
import { logged } from '@/failures/log';

export const TRANSLATION_MIGRATIONS: Migrations = [
  `CREATE TABLE translation_texts (
    edition_id TEXT NOT NULL,
    surah INTEGER NOT NULL,
    ayah INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (edition_id, surah, ayah)
  )`,
];

const WHOLE_QURAN = { from: { surah: 1, ayah: 1 }, to: { surah: 114, ayah: 6 } };

export const translationTables = (database: Database) => ({
  /** Takes all 6,236 texts. A reader sees the old version or the new, never a mix. */
  replace: (editionId: string, texts: string[]) =>
    database.insertMany(
      'INSERT OR REPLACE INTO translation_texts (edition_id, surah, ayah, text)',
      refsInRange(WHOLE_QURAN).map(({ surah, ayah }, at) => [editionId, surah, ayah, texts[at]!]),
    ),

  /** One surah's texts, or with no surah all of them, in Quran order. */
  async read(editionId: string, surah?: number): Promise<string[]> {
    const rows = await database.all<{ text: string }>(
      `SELECT text FROM translation_texts
       WHERE edition_id = ? AND surah BETWEEN ? AND ? ORDER BY surah, ayah`,
      [editionId, surah ?? WHOLE_QURAN.from.surah, surah ?? WHOLE_QURAN.to.surah],
    );
    return rows.map(({ text }) => text);
  },

  async remove(editionId: string): Promise<void> {
    await database.run('DELETE FROM translation_texts WHERE edition_id = ?', [editionId]);
    // SQLite would keep the space for itself. Compacting needs room, so on a full disk it waits.
    await database.run('VACUUM').catch(logged('compacting the translations'));
  },
});
