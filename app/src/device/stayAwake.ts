import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { logged } from '@/failures/log';

let holds = 0;

/** Keeps the screen on, where the platform allows it, until the returned function is called. */
export function stayAwake(): () => void {
  // A tag of its own, so that a late release cannot undo a later hold.
  const tag = `hold-${++holds}`;
  const ask = () => activateKeepAwakeAsync(tag).catch(logged('keeping the screen awake'));
  let asked = ask();
  // A browser lets go of the lock whenever the page is hidden.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') asked = ask();
  });
  return () => {
    foreground.remove();
    asked.then(() => deactivateKeepAwake(tag)).catch(logged('letting the screen sleep'));
  };
}
