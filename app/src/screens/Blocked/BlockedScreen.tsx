import { Button } from '@/components/Button';
import { MemberList } from '@/components/community/MemberList';
import { MemberScreen } from '@/components/community/MemberScreen';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { BLOCKED_LIST, communityApi } from '@/store/community';

export function BlockedScreen() {
  const [block] = communityApi.useBlockMutation();
  return (
    <MemberScreen title={t('community.blockedMembers')}>
      {() => (
        <MemberList
          list={BLOCKED_LIST}
          emptyMessage={t('community.nobodyBlocked')}
          renderUndo={({ uid }) => (
            <Button
              label={t('community.unblock')}
              onPress={() => toastOutcome(block({ uid, blocks: false }))}
            />
          )}
        />
      )}
    </MemberScreen>
  );
}
