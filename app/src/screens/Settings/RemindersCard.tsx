import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Linking } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNote } from '@/components/ErrorNote';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { useAppSelector } from '@/store/hooks';
import { remindersApi } from '@/store/reminders';
import { SwitchCard } from '@/components/SwitchCard';

export function RemindersCard() {
  const on = useAppSelector(({ settings }) => settings.reminders);
  const [setReminders, { data: permission, error }] = remindersApi.useSetRemindersMutation();
  useFocusEffect(useCallback(() => void setReminders('asPermitted'), [setReminders]));
  return (
    <>
      <SwitchCard
        icon="notifications-outline"
        label={t('settings.reminders')}
        value={on}
        onChange={setReminders}
      />
      {permission && (
        <AppText role="status" aria-live="polite" variant="caption">
          {t(`settings.reminderPermission.${permission}`)}
        </AppText>
      )}
      {permission === 'denied' && (
        <Button label={t('settings.openPhoneSettings')} onPress={() => Linking.openSettings()} />
      )}
      <ErrorNote message={error && describeFailure(error)} />
    </>
  );
}
