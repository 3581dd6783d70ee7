// The one way to show a query: a spinner, its failure with a way to try again, or its data.
import type { ReactNode } from 'react';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import type { Tone } from './AppText';
import { StatusView } from './StatusView';

export interface Query<Data = unknown> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface Props<Data> {
  query: Query<Data>;
  tone?: Tone;
  /** Shown in place of an empty list. */
  empty?: ReactNode;
  children(data: Data): ReactNode;
}

/** A query that has nothing to show yet. */
export function QueryStatus({ query, tone }: { query: Query; tone?: Tone }) {
  if (!query.error || query.isFetching) return <StatusView tone={tone} />;
  return (
    <StatusView
      tone={tone}
      icon="alert-circle-outline"
      message={describeFailure(query.error)}
      action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
    />
  );
}

/** The last data stays while newer is on its way. */
export function QueryView<Data>({ query, tone, empty, children }: Props<Data>) {
  const { data, error } = query;
  if (data === undefined || error) return <QueryStatus query={query} tone={tone} />;
  return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
}
