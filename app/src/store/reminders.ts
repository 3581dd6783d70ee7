// Keeps the phone's review reminders in step with the setting and with what is due.
import pLimit from 'p-limit';
import { reminders } from '@/device/reminders';
import type { ReminderPermission } from '@/device/reminders/Reminders';
import { reminderTimes } from '@/study/schedule';
import type { RootState } from '.';
import { deviceApi, type Work } from './api';
import { settingsChanged } from './settings';
import { inStudy } from './study';

const inTurn = pLimit(1);

export const reschedule = (on: boolean) =>
  inTurn(async () => {
    const firstDueAt = on ? await inStudy(({ items }) => items.firstDueAt())() : null;
    await reminders.schedule(firstDueAt === null ? [] : reminderTimes(firstDueAt, Date.now()));
  });

/** The only place that asks for permission. */
const switchTo =
  (wanted: boolean): Work =>
  async ({ dispatch }) => {
    const permission = wanted ? await reminders.requestPermission() : null;
    const on = permission === 'granted';
    await reschedule(on);
    dispatch(settingsChanged({ reminders: on }));
    return permission;
  };

/** Switches reminders off if their permission was taken back in the system's settings. */
const check: Work = async (api) => {
  if (!(api.getState() as RootState).settings.reminders) return null;
  const permission = await reminders.permission();
  if (permission !== 'granted') await switchTo(false)(api);
  return permission;
};

export const remindersApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    /** Answers the permission, unless the reminders are off and were to stay so. */
    setReminders: build.mutation<ReminderPermission | null, boolean | 'asPermitted'>({
      query: (wanted) => (wanted === 'asPermitted' ? check : switchTo(wanted)),
    }),
  }),
});
