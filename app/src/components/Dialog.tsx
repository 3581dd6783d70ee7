// A rounded card over a scrim, its title in a pill that sticks out above the top edge.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/messages';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  title: string;
  closeLabel?: string;
  /** Buttons beside the one that closes. */
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({
  title,
  closeLabel = t('common.close'),
  actions,
  onClose,
  children,
}: Props) {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      statusBarTranslucent
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={150}
      backdropOpacity={0.45}
      backdropTransitionInTiming={150}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={styles.screen}
    >
      {/* The modal's own avoidKeyboard does nothing on Android, whose window no longer shrinks. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.column, { marginTop: top + space.l, marginBottom: bottom + space.l }]}
      >
        <View style={[styles.title, { backgroundColor: palette.card }]}>
          <AppText role="heading" variant="label" style={styles.titleText}>
            {title}
          </AppText>
        </View>
        <View style={[styles.card, { backgroundColor: palette.sheet }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button label={closeLabel} onPress={onClose} />
            {actions}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { marginVertical: 0 },
  column: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  title: {
    zIndex: 1,
    alignSelf: 'center',
    maxWidth: '90%',
    marginBottom: -space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.panel,
  },
  titleText: { textAlign: 'center' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingTop: space.xl,
    borderRadius: radius.card,
  },
  content: { paddingHorizontal: space.l, paddingVertical: space.xs, gap: space.s },
  buttons: {
    padding: space.m,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    justifyContent: 'center',
  },
});
