import { MemberScreen } from '@/components/community/MemberScreen';
import { PagedList } from '@/components/community/PagedList';
import { useRefresh } from '@/components/community/useRefresh';
import { IconButton } from '@/components/IconButton';
import { t } from '@/messages';
import { selectMember } from '@/store/account';
import { communityApi } from '@/store/community';
import { useAppSelector } from '@/store/hooks';
import { ReportedCard } from './ReportedCard';

export function ModerationScreen() {
  const refresh = useRefresh();
  const query = communityApi.useQueueInfiniteQuery(undefined, {
    skip: !useAppSelector(selectMember),
  });
  return (
    <MemberScreen
      title={t('community.moderationQueue')}
      actions={<IconButton icon="refresh" label={t('community.refresh')} onPress={refresh} />}
    >
      {() => (
        <PagedList
          query={query}
          items={query.currentData?.pages.flatMap(({ items }) => items)}
          idOf={({ post }) => post.id}
          renderItem={(item) => <ReportedCard {...item} />}
          empty={{
            icon: 'shield-checkmark-outline',
            message: t('community.nothingToReview'),
          }}
        />
      )}
    </MemberScreen>
  );
}
