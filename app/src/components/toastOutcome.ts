import { describeFailure } from '@/messages/describeFailure';
import { showToast, type ToastAction } from './Toasts';

/** For a mutation that has no form to show its failure in. `success` may depend on the answer. */
export function toastOutcome<Result>(
  change: { unwrap(): Promise<Result> },
  success?: string | ((result: Result) => string),
  action?: ToastAction,
): void {
  change.unwrap().then(
    (result) =>
      success && showToast(typeof success === 'string' ? success : success(result), action),
    (failure) => showToast(describeFailure(failure)),
  );
}
