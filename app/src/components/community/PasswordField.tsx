import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '@/messages';
import { FormField } from '../form/FormField';
import { IconButton } from '../IconButton';

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Values, Output>>,
) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? t('community.hidePassword') : t('community.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
