// Gives a layout to the Follower, with the props through which it learns of the listener's hands.
import { useEffect, useMemo } from 'react';
import type { Follower } from './Follower';
import type { Viewport } from './Viewport';

/** `viewport` is null until the layout has been laid out. */
export function useViewport(follower: Follower, viewport: Viewport | null) {
  useEffect(() => (viewport ? follower.attach(viewport) : undefined), [follower, viewport]);
  return useMemo(() => {
    const pushed = () => follower.pushed();
    const lifted = () => follower.release('touch');
    return {
      /** For a view round the list. */
      gestureProps: {
        onTouchStart: () => follower.hold('touch'),
        onTouchMove: pushed,
        onTouchEnd: lifted,
        onTouchCancel: lifted,
        onWheel: pushed,
      },
      scrollProps: {
        onScrollBeginDrag: () => (follower.hold('drag'), pushed()),
        onScrollEndDrag: () => follower.release('drag'),
        onScroll: () => follower.scrolled(),
      },
    };
  }, [follower]);
}
