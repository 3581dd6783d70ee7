// A word that no line breaks. A phone has no style for that, so the space that carries a sign is
// drawn as a no-break space. What is copied, searched or read out comes from the source instead.
import { Text } from 'react-native';
import type { WordProps } from './WordProps';

/** Android takes the plain `transparent`, which is zero, for no colour at all. */
const INVISIBLE = '#ffffff00';

export function Word({ text, color, cover, ...rest }: WordProps) {
  return (
    <Text
      {...rest}
      style={cover ? { color: INVISIBLE, backgroundColor: cover } : color && { color }}
    >
      {text.replaceAll(' ', '\u00a0')}
    </Text>
  );
}
