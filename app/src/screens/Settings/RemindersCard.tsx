import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Linking } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNote } from '@/components/ErrorNote';
import { useSaving } from '@/components/study/useSaving';
import type { ReminderPermission } from '@/device/reminders/Reminders';
import { useAppSelector } from '@/store/hooks';
import { checkReminders, switchReminders } from '@/store/reminders';
import { SwitchCard } from './SwitchCard';

const EXPLANATIONS = {
  granted: 'You are reminded in the morning on days when a review is due.',
  denied:
    'Reminders stay off, because notifications are not allowed. Allow them for Quran Audio in your phone’s settings, then switch this on again.',
  unsupported: 'Reminders need the phone app. A browser cannot schedule them.',
};

export function RemindersCard() {
  const on = useAppSelector(({ settings }) => settings.reminders);
  const [permission, setPermission] = useState<ReminderPermission>();
  const { save, error } = useSaving();
  useFocusEffect(useCallback(() => void checkReminders().then(setPermission, () => undefined), []));
  return (
    <>
      <SwitchCard
        icon="notifications-outline"
        label="Review reminders"
        value={on}
        onChange={(wanted) => save(() => switchReminders(wanted).then(setPermission))}
      />
      {permission && (
        <AppText role="status" aria-live="polite" variant="caption">
          {EXPLANATIONS[permission]}
        </AppText>
      )}
      {permission === 'denied' && (
        <Button label="Open phone settings" onPress={() => Linking.openSettings()} />
      )}
      <ErrorNote message={error} />
    </>
  );
}
