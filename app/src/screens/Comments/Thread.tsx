// A post and its comments, newest first.
import { PagedList } from '@/components/community/PagedList';
import { PostCard } from '@/components/community/PostCard';
import { StatusView } from '@/components/StatusView';
import type { Failure } from '@/failures/Failure';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import type { Member } from '@/store/account';
import { communityApi } from '@/store/community';
import { CommentRow } from './CommentRow';

export function Thread({ postId, viewer }: { postId: string; viewer: Member }) {
  const { currentData: post, error } = communityApi.usePostQuery(postId);
  const query = communityApi.useCommentsInfiniteQuery(postId);
  const failure = error as Failure | undefined;
  if (failure?.status === 404)
    return <StatusView icon="eye-off-outline" message={describeFailure(failure)} />;
  return (
    <PagedList
      query={query}
      items={query.currentData?.pages.flatMap(({ comments }) => comments)}
      idOf={({ id }) => id}
      header={post && <PostCard post={post} />}
      empty={{ icon: 'chatbubble-outline', message: t('community.noComments') }}
      renderItem={(comment) => (
        <CommentRow
          comment={comment}
          isOwn={comment.authorUid === viewer.uid}
          mayRemove={post?.authorUid === viewer.uid || viewer.role === 'moderator'}
        />
      )}
    />
  );
}
