import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Avatar } from '@/components/community/Avatar';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { joinDetails } from '@/messages/format';
import { communityApi } from '@/store/community';
import { useServices } from '@/store/hooks';
import { space } from '@/theme/metrics';

export function ProfileSummary({ uid, isOwn }: { uid: string; isOwn: boolean }) {
  const navigation = useNavigation();
  const { currentData: profile } = communityApi.useProfileQuery(uid);
  const [follow, { isLoading }] = communityApi.useFollowMutation();
  const { community } = useServices();
  const leave = () => {
    navigation.goBack();
    void community().then(({ signOut }) => signOut(uid));
  };
  return (
    <View style={styles.summary}>
      {profile && (
        <>
          <Avatar of={profile} size={88} />
          <AppText role="heading" variant="title" style={styles.text}>
            {profile.displayName}
          </AppText>
          {profile.bio ? <AppText style={styles.text}>{profile.bio}</AppText> : null}
          <AppText variant="caption" style={styles.text}>
            {joinDetails(
              profile.role === 'moderator' && t('community.moderator'),
              t('community.follows', { count: profile.followers, following: profile.following }),
            )}
          </AppText>
        </>
      )}
      <View style={styles.buttons}>
        {profile && isOwn && (
          <Button
            kind="primary"
            label={t('community.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
        {/* Signing out must not wait for the server. */}
        {isOwn && <Button label={t('community.signOut')} onPress={leave} />}
        {profile && !isOwn && (
          <Button
            kind={profile.followedByMe ? 'plain' : 'primary'}
            label={profile.followedByMe ? t('community.unfollow') : t('community.follow')}
            busy={isLoading}
            onPress={() => toastOutcome(follow({ uid, follows: !profile.followedByMe }))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.s, alignItems: 'center' },
  text: { maxWidth: '100%', textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, justifyContent: 'center' },
});
