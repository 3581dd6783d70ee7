import { useState } from 'react';
import { t } from '@/messages';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';

/** Asks first. */
export function DeleteButton({ what, onDelete }: { what: 'post' | 'comment'; onDelete(): void }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t(`community.delete.${what}`)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t(`community.delete.${what}`)}
          message={t(`community.deleteQuestion.${what}`)}
          confirmLabel={t('common.delete')}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onDelete();
          }}
        />
      )}
    </>
  );
}
