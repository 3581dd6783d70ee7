import { PagedList } from '@/components/community/PagedList';
import { PostBody } from '@/components/community/PostBody';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { communityApi } from '@/store/community';
import { CaseCard } from './CaseCard';

export function PostQueue() {
  const query = communityApi.usePostQueueInfiniteQuery();
  const [moderate, { isLoading }] = communityApi.useModerateMutation();
  return (
    <PagedList
      query={query}
      items={query.currentData?.pages.flatMap(({ items }) => items)}
      idOf={({ post }) => post.id}
      empty={{ icon: 'shield-checkmark-outline', message: t('community.nothingToReview') }}
      renderItem={(item) => {
        const { id } = item.post;
        const rulings = [
          {
            label: t('community.hide'),
            disabled: isLoading || item.reports.every(({ state }) => state !== 'open'),
            onPress: () =>
              toastOutcome(moderate({ id, action: 'hide' }), t('community.postHidden')),
          },
          {
            label: t('community.restore'),
            disabled: isLoading,
            onPress: () =>
              toastOutcome(moderate({ id, action: 'restore' }), t('community.postRestored')),
          },
        ];
        return (
          <CaseCard item={item} rulings={rulings}>
            <PostBody post={item.post} />
          </CaseCard>
        );
      }}
    />
  );
}
