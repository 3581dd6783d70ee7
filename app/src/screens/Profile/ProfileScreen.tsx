import { MemberScreen } from '@/components/community/MemberScreen';
import { PendingPosts } from '@/components/community/PendingPosts';
import { PostList } from '@/components/community/PostList';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { authorList } from '@/store/community';
import { ProfileSummary } from './ProfileSummary';

export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  const { uid } = route.params;
  return (
    <MemberScreen title={t('community.profile')}>
      {(member) => {
        const isOwn = member.uid === uid;
        return (
          <PostList
            list={authorList(uid)}
            emptyMessage={isOwn ? t('community.noOwnPosts') : t('community.noPosts')}
            header={
              <>
                <ProfileSummary uid={uid} isOwn={isOwn} />
                {isOwn && <PendingPosts />}
              </>
            }
          />
        );
      }}
    </MemberScreen>
  );
}
