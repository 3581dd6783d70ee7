import type { UserProfile } from '@core/community';
import { Button } from '@/components/Button';
import { AskFirst } from '@/components/community/AskFirst';
import { SuspendButton } from '@/components/community/SuspendButton';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import type { Member } from '@/store/account';
import { communityApi } from '@/store/community';

export function MemberActions({ profile, viewer }: { profile: UserProfile; viewer: Member }) {
  const { uid, displayName: name, followedByMe, role } = profile;
  const [follow, following] = communityApi.useFollowMutation();
  const [block, blocking] = communityApi.useBlockMutation();
  return (
    <>
      <Button
        kind={followedByMe ? 'plain' : 'primary'}
        label={followedByMe ? t('community.unfollow') : t('community.follow')}
        busy={following.isLoading}
        onPress={() => toastOutcome(follow({ uid, follows: !followedByMe }))}
      />
      <AskFirst
        title={t('community.block')}
        message={t('community.blockQuestion', { name })}
        confirmLabel={t('community.block')}
        onConfirm={() => toastOutcome(block({ uid, blocks: true }), t('community.blocked'))}
      >
        {(ask) => <Button label={t('community.block')} busy={blocking.isLoading} onPress={ask} />}
      </AskFirst>
      {viewer.role === 'moderator' && role !== 'moderator' && (
        <SuspendButton member={profile} label={t('community.suspend')} />
      )}
    </>
  );
}
