// Asks before the screen is left with typed text that was not saved.
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  unsaved: boolean;
  /** Leaves the screen without asking. */
  done?: boolean;
}

export function DiscardGuard({ unsaved, done }: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved && !done, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (done && navigation.isFocused()) navigation.goBack();
  }, [done, navigation]);
  if (!leaving) return null;
  return (
    <ConfirmDialog
      title="Discard"
      message="Leave without keeping what you typed?"
      confirmLabel="Discard"
      onCancel={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
    />
  );
}
