// A browsing screen: a header over a sheet, clear of the home bar and the keyboard.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Header, type HeaderProps } from './Header';
import { Sheet } from './Sheet';

interface Props extends HeaderProps {
  /** Between the header and the sheet: folder tabs or a search field. */
  above?: ReactNode;
  /** Pads and scrolls the content. Leave it off when the content is a list. */
  scroll?: boolean;
  children: ReactNode;
}

export function SheetScreen({ above, scroll, children, ...header }: Props) {
  const { bottom } = useSafeAreaInsets();
  const overTabBar = header.back === false;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: usePalette().base }]}
    >
      <Header {...header} />
      {above}
      <Sheet>
        <View style={[styles.fill, { paddingBottom: overTabBar ? 0 : bottom }]}>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </Sheet>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: space.l, gap: space.m },
});
