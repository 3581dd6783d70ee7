// Says which words are being looped, with the way out.
import { StyleSheet, View } from 'react-native';
import { t } from '@/messages';
import { useAppSelector, useServices } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export function PhraseBar() {
  const { playback } = useServices();
  const words = useAppSelector(({ nowPlaying }) => nowPlaying.phrase?.words);
  const backgroundColor = usePalette().note;
  if (!words) return null;
  const [first, last] = words;
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <AppText tone="ink" style={styles.text}>
        {t(first === last ? 'player.status.word' : 'player.status.phrase', { first, last })}
      </AppText>
      <IconButton
        icon="close"
        tone="ink"
        label={t('player.status.endPhrase')}
        onPress={playback.endPhrase}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: space.s,
    paddingStart: space.m,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1, fontSize: 15 },
});
