// One listening option: a row with its present value, which opens a dialog to change it.
import { useState, type ComponentProps, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Dialog } from '@/components/Dialog';
import type { IconName } from '@/components/Icon';
import { LabelCard } from '@/components/LabelCard';

interface Props {
  icon: IconName;
  label: string;
  value: string;
  /** Draws the open dialog. */
  children(close: () => void): ReactNode;
}

export function Option({ children, ...row }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <LabelCard {...row} onPress={() => setOpen(true)} />
      {open && children(() => setOpen(false))}
    </>
  );
}

interface ChoiceProps<Value> extends ComponentProps<typeof ChoiceChips<Value>> {
  icon: IconName;
  /** In place of the chosen chip's label. */
  summary?: string;
  hint?: string;
}

export function ChoiceOption<Value>({ icon, summary, hint, ...chips }: ChoiceProps<Value>) {
  const { label, choices, value, onChange } = chips;
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <Option icon={icon} label={label} value={summary ?? chosen?.label ?? ''}>
      {(close) => (
        <Dialog title={label} onClose={close}>
          {hint && <AppText variant="caption">{hint}</AppText>}
          <ChoiceChips {...chips} onChange={(picked) => (onChange(picked), close())} />
        </Dialog>
      )}
    </Option>
  );
}
