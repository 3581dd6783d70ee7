import { useState, type ComponentProps, type ReactNode } from 'react';
import { ConfirmDialog } from '../ConfirmDialog';

interface Props extends Omit<ComponentProps<typeof ConfirmDialog>, 'onCancel'> {
  /** The control that asks. */
  children(ask: () => void): ReactNode;
}

export function AskFirst({ children, onConfirm, ...dialog }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {children(() => setAsking(true))}
      {asking && (
        <ConfirmDialog
          {...dialog}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
