// Sets text against the side where its own script starts, whichever way the interface runs.
import { Platform, StyleSheet } from 'react-native';

/** In a right-to-left layout, a phone takes `right` for left. */
const unmirrored = Platform.OS === 'web' ? {} : ({ direction: 'ltr' } as const);

export const flush = StyleSheet.create({
  ltr: { ...unmirrored, writingDirection: 'ltr', textAlign: 'left' },
  rtl: { ...unmirrored, writingDirection: 'rtl', textAlign: 'right' },
});

/** Lays a row of views out from the right. On the web, `inLanguage` does that. */
export const runsRightToLeft = Platform.OS === 'web' ? {} : ({ direction: 'rtl' } as const);
