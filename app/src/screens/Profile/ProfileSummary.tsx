import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { UserProfile } from '@core/community';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/community/Avatar';
import { Prose } from '@/components/community/Prose';
import { Tappable } from '@/components/Tappable';
import { t } from '@/messages';
import { space, TOUCH } from '@/theme/metrics';

export function ProfileSummary({ profile }: { profile: UserProfile }) {
  const navigation = useNavigation();
  const counts = [
    ['followers', t('community.followers', { count: profile.followers })],
    ['following', t('community.following', { number: profile.following })],
  ] as const;
  return (
    <View style={styles.summary}>
      <Avatar of={profile} size={88} />
      <AppText role="heading" variant="title" style={styles.text}>
        {profile.displayName}
      </AppText>
      {profile.role === 'moderator' && (
        <AppText variant="caption">{t('community.moderator')}</AppText>
      )}
      {profile.bio ? <Prose text={profile.bio} style={styles.text} /> : null}
      <View style={styles.counts}>
        {counts.map(([list, label]) => (
          <Tappable
            key={list}
            role="link"
            onPress={() => navigation.navigate('Follows', { uid: profile.uid, list })}
            style={styles.count}
          >
            <AppText style={styles.link}>{label}</AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, alignItems: 'center' },
  text: { maxWidth: '100%', textAlign: 'center' },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l, justifyContent: 'center' },
  count: { minHeight: TOUCH, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
