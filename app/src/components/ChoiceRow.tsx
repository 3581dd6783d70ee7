// A reciter or an edition in a picker.
import type { ComponentProps } from 'react';
import { CreditButton } from './CreditButton';
import { Icon } from './Icon';
import { RuledRow } from './RuledRow';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props extends ComponentProps<typeof RuledRow> {
  role: keyof typeof MARKS;
  chosen: boolean;
  entry: ComponentProps<typeof CreditButton>;
}

export function ChoiceRow({ entry: { name, credit, terms }, ...row }: Props) {
  return (
    <RuledRow
      {...row}
      aria-checked={row.chosen}
      leading={<Icon name={MARKS[row.role][row.chosen ? 'on' : 'off']} size={24} />}
      actions={<CreditButton name={name} credit={credit} terms={terms} />}
    />
  );
}
