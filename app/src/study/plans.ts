// Memorization plans, each with one item per ayah.
import dayjs from 'dayjs';
import { parseRef, refsInRange, type AyahRange, type AyahRef } from '@core/reference';
import type { Queries } from '@/device/database/Database';
import { CodedError } from '@/failures/Failure';
import { MAX_REPEATS } from '@/playback/options';
import { NEW_AYAHS, writeItems } from './items';
import { planRange, type TypedRange } from './planRange';
import { requireText } from './requireText';
import { dueBy, newSchedule } from './schedule';
import type { StudyDevices } from './StudyDevices';

export type HideMode = 'firstWords' | 'blank';

export interface PlanOptions {
  name: string;
  hideMode: HideMode;
  repeats: number;
}

export type PlanDraft = PlanOptions & TypedRange;

export interface SavedPlan extends PlanOptions {
  id: string;
  createdAt: number;
}

export interface Plan extends SavedPlan {
  /** From its first ayah to its last. Ayahs that were added singly can leave gaps. */
  range: AyahRange;
  total: number;
  recalled: number;
  /** Never rated. */
  unstarted: number;
  /** Those of them that today's session takes. */
  newToday: number;
  /** The reviews, and `newToday`. */
  due: number;
}

interface PlanRow extends Omit<Plan, 'range' | 'newToday' | 'due'> {
  fromRef: string;
  toRef: string;
  reviews: number;
  startedToday: number;
}

const WITH_PROGRESS = `
  SELECT plans.*, count(*) AS total, sum(lastResult = 'recalled') AS recalled,
    sum(lastResult = 'new') AS unstarted, sum(lastResult != 'new' AND dueAt <= ?) AS reviews,
    total(startedAt >= ?) AS startedToday
  FROM plans CROSS JOIN items ON planId = id`;

function toPlan({ fromRef, toRef, reviews, startedToday, ...rest }: PlanRow): Plan {
  const newToday = Math.min(rest.unstarted, Math.max(0, NEW_AYAHS - startedToday));
  const range = { from: parseRef(fromRef)!, to: parseRef(toRef)! };
  return { ...rest, range, newToday, due: reviews + newToday };
}

function requireOptions({ name, hideMode, repeats }: PlanOptions): PlanOptions {
  if (!Number.isInteger(repeats) || repeats < 1 || repeats > MAX_REPEATS) {
    throw new CodedError('badRepeats', { facts: { max: MAX_REPEATS } });
  }
  return { name: requireText('planName', name, 'name'), hideMode, repeats };
}

/** With no range yet: write their items, then `fitRange`. */
export const insertPlans = (queries: Queries, plans: SavedPlan[]) =>
  queries.insertMany(
    'INSERT INTO plans (id, name, hideMode, repeats, createdAt, fromRef, toRef)',
    plans.map((one) => [one.id, one.name, one.hideMode, one.repeats, one.createdAt, '', '']),
  );

export async function fitRange(queries: Queries, id: string): Promise<void> {
  const end = (order: string) =>
    `(SELECT surah || ':' || ayah FROM items WHERE planId = id
      ORDER BY surah ${order}, ayah ${order} LIMIT 1)`;
  await queries.run(
    `UPDATE plans SET fromRef = ${end('ASC')}, toRef = ${end('DESC')} WHERE id = ?`,
    [id],
  );
}

export function createPlans({ database, newId, now }: StudyDevices) {
  const today = () => [dueBy(now()), dayjs(now()).startOf('day').valueOf()];

  async function addItems(queries: Queries, planId: string, refs: AyahRef[]): Promise<void> {
    const fresh = { planId, startedAt: null, ...newSchedule(now()) };
    await writeItems(
      queries,
      refs.map(({ surah, ayah }) => ({ ...fresh, surah, ayah })),
    );
    await fitRange(queries, planId);
  }

  async function get(id: string, queries: Queries = database): Promise<Plan> {
    const sql = `${WITH_PROGRESS} WHERE id = ? GROUP BY id`;
    const [row] = await queries.all<PlanRow>(sql, [...today(), id]);
    if (!row) throw new CodedError('planGone');
    return toPlan(row);
  }

  return {
    get: (id: string) => get(id),

    /** Oldest first. */
    async list(): Promise<Plan[]> {
      const sql = `${WITH_PROGRESS} GROUP BY plans.rowid ORDER BY plans.rowid`;
      return (await database.all<PlanRow>(sql, today())).map(toPlan);
    },

    async create(draft: PlanDraft): Promise<string> {
      const parsed = planRange(draft);
      if (!('range' in parsed)) throw new CodedError(parsed.code, { field: parsed.field });
      const plan = { id: newId(), createdAt: now(), ...requireOptions(draft) };
      await database.transaction(async (queries) => {
        await insertPlans(queries, [plan]);
        await addItems(queries, plan.id, refsInRange(parsed.range));
      });
      return plan.id;
    },

    async edit(id: string, options: PlanOptions): Promise<void> {
      const { name, hideMode, repeats } = requireOptions(options);
      const sql = 'UPDATE plans SET name = ?, hideMode = ?, repeats = ? WHERE id = ?';
      if (!(await database.run(sql, [name, hideMode, repeats, id])))
        throw new CodedError('planGone');
    },

    /** Answers false if the plan has the ayah already, whose progress then stays. */
    addAyah: (id: string, ref: AyahRef) =>
      database.transaction(async (queries) => {
        await get(id, queries);
        const held = 'SELECT ayah FROM items WHERE planId = ? AND surah = ? AND ayah = ?';
        if ((await queries.all(held, [id, ref.surah, ref.ayah])).length > 0) return false;
        await addItems(queries, id, [ref]);
        return true;
      }),

    remove: (id: string) => database.run('DELETE FROM plans WHERE id = ?', [id]),
  };
}
