// When an ayah is next reviewed. Ease is kept in tenths, so that it never drifts.
import dayjs from 'dayjs';

export type Rating = 'recalled' | 'forgot';

export interface Schedule {
  intervalDays: number;
  easeTenths: number;
  dueAt: number;
  lastResult: 'new' | Rating;
}

export const EASE_TENTHS = { min: 13, start: 25, max: 30 };
/** Early reviews can triple the interval without end, which would run off the calendar. */
export const MAX_INTERVAL_DAYS = 36_500;
const REMINDER_HOUR = 9;
const REMINDER_DAYS = 14;

export const newSchedule = (now: number): Schedule => ({
  intervalDays: 0,
  easeTenths: EASE_TENTHS.start,
  dueAt: now,
  lastResult: 'new',
});

export function reschedule(before: Schedule, rating: Rating, now: number): Schedule {
  const recalled = rating === 'recalled';
  const grown = Math.round((before.intervalDays * before.easeTenths) / 10);
  const intervalDays = recalled ? Math.min(MAX_INTERVAL_DAYS, Math.max(1, grown)) : 1;
  return {
    intervalDays,
    easeTenths: recalled
      ? Math.min(EASE_TENTHS.max, before.easeTenths + 1)
      : Math.max(EASE_TENTHS.min, before.easeTenths - 2),
    dueAt: dayjs(now).add(intervalDays, 'day').valueOf(),
    lastResult: rating,
  };
}

/** Whatever falls due by the end of the local day counts as due now. */
export const dueBy = (now: number) => dayjs(now).endOf('day').valueOf();

/** Whether an ayah that has been rated waits for its review today. */
export const isDue = ({ lastResult, dueAt }: Schedule, now: number) =>
  lastResult !== 'new' && dueAt <= dueBy(now);

/** The mornings still to come on which something will be due. */
export function reminderTimes(firstDueAt: number, now: number): number[] {
  const morning = dayjs(Math.max(firstDueAt, now)).startOf('day').hour(REMINDER_HOUR);
  const first = morning.isAfter(now) ? morning : morning.add(1, 'day');
  return Array.from({ length: REMINDER_DAYS }, (_, day) => first.add(day, 'day').valueOf());
}
