// The ayahs of a plan, and their reviews.
import type { AyahRef } from '@core/reference';
import { CodedError } from '@/failures/Failure';
import { dueBy, reschedule, type Rating, type Schedule } from './schedule';
import type { StudyDevices } from './StudyDevices';

export interface Item extends AyahRef, Schedule {
  planId: string;
}

const ONE_ITEM = 'planId = ? AND surah = ? AND ayah = ?';

export const createItems = ({ database, now }: StudyDevices) => ({
  /** In Quran order. */
  list: (planId: string, limit: number) =>
    database.all<Item>('SELECT * FROM items WHERE planId = ? ORDER BY surah, ayah LIMIT ?', [
      planId,
      limit,
    ]),

  /** The first item at or after `from` that is due, or with `early` any item. */
  async next(planId: string, from: AyahRef, early: boolean): Promise<Item | undefined> {
    const [item] = await database.all<Item>(
      `SELECT * FROM items WHERE planId = ? AND (surah, ayah) >= (?, ?) AND (? OR dueAt <= ?)
       ORDER BY surah, ayah LIMIT 1`,
      [planId, from.surah, from.ayah, Number(early), dueBy(now())],
    );
    return item;
  },

  rate: (planId: string, { surah, ayah }: AyahRef, rating: Rating) =>
    database.transaction(async (queries): Promise<Schedule> => {
      const key = [planId, surah, ayah];
      const [item] = await queries.all<Item>(`SELECT * FROM items WHERE ${ONE_ITEM}`, key);
      if (!item) throw new CodedError('planGone');
      const next = reschedule(item, rating, now());
      await queries.run(
        `UPDATE items SET intervalDays = ?, easeTenths = ?, dueAt = ?, lastResult = ? WHERE ${ONE_ITEM}`,
        [next.intervalDays, next.easeTenths, next.dueAt, next.lastResult, ...key],
      );
      return next;
    }),

  /** Across all plans; null when there are none. */
  async firstDueAt(): Promise<number | null> {
    const sql = 'SELECT min(dueAt) AS dueAt FROM items';
    return (await database.all<{ dueAt: number | null }>(sql))[0]?.dueAt ?? null;
  },
});
