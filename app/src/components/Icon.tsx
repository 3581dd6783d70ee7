import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps } from 'react';
import { usePalette } from '@/theme/usePalette';
import type { Tone } from './AppText';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'onColor' }: Props) {
  const color = usePalette()[tone];
  return <Ionicons aria-hidden name={name} size={size} color={color} style={{ width: size }} />;
});
