// On the web, keys drive the player unless the focused control has its own use for them.
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const OWNS_EVERY_KEY = 'input, textarea, [role=slider], [aria-modal=true]';
const OWNS_SPACE = 'button, [role=button]';

export function usePlayerKeys(enabled: boolean, commands: Record<string, () => void>): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const command = commands[event.key];
    const target = event.target as Element;
    if (!command || event.defaultPrevented || event.altKey || event.ctrlKey || event.metaKey)
      return;
    if (target.closest(OWNS_EVERY_KEY) || (event.key === ' ' && target.closest(OWNS_SPACE))) return;
    event.preventDefault();
    command();
  });

  useEffect(() => {
    if (!enabled || Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [enabled]);
}
