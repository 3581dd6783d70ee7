// The community slider, with the focus, arrow keys and spoken value that it lacks.
import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { formatNumber } from '@/messages/format';
import { isRightToLeft } from '@/messages/language';
import { TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { arrowKeys } from './arrowKeys';

interface Props {
  label: string;
  value: number;
  /** The value as it is spoken: "1.5 times". */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  /** On the player's pale panel rather than a coloured sheet. */
  onPanel?: boolean;
  /** While the thumb is held; null when it is let go. */
  onDrag?(value: number | null): void;
  onChange(value: number): void;
}

const keySteps = (): Record<string, number> => ({
  [arrowKeys().onward]: 1,
  ArrowUp: 1,
  [arrowKeys().backward]: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
});

export function ValueSlider({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onPanel,
  onDrag,
  onChange,
}: Props) {
  const palette = usePalette();
  const filled = onPanel ? palette.control : palette.onColor;
  const held = useRef(false);
  const snap = (raw: number) =>
    Number((Math.round(Math.min(max, Math.max(min, raw)) / step) * step).toFixed(2));
  const nudge = (steps: number) => onChange(snap(value + steps * step));
  const keyboard = {
    tabIndex: 0 as const,
    onKeyDown(event: KeyboardEvent) {
      const steps = keySteps()[event.key];
      if (!steps) return;
      event.preventDefault();
      nudge(steps);
    },
  };
  return (
    <View
      {...(keyboard as object)}
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText ?? formatNumber(value)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nudge(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <View aria-hidden style={styles.track}>
        <Slider
          style={styles.slider}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          inverted={isRightToLeft()}
          tapToSeek
          thumbTintColor={filled}
          minimumTrackTintColor={filled}
          maximumTrackTintColor={palette.star}
          onSlidingStart={() => (held.current = true)}
          onValueChange={(raw) => held.current && onDrag?.(snap(raw))}
          onSlidingComplete={(raw) => {
            held.current = false;
            onChange(snap(raw));
            onDrag?.(null);
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On phones `inverted` turns the whole slider round, so the layout must not turn it as well. On
  // the web it turns only the touches, and the layout does the rest.
  track: Platform.OS === 'web' ? {} : { direction: 'ltr' },
  slider: { height: TOUCH },
});
