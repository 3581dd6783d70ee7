import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Post } from '@core/community';
import { t } from '@/messages';
import { selectMember } from '@/store/account';
import { communityApi } from '@/store/community';
import { useAppSelector } from '@/store/hooks';
import { AyahBar } from '../AyahBar';
import { Byline } from './Byline';
import { Card } from './Card';
import { CountButton } from './CountButton';
import { DeleteButton } from './DeleteButton';
import { PostBody } from './PostBody';
import { ReportButton } from './ReportButton';
import { toastOutcome } from '../toastOutcome';

export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  const navigation = useNavigation();
  const isOwn = useAppSelector(selectMember)?.uid === post.authorUid;
  const [toggleLike, liking] = communityApi.useToggleLikeMutation();
  const [deletePost] = communityApi.useDeletePostMutation();
  const counts = (
    <>
      <CountButton
        icon={post.likedByMe ? 'heart' : 'heart-outline'}
        label={post.likedByMe ? t('community.unlike') : t('community.like')}
        count={post.likeCount}
        onPress={() => liking.isLoading || toastOutcome(toggleLike(post))}
      />
      <CountButton
        icon="chatbubble-outline"
        label={t('community.comments')}
        count={post.commentCount}
        onPress={() => navigation.navigate('Comments', { postId: post.id })}
      />
    </>
  );
  return (
    <Card testID={`post-${post.id}`}>
      <Byline author={post.author} createdAt={post.createdAt} tone="ink" />
      <PostBody post={post} />
      <AyahBar aside={counts}>
        {isOwn ? (
          <DeleteButton
            what="post"
            onDelete={() => toastOutcome(deletePost(post.id), t('community.postDeleted'))}
          />
        ) : (
          <ReportButton subject={post} />
        )}
      </AyahBar>
    </Card>
  );
});
