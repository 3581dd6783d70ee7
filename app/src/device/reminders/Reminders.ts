export type ReminderPermission = 'granted' | 'denied' | 'unsupported';

export interface Reminders {
  /** Never prompts. */
  permission(): Promise<ReminderPermission>;
  /** Prompts, unless the system has its answer already. */
  requestPermission(): Promise<ReminderPermission>;
  /** Replaces all reminders with one at each time, in epoch milliseconds. */
  schedule(times: number[]): Promise<void>;
  /** Calls back for each tap on a reminder, the one that launched the app included. */
  onTapped(listener: () => void): () => void;
}
