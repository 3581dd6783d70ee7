import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { logged } from '@/failures/log';
import { useAppSelector } from '@/store/hooks';

/** A tap on a reminder opens Memorize. The notifications' code loads only while reminders are on. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const on = useAppSelector(({ settings }) => settings.reminders);
  useEffect(() => {
    if (!on) return;
    const open = () => navigation.navigate('Tabs', { screen: 'Memorize' }, { pop: true });
    const listening = import('@/device/reminders')
      .then(({ reminders }) => reminders.onTapped(open))
      .catch(logged('listening for reminders'));
    return () => void listening.then((stop) => stop?.());
  }, [navigation, on]);
}
