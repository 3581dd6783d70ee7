// A Pressable that is a button by default, and shows when it is pressed or disabled.
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Tappable({ style, role = 'button', ...rest }: TappableProps) {
  // On the web, Space presses only buttons unless it is handled here.
  const spaceKey = role !== 'button' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      (event.currentTarget as HTMLElement).click();
    },
  };
  return (
    <Pressable
      role={role}
      {...spaceKey}
      {...rest}
      style={({ pressed }) => [style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
