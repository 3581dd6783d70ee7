// On the web no screen scrolls as a page does, so the keys that scroll a page need a list to move.
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const PAGE_KEYS = ['PageDown', 'PageUp'];
const CARET_KEYS = ['ArrowDown', 'ArrowUp', 'Home', 'End'];

function isScrollKey({ key, target, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const focused = target as Element;
  if (altKey || ctrlKey || metaKey || focused.closest('textarea, [role=slider]')) return false;
  return PAGE_KEYS.includes(key) || (CARET_KEYS.includes(key) && !focused.closest('input'));
}

export function useScrollKeys(onKey: (event: KeyboardEvent) => void): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (isScrollKey(event)) onKey(event);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    // A text field keeps its keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}

function scrollerOf(element: Element | null): HTMLElement | null {
  if (!element) return null;
  const scrolls =
    element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';
  return scrolls ? (element as HTMLElement) : scrollerOf(element.parentElement);
}

/** Moves the focus to the list in the middle of the window, which the browser then scrolls. */
export function focusMainList({ target }: KeyboardEvent): void {
  if (scrollerOf(target as Element)) return;
  const list = scrollerOf(document.elementFromPoint(innerWidth / 2, innerHeight * 0.55));
  if (!list) return;
  if (!list.hasAttribute('tabindex')) list.tabIndex = -1;
  list.style.outline = 'none';
  list.focus({ preventScroll: true });
}
