// A yes-or-no setting. The whole card is the switch, since the platform's own is a small target.
import { Platform, Switch, View } from 'react-native';
import type { IconName } from './Icon';
import { LabelCard } from './LabelCard';
import { Tappable } from './Tappable';
import { usePalette } from '@/theme/usePalette';

interface Props {
  icon: IconName;
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchCard({ icon, label, value, onChange }: Props) {
  const { deep, star, onColor } = usePalette();
  const onWeb = Platform.OS === 'web' && { activeThumbColor: onColor, ref: makeInert };
  const control = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        thumbColor={onColor}
        trackColor={{ false: deep, true: star }}
        ios_backgroundColor={deep}
        {...(onWeb as object)}
      />
    </View>
  );
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <LabelCard icon={icon} label={label} control={control} />
    </Tappable>
  );
}

/** Keeps the keyboard off the checkbox inside the web's switch, which is only a picture here. */
function makeInert(checkbox: HTMLInputElement | null): void {
  if (checkbox) checkbox.disabled = checkbox.inert = true;
}
