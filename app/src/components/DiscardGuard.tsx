// Asks before the screen is left with typed text that was not saved.
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { t } from '@/messages';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  unsaved: boolean;
  /** Leaves the screen without asking. */
  done?: boolean;
  onDiscard?(): void;
}

export function DiscardGuard({ unsaved, done, onDiscard }: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved && !done, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (done && navigation.isFocused()) navigation.goBack();
  }, [done, navigation]);
  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved || done) return;
    // Reloading or closing the tab passes the navigator by.
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved, done]);
  if (!leaving) return null;
  return (
    <ConfirmDialog
      title={t('common.discard')}
      message={t('common.discardQuestion')}
      confirmLabel={t('common.discard')}
      onCancel={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        onDiscard?.();
        navigation.dispatch(leaving);
      }}
    />
  );
}
