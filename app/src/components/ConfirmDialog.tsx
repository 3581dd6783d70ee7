import { t } from '@/messages';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onCancel }: Props) {
  return (
    <Dialog
      title={title}
      closeLabel={t('common.cancel')}
      onClose={onCancel}
      actions={<Button kind="primary" label={confirmLabel} onPress={onConfirm} />}
    >
      <AppText style={{ textAlign: 'center' }}>{message}</AppText>
    </Dialog>
  );
}
