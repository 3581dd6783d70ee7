import { isRightToLeft } from '@/messages/language';

/** The arrow keys that lead along the line, and back. */
export const arrowKeys = () =>
  isRightToLeft()
    ? { onward: 'ArrowLeft', backward: 'ArrowRight' }
    : { onward: 'ArrowRight', backward: 'ArrowLeft' };
