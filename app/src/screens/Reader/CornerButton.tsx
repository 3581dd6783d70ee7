import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { space, TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

type Props = ComponentProps<typeof IconButton> & { side: 'start' | 'end' };

/** Floats over a bottom corner of the text. */
export function CornerButton({ side, ...rest }: Props) {
  const { note, star } = usePalette();
  const colors = { backgroundColor: note, borderColor: star };
  return <IconButton tone="accent" {...rest} style={[styles.disc, { [side]: space.xs }, colors]} />;
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', bottom: space.xs, borderWidth: 1, borderRadius: TOUCH / 2 },
});
