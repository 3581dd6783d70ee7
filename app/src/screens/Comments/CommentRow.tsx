import { StyleSheet, View } from 'react-native';
import type { Comment } from '@core/community';
import { Byline } from '@/components/community/Byline';
import { DeleteButton } from '@/components/community/DeleteButton';
import { Prose } from '@/components/community/Prose';
import { ReportButton } from '@/components/community/ReportButton';
import { toastOutcome } from '@/components/toastOutcome';
import { communityApi } from '@/store/community';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  comment: Comment;
  isOwn: boolean;
  /** The viewer wrote the post, or is a moderator. */
  mayRemove: boolean;
}

export function CommentRow({ comment, isOwn, mayRemove }: Props) {
  const [deleteComment] = communityApi.useDeleteCommentMutation();
  return (
    <View style={[styles.row, { borderColor: usePalette().base }]}>
      <View style={styles.top}>
        <Byline author={comment.author} createdAt={comment.createdAt} />
        <View style={styles.top}>
          {!isOwn && <ReportButton subject={comment} />}
          {(isOwn || mayRemove) && (
            <DeleteButton what="comment" onDelete={() => toastOutcome(deleteComment(comment))} />
          )}
        </View>
      </View>
      <Prose text={comment.body} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.m, gap: space.xs, borderBottomWidth: 2 },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
});
