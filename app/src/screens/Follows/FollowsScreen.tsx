import { MemberList } from '@/components/community/MemberList';
import { MemberScreen } from '@/components/community/MemberScreen';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { followList } from '@/store/community';

export function FollowsScreen({ route }: ScreenProps<'Follows'>) {
  const { uid, list } = route.params;
  return (
    <MemberScreen title={t(`community.followLists.${list}`)}>
      {() => (
        <MemberList
          list={followList(uid, list)}
          emptyMessage={t(`community.emptyFollowLists.${list}`)}
        />
      )}
    </MemberScreen>
  );
}
