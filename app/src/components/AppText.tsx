// Interface text. White by default, as on the coloured browsing screens.
import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '@/theme/usePalette';

export type Tone = 'onColor' | 'ink' | 'accent' | 'control' | 'danger' | 'onIdleTab';

interface Props extends TextProps {
  variant?: keyof typeof styles;
  tone?: Tone;
}

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'onColor',
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  return <Text {...rest} style={[styles[variant], { color: palette[tone] }, style]} />;
});

const styles = StyleSheet.create({
  title: { fontSize: 21, fontWeight: '700' },
  label: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  caption: { fontSize: 13, lineHeight: 18 },
});
