// The last place in each of the other recent surahs.
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/Button';
import { t } from '@/messages';
import { nameRef } from '@/messages/places';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';

export function RecentPlaces() {
  const navigation = useNavigation();
  const places = useAppSelector(({ place }) => place.recent.slice(1), shallowEqual);
  if (places.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('player.recentPlaces')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {places.map(({ surah, ayah }) => (
        <Button
          key={surah}
          label={nameRef({ surah, ayah })}
          onPress={() => navigation.navigate('Reader', { surah, ayah })}
          style={styles.place}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: space.xs },
  place: { flexGrow: 1, paddingHorizontal: space.s },
});
