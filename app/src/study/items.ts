// The ayahs of a plan, and their reviews.
import type { AyahRef } from '@core/reference';
import type { Queries } from '@/device/database/Database';
import { CodedError } from '@/failures/Failure';
import { dueBy, reschedule, type Rating, type Schedule } from './schedule';
import type { StudyDevices } from './StudyDevices';

export interface Item extends AyahRef, Schedule {
  planId: string;
  /** When it was first rated, if that is known. */
  startedAt: number | null;
}

/**
 * `due`: the reviews, then the day's new ayahs. `more`: a few more new ones. `early`: every ayah that
 * has been rated. `practise`: every ayah.
 */
export type SessionKind = 'due' | 'more' | 'early' | 'practise';

/** How many ayahs a plan starts in a day, and at each "Learn more". */
export const NEW_AYAHS = 5;

export const writeItems = (queries: Queries, items: Item[]) =>
  queries.insertMany(
    `INSERT OR REPLACE INTO items
     (planId, surah, ayah, intervalDays, easeTenths, dueAt, lastResult, startedAt)`,
    items.map((one) => [
      one.planId,
      one.surah,
      one.ayah,
      one.intervalDays,
      one.easeTenths,
      one.dueAt,
      one.lastResult,
      one.startedAt,
    ]),
  );

const NO_LIMIT = -1;
const IS_NEW = "lastResult = 'new'";
const ONE_ITEM = 'planId = ? AND surah = ? AND ayah = ?';

export const createItems = ({ database, now }: StudyDevices) => ({
  /** In Quran order. */
  list: (planId: string, limit: number) =>
    database.all<Item>('SELECT * FROM items WHERE planId = ? ORDER BY surah, ayah LIMIT ?', [
      planId,
      limit,
    ]),

  /** In Quran order from `from`. Reviews that lie before it follow those after it. */
  async forSession(
    plan: { id: string; newToday: number },
    kind: SessionKind,
    from: AyahRef,
  ): Promise<Item[]> {
    const onward = (condition: string, limit = NO_LIMIT) =>
      database.all<Item>(
        `SELECT * FROM items WHERE planId = ? AND (surah, ayah) >= (?, ?) AND ${condition}
         ORDER BY surah, ayah LIMIT ?`,
        [plan.id, from.surah, from.ayah, limit],
      );
    if (kind === 'practise') return onward('TRUE');
    if (kind === 'early') return onward(`NOT ${IS_NEW}`);
    if (kind === 'more') return onward(IS_NEW, NEW_AYAHS);
    const reviews = await database.all<Item>(
      `SELECT * FROM items WHERE planId = ? AND NOT ${IS_NEW} AND dueAt <= ?
       ORDER BY (surah, ayah) < (?, ?), surah, ayah`,
      [plan.id, dueBy(now()), from.surah, from.ayah],
    );
    return [...reviews, ...(await onward(IS_NEW, plan.newToday))];
  },

  rate: (planId: string, { surah, ayah }: AyahRef, rating: Rating) =>
    database.transaction(async (queries): Promise<Schedule> => {
      const key = [planId, surah, ayah];
      const [item] = await queries.all<Item>(`SELECT * FROM items WHERE ${ONE_ITEM}`, key);
      if (!item) throw new CodedError('planGone');
      const next = reschedule(item, rating, now());
      const startedAt = item.lastResult === 'new' ? now() : item.startedAt;
      await writeItems(queries, [{ ...item, ...next, startedAt }]);
      return next;
    }),

  /** Across all plans; null when there are none. */
  async firstDueAt(): Promise<number | null> {
    const sql = 'SELECT min(dueAt) AS dueAt FROM items';
    return (await database.all<{ dueAt: number | null }>(sql))[0]?.dueAt ?? null;
  },
});
