// Folders, schedules and progress as the study screens say them.
import { t } from '@/messages';
import { formatDate } from '@/messages/format';
import { showRange } from '@/messages/places';
import type { Plan } from '@/study/plans';
import { isDue, type Schedule } from '@/study/schedule';

export const folderName = (folder: string) => folder || t('study.defaultFolder');

export function describeSchedule(schedule: Schedule, now: number) {
  const { lastResult, intervalDays, dueAt } = schedule;
  if (lastResult === 'new') return t('study.new');
  const facts = { result: t(`study.ratings.${lastResult}`), count: intervalDays };
  if (isDue(schedule, now)) return t('study.dueToday', facts);
  return t('study.dueOn', { ...facts, date: formatDate(dueAt) });
}

export const describeProgress = ({ range, recalled, total, due }: Plan) =>
  t('study.planProgress', { range: showRange(range), recalled, total, due });
