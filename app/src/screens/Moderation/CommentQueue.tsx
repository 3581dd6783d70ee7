import { PagedList } from '@/components/community/PagedList';
import { Prose } from '@/components/community/Prose';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { communityApi } from '@/store/community';
import { CaseCard } from './CaseCard';

export function CommentQueue() {
  const query = communityApi.useCommentQueueInfiniteQuery();
  const [remove, removing] = communityApi.useDeleteCommentMutation();
  const [keep, keeping] = communityApi.useKeepCommentMutation();
  const disabled = removing.isLoading || keeping.isLoading;
  return (
    <PagedList
      query={query}
      items={query.currentData?.pages.flatMap(({ items }) => items)}
      idOf={({ comment }) => comment.id}
      empty={{ icon: 'shield-checkmark-outline', message: t('community.noReportedComments') }}
      renderItem={(item) => (
        <CaseCard
          item={item}
          rulings={[
            {
              label: t('community.remove'),
              disabled,
              onPress: () => toastOutcome(remove(item.comment)),
            },
            {
              label: t('community.keep'),
              disabled,
              onPress: () => toastOutcome(keep(item.comment.id)),
            },
          ]}
        >
          <Prose tone="ink" text={item.comment.body} />
        </CaseCard>
      )}
    />
  );
}
