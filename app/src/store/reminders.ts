// Keeps the phone's review reminders in step with the setting and with what is due.
import { createQueue } from '@/device/createQueue';
import { reminders } from '@/device/reminders';
import type { ReminderPermission } from '@/device/reminders/Reminders';
import { reminderTimes } from '@/study/schedule';
import { store } from '.';
import { settingsChanged } from './settings';
import { changeStudy, readStudy } from './studyData';

const inTurn = createQueue();

const isOn = () => store.getState().settings.reminders;

const reschedule = () =>
  inTurn(async () => {
    const firstDueAt = isOn() ? await readStudy(({ items }) => items.firstDueAt()) : null;
    await reminders.schedule(firstDueAt === null ? [] : reminderTimes(firstDueAt, Date.now()));
  });

/** The only place that asks for permission. Answers why they stayed off, if they did. */
export async function switchReminders(on: boolean): Promise<ReminderPermission | undefined> {
  const permission = on ? await reminders.requestPermission() : undefined;
  store.dispatch(settingsChanged({ reminders: permission === 'granted' }));
  try {
    await reschedule();
  } catch (error) {
    store.dispatch(settingsChanged({ reminders: !on }));
    throw error;
  }
  return permission;
}

/** Switches reminders off if their permission was taken back in the system's settings. */
export async function checkReminders(): Promise<ReminderPermission | undefined> {
  if (!isOn()) return undefined;
  const permission = await reminders.permission();
  if (permission !== 'granted') await switchReminders(false);
  return permission;
}

/** `changeStudy` for plans and reviews. The change stands even if the reminders cannot follow. */
export const changePlans: typeof changeStudy = async (work) => {
  const result = await changeStudy(work);
  if (isOn()) reschedule().catch(() => undefined);
  return result;
};
