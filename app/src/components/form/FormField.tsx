// A text field bound to a form.
import type { ComponentProps } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { textLength } from '@core/typedText';
import { t } from '@/messages';
import { TextField } from '../TextField';

interface Props<Values extends FieldValues, Output> extends ComponentProps<typeof TextField> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Counts against this limit in the label. Longer text is refused, never cut. */
  limit?: { max: number };
}

export function FormField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, limit, label, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      label={
        limit
          ? t('common.countedLabel', { label, length: textLength(field.value), max: limit.max })
          : label
      }
      aria-label={label}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      {...input}
    />
  );
}
