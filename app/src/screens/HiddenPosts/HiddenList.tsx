// The member's own hidden posts, with why. Seeing them clears the notice in the feed.
import { useEffect } from 'react';
import { AppText } from '@/components/AppText';
import { AyahBar } from '@/components/AyahBar';
import { Card } from '@/components/community/Card';
import { DeleteButton } from '@/components/community/DeleteButton';
import { PagedList } from '@/components/community/PagedList';
import { PostBody } from '@/components/community/PostBody';
import { ErrorNote } from '@/components/ErrorNote';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { communityApi } from '@/store/community';

export function HiddenList() {
  const query = communityApi.useHiddenPostsInfiniteQuery();
  const [markSeen] = communityApi.useMarkHiddenSeenMutation();
  const [deletePost] = communityApi.useDeletePostMutation();
  const { currentData } = query;
  useEffect(() => {
    if (currentData) void markSeen();
  }, [currentData, markSeen]);
  return (
    <PagedList
      query={query}
      items={currentData?.pages.flatMap(({ items }) => items)}
      idOf={({ post }) => post.id}
      empty={{ icon: 'eye-outline', message: t('community.noHiddenPosts') }}
      renderItem={({ post, reviewed, reasons }) => (
        <Card testID={`hidden-${post.id}`}>
          <ErrorNote
            message={reviewed ? t('community.hiddenByModerator') : t('community.hiddenByReports')}
          />
          <PostBody post={post} />
          <AyahBar
            aside={
              <AppText variant="label" style={{ flexShrink: 1 }}>
                {reasons
                  .map((reason) => t(`community.reasons.${reason}`))
                  .join(t('common.listSeparator'))}
              </AppText>
            }
          >
            <DeleteButton
              what="post"
              onDelete={() => toastOutcome(deletePost(post.id), t('community.postDeleted'))}
            />
          </AyahBar>
        </Card>
      )}
    />
  );
}
