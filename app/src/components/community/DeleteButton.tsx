import { t } from '@/messages';
import { IconButton } from '../IconButton';
import { AskFirst } from './AskFirst';

export function DeleteButton({ what, onDelete }: { what: 'post' | 'comment'; onDelete(): void }) {
  const title = t(`community.delete.${what}`);
  return (
    <AskFirst
      title={title}
      message={t(`community.deleteQuestion.${what}`)}
      confirmLabel={t('common.delete')}
      onConfirm={onDelete}
    >
      {(ask) => <IconButton icon="trash-outline" label={title} onPress={ask} />}
    </AskFirst>
  );
}
