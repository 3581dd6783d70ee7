// Dates, counts and progress as the study screens say them.
import dayjs from 'dayjs';
import { formatRange } from '@core/reference';
import type { Plan } from './plans';
import { dueBy, type Schedule } from './schedule';

export const formatDate = (time: number) => dayjs(time).format('D MMM YYYY');

const formatCount = (count: number) => count.toLocaleString('en');

export const formatDays = (days: number) => `${formatCount(days)} ${days === 1 ? 'day' : 'days'}`;

export function describeSchedule({ lastResult, intervalDays, dueAt }: Schedule, now: number) {
  if (lastResult === 'new') return 'New';
  const result = lastResult === 'recalled' ? 'Recalled' : 'Forgot';
  const due = dueAt <= dueBy(now) ? 'today' : formatDate(dueAt);
  return `${result} · interval ${formatDays(intervalDays)} · due ${due}`;
}

export const describeProgress = ({ range, recalled, total, due }: Plan) =>
  `${formatRange(range)} · ${formatCount(recalled)} of ${formatCount(total)} recalled · ${formatCount(due)} due`;
