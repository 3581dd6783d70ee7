// The light card and edge marker behind the playing row. It takes no room, so no glyph moves.
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function Highlight() {
  const { lifted, control } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: lifted }]}>
      <View testID="playing-marker" style={[styles.marker, { backgroundColor: control }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    start: space.xs,
    end: space.xs,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    top: space.l,
    bottom: space.l,
    // Where the Quran's lines start, in every interface.
    right: 0,
    width: 4,
    borderRadius: 2,
  },
});
