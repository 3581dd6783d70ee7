import { toFailure } from '@/failures/Failure';
import { i18n } from '.';

/** The words for whatever was thrown, or for a query's error. */
export function describeFailure(thrown: unknown): string {
  const { code, facts, serverMessage } = toFailure(thrown);
  // A newer server may answer with a code that this app has no words for.
  const defaultValue = serverMessage ?? i18n.t('failures.unknown');
  return i18n.t(`failures.${code}`, { ...facts, defaultValue });
}
