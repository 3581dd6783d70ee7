// Asks on Enter, or after a pause in the typing.
import { memo, useEffect, useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { t } from '@/messages';

const TYPING_PAUSE_MS = 300;

export const QueryField = memo(function QueryField({ onAsk }: { onAsk(query: string): void }) {
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onAsk(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onAsk]);

  return (
    <TextField
      hideLabel
      testID="search-input"
      label={t('search.field')}
      placeholder={t('search.field')}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={() => onAsk(typed)}
      trailing={
        typed ? (
          <IconButton icon="close" label={t('search.clear')} onPress={() => setTyped('')} />
        ) : null
      }
    />
  );
});
