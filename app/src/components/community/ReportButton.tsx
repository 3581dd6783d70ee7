import { useState } from 'react';
import { REPORT_REASONS } from '@core/community';
import { t } from '@/messages';
import { communityApi } from '@/store/community';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { MenuItem } from '../MenuItem';
import { toastOutcome } from '../toastOutcome';

export function ReportButton({ postId }: { postId: string }) {
  const [asking, setAsking] = useState(false);
  const [report] = communityApi.useReportMutation();
  return (
    <>
      <IconButton
        icon="flag-outline"
        label={t('community.reportPost')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('community.reportPost')}
          closeLabel={t('common.cancel')}
          onClose={() => setAsking(false)}
        >
          <AppText>{t('community.reportQuestion')}</AppText>
          {REPORT_REASONS.map((reason) => (
            <MenuItem
              key={reason}
              icon="flag-outline"
              label={t(`community.reasons.${reason}`)}
              onPress={() => {
                setAsking(false);
                toastOutcome(report({ postId, reason }), t('community.reported'));
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
