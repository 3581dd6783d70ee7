import { memo, type ComponentProps } from 'react';
import { isRightToLeft } from '@/messages/language';
import { usePalette } from '@/theme/usePalette';
import type { Tone } from './AppText';
import { Ionicons } from './Ionicons';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** These point along the line. Play does not, as in the model app and on both phones. */
const POINTING = /-(back|forward)\b|^(send|list|log-(in|out)|arrow-(undo|redo))\b/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Decoration: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'onColor' }: Props) {
  const color = usePalette()[tone];
  const style = [{ width: size }, isRightToLeft() && POINTING.test(name) && MIRRORED];
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
});
