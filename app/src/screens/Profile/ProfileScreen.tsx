import { MemberScreen } from '@/components/community/MemberScreen';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { ProfilePosts } from './ProfilePosts';

export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  return (
    <MemberScreen title={t('community.profile')}>
      {(member) => <ProfilePosts uid={route.params.uid} viewer={member} />}
    </MemberScreen>
  );
}
