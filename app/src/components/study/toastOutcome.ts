import { explain } from '@/study/refusal';
import { showToast } from '../Toasts';

/** For a change made with one tap: shows the message that it resolves to, or why it failed. */
export const toastOutcome = (change: Promise<string>) =>
  change.then(showToast, (error: Error) => showToast(explain(error, 'This was not saved.')));
