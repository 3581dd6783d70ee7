// A labelled field with its error beneath, for coloured grounds.
import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { isRightToLeft } from '@/messages/language';
import { radius, space, TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { ErrorNote } from './ErrorNote';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose placeholder and button say what it is. */
  hideLabel?: boolean;
  error?: string | null;
  /** A button inside the field's end. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, error, trailing, style, ...input }: Props) {
  const palette = usePalette();
  return (
    <View style={[styles.group, style]}>
      {!hideLabel && <AppText variant="caption">{label}</AppText>}
      <View style={[styles.box, { backgroundColor: palette.deep }]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.placeholder}
          {...input}
          style={[
            styles.input,
            input.multiline && styles.tall,
            isRightToLeft() && styles.fromRight,
            { color: palette.onColor },
          ]}
        />
        {trailing}
      </View>
      <ErrorNote message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  box: { borderRadius: radius.card, flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: space.m,
    borderRadius: radius.card,
    fontSize: 16,
  },
  // Unlike a Text, a field takes `right` to mean right on phones too.
  fromRight: { textAlign: 'right' },
  tall: { minHeight: 130, paddingVertical: space.m, textAlignVertical: 'top' },
});
