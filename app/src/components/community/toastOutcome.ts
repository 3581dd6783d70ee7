import { messageOf } from '@/community/Failure';
import { showToast } from '../Toasts';

/** For a change that has no form to show its error in. */
export function toastOutcome(change: { unwrap(): Promise<unknown> }, success?: string): void {
  change.unwrap().then(
    () => success && showToast(success),
    (failure) => showToast(messageOf(failure) ?? 'That did not work. Try again.'),
  );
}
