import { Button } from '@/components/Button';
import { MemberList } from '@/components/community/MemberList';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { communityApi, SUSPENDED_LIST } from '@/store/community';

export function SuspendedList() {
  const [suspend] = communityApi.useSuspendMutation();
  return (
    <MemberList
      list={SUSPENDED_LIST}
      emptyMessage={t('community.nobodySuspended')}
      renderUndo={({ uid }) => (
        <Button
          label={t('community.liftSuspension')}
          onPress={() => toastOutcome(suspend({ uid, suspends: false }))}
        />
      )}
    />
  );
}
