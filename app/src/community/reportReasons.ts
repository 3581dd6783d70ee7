import type { Report, ReportReason } from '@core/community';

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  offensive: 'Offensive',
  misquote: 'Misquote',
  other: 'Other',
};

/** "Spam × 3, Misquote" */
export function listReasons(reports: Report[]): string {
  return Object.entries(REASON_LABELS)
    .flatMap(([reason, label]) => {
      const count = reports.filter((report) => report.reason === reason).length;
      return count === 0 ? [] : count === 1 ? label : `${label} × ${count}`;
    })
    .join(', ');
}
