import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { dueBy } from '@/study/schedule';

/** One timer aimed at midnight would be late after a sleep or a change of time zone. */
const DAY_CHECK_MS = 15_000;

/** Reads again when the screen comes back or the day changes, since more may have fallen due. */
export function useDueAfresh({ refetch }: { refetch(): unknown }): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
  useEffect(() => {
    let dayEnd = dueBy(Date.now());
    const timer = setInterval(() => {
      if (dayEnd === dueBy(Date.now())) return;
      dayEnd = dueBy(Date.now());
      refetch();
    }, DAY_CHECK_MS);
    return () => clearInterval(timer);
  }, [refetch]);
}
