// A reported post or comment, with its reports and a moderator's two rulings.
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  REPORT_REASONS,
  type ReportedComment,
  type ReportedPost,
  type ReportReason,
} from '@core/community';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Byline } from '@/components/community/Byline';
import { Card } from '@/components/community/Card';
import { SuspendButton } from '@/components/community/SuspendButton';
import { t } from '@/messages';
import { space } from '@/theme/metrics';
import { ReporterRow } from './ReporterRow';

const REPORTERS_NAMED = 10;

interface Props {
  item: ReportedPost | ReportedComment;
  rulings: ComponentProps<typeof Button>[];
  children: ReactNode;
}

/** "Spam × 3, Misquote" */
const listReasons = (reports: { reason: ReportReason }[]) =>
  REPORT_REASONS.flatMap((kind) => {
    const times = reports.filter((report) => report.reason === kind).length;
    const reason = t(`community.reasons.${kind}`);
    return times === 0 ? [] : times === 1 ? reason : t('community.reasonTimes', { reason, times });
  }).join(t('common.listSeparator'));

export function CaseCard({ item, rulings, children }: Props) {
  const { id, author, createdAt } = 'post' in item ? item.post : item.comment;
  const open = [...item.reports].filter(({ state }) => state === 'open');
  const reporters = open.flatMap(({ reporter }) => reporter ?? []).slice(0, REPORTERS_NAMED);
  const review = open.length
    ? t('community.openReports', { count: open.length })
    : t('community.reviewed');
  const isHidden = 'post' in item && item.post.state === 'hidden';
  return (
    <Card testID={`reported-${id}`}>
      <Byline author={author} createdAt={createdAt} tone="ink" />
      {children}
      <View>
        <AppText variant="label" tone="accent">
          {isHidden ? t('community.hidden', { review }) : t('community.visible', { review })}
        </AppText>
        <AppText tone="ink">{listReasons(open.length ? open : item.reports)}</AppText>
        {reporters.map((reporter) => (
          <ReporterRow key={reporter.uid} reporter={reporter} />
        ))}
      </View>
      <View style={styles.buttons}>
        {rulings.map((ruling) => (
          <Button key={ruling.label} kind="primary" {...ruling} style={styles.button} />
        ))}
      </View>
      {item.authorSuspended ? (
        <AppText tone="accent">{t('community.authorSuspended')}</AppText>
      ) : (
        <SuspendButton member={author} label={t('community.suspendAuthor')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1 },
});
