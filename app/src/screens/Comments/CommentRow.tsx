import { StyleSheet, View } from 'react-native';
import type { Comment } from '@core/community';
import { AppText } from '@/components/AppText';
import { Byline } from '@/components/community/Byline';
import { DeleteButton } from '@/components/community/DeleteButton';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function CommentRow({ comment, onDelete }: { comment: Comment; onDelete?(): void }) {
  return (
    <View style={[styles.row, { borderColor: usePalette().base }]}>
      <View style={styles.top}>
        <Byline author={comment.author} createdAt={comment.createdAt} />
        {onDelete && <DeleteButton what="comment" onDelete={onDelete} />}
      </View>
      <AppText>{comment.body}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.m, gap: space.xs, borderBottomWidth: 2 },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
});
