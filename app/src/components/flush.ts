// Sets text against the side where its own script starts, whichever way the interface runs.
import { Platform, StyleSheet } from 'react-native';
import { isRightToLeft } from '@/messages/language';

/** In a right-to-left layout, a phone takes `right` for left. */
const unmirrored = Platform.OS === 'web' ? {} : ({ direction: 'ltr' } as const);

export const flush = StyleSheet.create({
  ltr: { ...unmirrored, writingDirection: 'ltr', textAlign: 'left' },
  rtl: { ...unmirrored, writingDirection: 'rtl', textAlign: 'right' },
});

const SIDES = StyleSheet.create({ left: { textAlign: 'left' }, right: { textAlign: 'right' } });

/** Against the side where the interface's lines start, whatever the text's own script. */
export const flushStart = () => SIDES[Platform.OS === 'web' && isRightToLeft() ? 'right' : 'left'];

export const flushEnd = () => SIDES[Platform.OS === 'web' && isRightToLeft() ? 'left' : 'right'];

/** Lays a row of views out from the right. On the web, `inLanguage` does that. */
export const runsRightToLeft = Platform.OS === 'web' ? {} : ({ direction: 'rtl' } as const);
