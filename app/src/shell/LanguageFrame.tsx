// Lays the app out in its language's direction. I18nManager would need a restart, which ends the
// recitation, so it stays left to right and Yoga's `direction` does the work.
import { useLayoutEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { inLanguage } from '@/components/inLanguage';
import { onLanguageShown, shownLanguage } from '@/messages/language';

export const useLanguage = () => useSyncExternalStore(onLanguageShown, shownLanguage);

export function LanguageFrame({ children }: { children: ReactNode }) {
  const { code, direction } = useLanguage();
  // A browser draws dialogs outside this view.
  useLayoutEffect(() => {
    if (Platform.OS === 'web')
      Object.assign(document.documentElement, { lang: code, dir: direction });
  }, [code, direction]);
  return (
    <View
      testID="language-frame"
      {...inLanguage(code, direction)}
      style={[styles.fill, Platform.OS !== 'web' && { direction }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
