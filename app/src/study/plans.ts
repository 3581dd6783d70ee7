// Memorization plans, each with one item per ayah.
import {
  compareRefs,
  formatRef,
  parseRange,
  parseRef,
  refsInRange,
  type AyahRange,
  type AyahRef,
} from '@core/reference';
import type { Queries } from '@/device/database/Database';
import { CodedError } from '@/failures/Failure';
import { MAX_REPEATS } from '@/playback/options';
import { requireText } from './requireText';
import { dueBy, newSchedule } from './schedule';
import type { StudyDevices } from './StudyDevices';

export type HideMode = 'firstWords' | 'blank';

/** The form's fields, as typed. */
export interface PlanDraft {
  name: string;
  from: string;
  to: string;
  hideMode: HideMode;
  repeats: number;
}

export interface Plan extends Pick<PlanDraft, 'name' | 'hideMode' | 'repeats'> {
  id: string;
  /** From its first ayah to its last. Ayahs that were added singly can leave gaps. */
  range: AyahRange;
  createdAt: number;
  total: number;
  recalled: number;
  due: number;
}

type PlanRow = Omit<Plan, 'range'> & { fromRef: string; toRef: string };

const WITH_PROGRESS = `
  SELECT plans.*, count(*) AS total, sum(lastResult = 'recalled') AS recalled, sum(dueAt <= ?) AS due
  FROM plans CROSS JOIN items ON planId = id`;

const toPlan = ({ fromRef, toRef, ...rest }: PlanRow): Plan => ({
  ...rest,
  range: { from: parseRef(fromRef)!, to: parseRef(toRef)! },
});

export function createPlans({ database, newId, now }: StudyDevices) {
  function addItems(queries: Queries, planId: string, refs: AyahRef[]) {
    const { intervalDays, easeTenths, dueAt, lastResult } = newSchedule(now());
    return queries.insertMany(
      'INSERT INTO items (planId, surah, ayah, intervalDays, easeTenths, dueAt, lastResult)',
      refs.map(({ surah, ayah }) => [
        planId,
        surah,
        ayah,
        intervalDays,
        easeTenths,
        dueAt,
        lastResult,
      ]),
    );
  }

  async function get(id: string, queries: Queries = database): Promise<Plan> {
    const sql = `${WITH_PROGRESS} WHERE id = ? GROUP BY id`;
    const [row] = await queries.all<PlanRow>(sql, [dueBy(now()), id]);
    if (!row) throw new CodedError('planGone');
    return toPlan(row);
  }

  return {
    get: (id: string) => get(id),

    /** Oldest first. */
    async list(): Promise<Plan[]> {
      const sql = `${WITH_PROGRESS} GROUP BY plans.rowid ORDER BY plans.rowid`;
      return (await database.all<PlanRow>(sql, [dueBy(now())])).map(toPlan);
    },

    async create({ from, to, hideMode, repeats, ...draft }: PlanDraft): Promise<string> {
      const name = requireText('planName', draft.name, 'name');
      const parsed = parseRange(from, to);
      if ('code' in parsed) throw new CodedError(parsed.code, { field: parsed.field });
      if (!Number.isInteger(repeats) || repeats < 1 || repeats > MAX_REPEATS) {
        throw new CodedError('badRepeats', { facts: { max: MAX_REPEATS } });
      }
      const { range } = parsed;
      const id = newId();
      await database.transaction(async (queries) => {
        await queries.insertMany(
          'INSERT INTO plans (id, name, fromRef, toRef, hideMode, repeats, createdAt)',
          [[id, name, formatRef(range.from), formatRef(range.to), hideMode, repeats, now()]],
        );
        await addItems(queries, id, refsInRange(range));
      });
      return id;
    },

    /** Answers false if the plan has the ayah already, whose progress then stays. */
    addAyah: (id: string, ref: AyahRef) =>
      database.transaction(async (queries) => {
        const { from, to } = (await get(id, queries)).range;
        const held = 'SELECT ayah FROM items WHERE planId = ? AND surah = ? AND ayah = ?';
        if ((await queries.all(held, [id, ref.surah, ref.ayah])).length > 0) return false;
        await addItems(queries, id, [ref]);
        const [first, , last] = [from, to, ref].sort(compareRefs).map(formatRef);
        await queries.run('UPDATE plans SET fromRef = ?, toRef = ? WHERE id = ?', [
          first!,
          last!,
          id,
        ]);
        return true;
      }),

    remove: (id: string) => database.run('DELETE FROM plans WHERE id = ?', [id]),
  };
}
