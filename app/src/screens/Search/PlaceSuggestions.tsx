// The places that quick-jump offers as one types.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPlaces } from '@core/places';
import type { AyahRef } from '@core/reference';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { PlaceRow } from './PlaceRow';

/** As many as fit above a phone's keyboard. */
const SHOWN = 3;

interface Props {
  typed: string;
  onOpen(ref: AyahRef): void;
}

export function PlaceSuggestions({ typed, onOpen }: Props) {
  const places = useMemo(() => findPlaces(typed).slice(0, SHOWN), [typed]);
  const backgroundColor = usePalette().sheet;
  if (places.length === 0) return null;
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.withoutLastRule}>
        {places.map((place) => (
          <PlaceRow key={place.number} place={place} onPress={() => onOpen(place.opens)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  withoutLastRule: { marginBottom: -2 },
});
