// A post's ayahs and caption. Tapping them opens the Reader and plays the ayahs once.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { passageOf, type PostContent } from '@core/community';
import { t } from '@/messages';
import { localName } from '@/messages/language';
import { showRange, surahName } from '@/messages/places';
import { selectCatalog } from '@/store/catalog';
import { useAppSelector, useServices } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Opening } from './Opening';
import { Prose } from './Prose';

export function PostBody({ post }: { post: PostContent }) {
  const { playback } = useServices();
  const navigation = useNavigation();
  const { lifted } = usePalette();
  const { reciters } = useAppSelector(selectCatalog);
  const caption = post.caption ? <Prose tone="ink" text={post.caption} /> : null;
  const passage = passageOf(post);
  if (!passage) return caption;

  const { range, reciterId } = passage;
  const title = `${surahName(range.from.surah)} ${showRange(range)}`;
  const reciter = localName(reciters.find(({ id }) => id === reciterId)?.name ?? reciterId);
  const play = () => {
    void playback.playPassage(passage);
    navigation.navigate('Reader', range.from);
  };
  return (
    <Tappable
      aria-label={t('community.playPost', { title, reciter, caption: post.caption }).trim()}
      onPress={play}
      style={styles.body}
    >
      {caption}
      <View style={[styles.passage, { backgroundColor: lifted }]}>
        <Opening range={range} />
        <View style={styles.row}>
          <Icon name="play-circle" size={40} tone="control" />
          <View style={styles.texts}>
            <AppText variant="label" tone="accent">
              {title}
            </AppText>
            <AppText variant="caption" tone="ink">
              {reciter}
            </AppText>
          </View>
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.s },
  passage: { padding: space.s, gap: space.s, borderRadius: radius.card },
  row: { flexDirection: 'row', gap: space.s, alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
