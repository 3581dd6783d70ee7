// Who wrote a post or a comment, and when. It opens their profile.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Author } from '@core/community';
import { formatDateAndTime } from '@/messages/format';
import { space, TOUCH } from '@/theme/metrics';
import { AppText, type Tone } from '../AppText';
import { flushStart } from '../flush';
import { Tappable } from '../Tappable';
import { Avatar } from './Avatar';

interface Props {
  author: Author;
  createdAt: string;
  tone?: Tone;
}

export function Byline({ author, createdAt, tone }: Props) {
  const navigation = useNavigation();
  return (
    <Tappable
      role="link"
      onPress={() => navigation.navigate('Profile', { uid: author.uid })}
      style={styles.row}
    >
      <Avatar of={author} />
      <View style={styles.texts}>
        <AppText variant="label" tone={tone} numberOfLines={1} style={flushStart()}>
          {author.displayName}
        </AppText>
        <AppText variant="caption" tone={tone}>
          {formatDateAndTime(createdAt)}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    gap: space.s,
    alignItems: 'center',
  },
  texts: { flexShrink: 1 },
});
