import type { Author } from '@core/community';
import { t } from '@/messages';
import { communityApi } from '@/store/community';
import { Button } from '../Button';
import { toastOutcome } from '../toastOutcome';
import { AskFirst } from './AskFirst';

export function SuspendButton({ member, label }: { member: Author; label: string }) {
  const [suspend, { isLoading }] = communityApi.useSuspendMutation();
  return (
    <AskFirst
      title={label}
      message={t('community.suspendQuestion', { name: member.displayName })}
      confirmLabel={t('community.suspend')}
      onConfirm={() =>
        toastOutcome(suspend({ uid: member.uid, suspends: true }), t('community.suspended'))
      }
    >
      {(ask) => <Button label={label} busy={isLoading} onPress={ask} />}
    </AskFirst>
  );
}
