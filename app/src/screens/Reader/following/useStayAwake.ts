import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { logged } from '@/failures/log';

const TAG = 'reader';

/** Keeps the screen on, where the platform allows it. */
export function useStayAwake(wanted: boolean): void {
  useEffect(() => {
    if (!wanted) return;
    const ask = () => activateKeepAwakeAsync(TAG).catch(logged('keeping the screen awake'));
    let asked = ask();
    // A browser lets go of the lock whenever the page is hidden.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') asked = ask();
    });
    return () => {
      foreground.remove();
      asked.then(() => deactivateKeepAwake(TAG)).catch(logged('letting the screen sleep'));
    };
  }, [wanted]);
}
