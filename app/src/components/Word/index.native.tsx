// A word that no line breaks. A phone has no style for that, so the space that carries a sign is
// drawn as a no-break space. What is copied, searched or read out comes from the source instead.
import { Text } from 'react-native';
import { INVISIBLE, type WordProps } from './WordProps';

export function Word({ text, color, cover, ...rest }: WordProps) {
  return (
    <Text
      // As a link, which is the default for pressable text, a hidden word would be read out.
      role="none"
      suppressHighlighting
      {...rest}
      style={cover ? { color: INVISIBLE, backgroundColor: cover } : color && { color }}
    >
      {text.replaceAll(' ', '\u00a0')}
    </Text>
  );
}
