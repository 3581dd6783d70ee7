import { toFailure } from '@/failures/Failure';
import { i18n } from '.';

/** The words for whatever was thrown, or for a query's error. */
export function describeFailure(thrown: unknown): string {
  const { code, facts, cause, wording } = toFailure(thrown);
  const reason = cause && describeFailure(cause);
  const defaultValue = wording ?? i18n.t('failures.unknown');
  return i18n.t(`failures.${code}`, { ...facts, reason, defaultValue });
}
