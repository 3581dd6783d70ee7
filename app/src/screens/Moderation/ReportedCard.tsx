import { StyleSheet, View } from 'react-native';
import { REPORT_REASONS, type Report, type ReportedPost } from '@core/community';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Byline } from '@/components/community/Byline';
import { Card } from '@/components/community/Card';
import { PostBody } from '@/components/community/PostBody';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { communityApi } from '@/store/community';
import { space } from '@/theme/metrics';

/** "Spam × 3, Misquote" */
const listReasons = (reports: Report[]) =>
  REPORT_REASONS.flatMap((kind) => {
    const times = reports.filter((report) => report.reason === kind).length;
    const reason = t(`community.reasons.${kind}`);
    return times === 0 ? [] : times === 1 ? reason : t('community.reasonTimes', { reason, times });
  }).join(t('common.listSeparator'));

export function ReportedCard({ post, reports }: ReportedPost) {
  const [moderate, { isLoading }] = communityApi.useModerateMutation();
  const open = reports.filter(({ state }) => state === 'open');
  const isSettled = open.length === 0;
  const review = isSettled
    ? t('community.reviewed')
    : t('community.openReports', { count: open.length });
  const { id } = post;
  return (
    <Card testID={`reported-${id}`}>
      <Byline author={post.author} createdAt={post.createdAt} tone="ink" />
      <PostBody post={post} />
      <View>
        <AppText variant="label" tone="accent">
          {post.state === 'hidden'
            ? t('community.hidden', { review })
            : t('community.visible', { review })}
        </AppText>
        <AppText tone="ink">{listReasons(isSettled ? reports : open)}</AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          kind="primary"
          label={t('community.hide')}
          disabled={isLoading || isSettled}
          onPress={() => toastOutcome(moderate({ id, action: 'hide' }), t('community.postHidden'))}
          style={styles.button}
        />
        <Button
          kind="primary"
          label={t('community.restore')}
          disabled={isLoading}
          onPress={() =>
            toastOutcome(moderate({ id, action: 'restore' }), t('community.postRestored'))
          }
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
