import { useState } from 'react';
import { REPORT_REASONS } from '@core/community';
import { REASON_LABELS } from '@/community/reportReasons';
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
      <IconButton icon="flag-outline" label="Report post" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title="Report post" closeLabel="Cancel" onClose={() => setAsking(false)}>
          <AppText>What is wrong with it? The author is not told who reported it.</AppText>
          {REPORT_REASONS.map((reason) => (
            <MenuItem
              key={reason}
              icon="flag-outline"
              label={REASON_LABELS[reason]}
              onPress={() => {
                setAsking(false);
                toastOutcome(report({ postId, reason }), 'Reported. A moderator will review it.');
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
