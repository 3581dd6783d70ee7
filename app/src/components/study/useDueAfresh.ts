import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Reads again whenever the screen comes back, since more may have fallen due meanwhile. */
export function useDueAfresh({ refetch }: { refetch(): unknown }): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
}
