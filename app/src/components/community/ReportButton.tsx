import { useState } from 'react';
import { REPORT_REASONS, type Comment, type Post } from '@core/community';
import { t } from '@/messages';
import { communityApi } from '@/store/community';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { MenuItem } from '../MenuItem';
import { toastOutcome } from '../toastOutcome';

export function ReportButton({ subject }: { subject: Post | Comment }) {
  const [asking, setAsking] = useState(false);
  const [report] = communityApi.useReportMutation();
  const title = 'postId' in subject ? t('community.report.comment') : t('community.report.post');
  return (
    <>
      <IconButton icon="flag-outline" label={title} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title={title} closeLabel={t('common.cancel')} onClose={() => setAsking(false)}>
          <AppText>{t('community.reportQuestion')}</AppText>
          {REPORT_REASONS.map((reason) => (
            <MenuItem
              key={reason}
              icon="flag-outline"
              label={t(`community.reasons.${reason}`)}
              onPress={() => {
                setAsking(false);
                toastOutcome(report({ subject, reason }), t('community.reported'));
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
