import { useState } from 'react';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';

/** Asks first. */
export function DeleteButton({ what, onDelete }: { what: 'post' | 'comment'; onDelete(): void }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash-outline" label={`Delete ${what}`} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={`Delete ${what}`}
          message={`Delete this ${what}? This cannot be undone.`}
          confirmLabel="Delete"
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
