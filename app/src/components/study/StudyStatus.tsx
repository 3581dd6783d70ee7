import { explain } from '@/study/refusal';
import { StatusView } from '../StatusView';

/** Stands in for saved data that is loading or could not be read. */
export function StudyStatus({ error, retry }: { error?: Error; retry(): void }) {
  if (!error) return <StatusView />;
  return (
    <StatusView
      icon="alert-circle-outline"
      message={explain(error, 'Your saved data could not be read.')}
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}
