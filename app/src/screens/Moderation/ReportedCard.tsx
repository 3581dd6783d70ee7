import { StyleSheet, View } from 'react-native';
import type { ReportedPost } from '@core/community';
import { listReasons } from '@/community/reportReasons';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Byline } from '@/components/community/Byline';
import { Card } from '@/components/community/Card';
import { PostBody } from '@/components/community/PostBody';
import { toastOutcome } from '@/components/toastOutcome';
import { communityApi } from '@/store/community';
import { space } from '@/theme/metrics';

export function ReportedCard({ post, reports }: ReportedPost) {
  const [moderate, { isLoading }] = communityApi.useModerateMutation();
  const open = reports.filter(({ state }) => state === 'open');
  const isSettled = open.length === 0;
  const review = isSettled
    ? 'reviewed'
    : `${open.length} open ${open.length === 1 ? 'report' : 'reports'}`;
  const { id } = post;
  return (
    <Card testID={`reported-${id}`}>
      <Byline author={post.author} createdAt={post.createdAt} tone="ink" />
      <PostBody post={post} />
      <View>
        <AppText variant="label" tone="accent">
          {post.state === 'hidden' ? 'Hidden' : 'Visible'} · {review}
        </AppText>
        <AppText tone="ink">{listReasons(isSettled ? reports : open)}</AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          kind="primary"
          label="Hide"
          disabled={isLoading || isSettled}
          onPress={() => toastOutcome(moderate({ id, action: 'hide' }), 'Post hidden')}
          style={styles.button}
        />
        <Button
          kind="primary"
          label="Restore"
          disabled={isLoading}
          onPress={() => toastOutcome(moderate({ id, action: 'restore' }), 'Post restored')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1 },
});
