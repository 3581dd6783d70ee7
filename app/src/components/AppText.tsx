// Interface text. White by default, as on the coloured browsing screens.
import { Children, memo, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, Text, type TextProps } from 'react-native';
import { isRightToLeft } from '@/messages/language';
import { usePalette } from '@/theme/usePalette';
import { flushStart } from './flush';

export type Tone = 'onColor' | 'ink' | 'accent' | 'control' | 'danger' | 'onIdleTab';

interface Props extends TextProps {
  variant?: keyof typeof styles;
  tone?: Tone;
}

/** On phones `aria-live` does nothing for a Text, so the screen reader is told directly. */
function AnnouncedText(props: TextProps) {
  const said = Children.toArray(props.children).join('');
  useEffect(() => {
    if (said) AccessibilityInfo.announceForAccessibility(said);
  }, [said]);
  return <Text {...props} />;
}

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'onColor',
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const Kind = rest['aria-live'] ? AnnouncedText : Text;
  const side = isRightToLeft() && flushStart();
  return <Kind {...rest} style={[styles[variant], side, { color: palette[tone] }, style]} />;
});

const styles = StyleSheet.create({
  title: { fontSize: 21, fontWeight: '700' },
  label: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  caption: { fontSize: 13, lineHeight: 18 },
});
