// A member's posts under their summary, unless the member is gone or hidden.
import { StyleSheet, View } from 'react-native';
import { PendingPosts } from '@/components/community/PendingPosts';
import { PostList } from '@/components/community/PostList';
import { StatusView } from '@/components/StatusView';
import type { Failure } from '@/failures/Failure';
import { t } from '@/messages';
import type { Member } from '@/store/account';
import { authorList, communityApi } from '@/store/community';
import { space } from '@/theme/metrics';
import { MemberActions } from './MemberActions';
import { OwnActions } from './OwnActions';
import { ProfileSummary } from './ProfileSummary';

export function ProfilePosts({ uid, viewer }: { uid: string; viewer: Member }) {
  const { currentData: profile, error } = communityApi.useProfileQuery(uid);
  if ((error as Failure | undefined)?.status === 404) {
    return <StatusView icon="eye-off-outline" message={t('community.memberUnavailable')} />;
  }
  const isOwn = viewer.uid === uid;
  return (
    <PostList
      list={authorList(uid)}
      emptyMessage={isOwn ? t('community.noOwnPosts') : t('community.noPosts')}
      header={
        <>
          {profile && <ProfileSummary profile={profile} />}
          <View style={styles.buttons}>
            {isOwn ? (
              <OwnActions uid={uid} />
            ) : (
              profile && <MemberActions profile={profile} viewer={viewer} />
            )}
          </View>
          {isOwn && <PendingPosts />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, justifyContent: 'center' },
});
