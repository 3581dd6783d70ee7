// The last place heard or read.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { t } from '@/messages';
import { localName } from '@/messages/language';
import { nameRef } from '@/messages/places';
import { selectReciter } from '@/store/catalog';
import { useAppSelector } from '@/store/hooks';
import { selectContinue } from '@/store/place';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function ContinueCard() {
  const navigation = useNavigation();
  const surah = useAppSelector((state) => selectContinue(state)?.surah);
  const ayah = useAppSelector((state) => selectContinue(state)?.ayah);
  const reciter = useAppSelector((state) => selectReciter(state)?.name);
  const ref = { surah: surah ?? 1, ayah: ayah ?? 1 };
  return (
    <Tappable
      testID="continue"
      onPress={() => navigation.navigate('Reader', ref)}
      style={[styles.card, { backgroundColor: usePalette().lifted }]}
    >
      <Icon name="headset-outline" size={26} tone="control" />
      <View style={styles.texts}>
        <AppText variant="caption" tone="accent" numberOfLines={1}>
          {[t(surah ? 'home.continue' : 'home.begin'), reciter && localName(reciter)]
            .filter(Boolean)
            .join(t('common.detailSeparator'))}
        </AppText>
        <AppText variant="label" tone="ink">
          {nameRef(ref)}
        </AppText>
      </View>
      <Icon name="chevron-forward" tone="control" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: space.m,
    alignItems: 'center',
  },
  texts: { flex: 1 },
});
