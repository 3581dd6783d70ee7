// The one-line player above the tabs. Tapping it opens the Reader at the playing ayah.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { t } from '@/messages';
import { localName } from '@/messages/language';
import { nameRef } from '@/messages/places';
import { useAppSelector, useServices } from '@/store/hooks';
import { selectPlayingReciter } from '@/store/playback/selectors';
import { column, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';
import { PlayButton } from './PlayButton';
import { PlayerPanel } from './PlayerPanel';

export function SlimPlayer() {
  const { playback } = useServices();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const ref = useAppSelector(({ nowPlaying: { engaged, passage, step } }) =>
    focused && (engaged || passage) ? step?.ref : undefined,
  );
  const reciter = useAppSelector((state) => localName(selectPlayingReciter(state)?.name ?? ''));
  const reconnecting = useAppSelector(({ nowPlaying }) => nowPlaying.phase.is === 'reconnecting');
  const backgroundColor = usePalette().sheet;
  if (!ref) return null;
  return (
    <View style={[column, { backgroundColor }]}>
      <PlayerPanel>
        <View style={styles.row}>
          <Tappable
            accessibilityHint={t('player.opensReader')}
            onPress={() => navigation.navigate('Reader', ref)}
            style={styles.texts}
          >
            <AppText variant="label" tone="ink" numberOfLines={1}>
              {nameRef(ref)}
            </AppText>
            <AppText variant="caption" tone="accent" numberOfLines={1}>
              {reconnecting ? t('player.status.reconnecting') : reciter}
            </AppText>
          </Tappable>
          <PlayButton testID="play-pause" size={32} />
          <IconButton
            icon="play-skip-forward-outline"
            label={t('player.next')}
            tone="control"
            onPress={playback.next}
          />
        </View>
      </PlayerPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, padding: space.xs, minHeight: 54, justifyContent: 'center' },
});
