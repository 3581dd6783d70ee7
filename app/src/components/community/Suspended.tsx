// All that a suspended member sees of the community.
import { t } from '@/messages';
import { communityApi } from '@/store/community';
import { AppText } from '../AppText';
import { StatusView } from '../StatusView';
import { DeleteAccount } from './DeleteAccount';
import { SignOutButton } from './SignOutButton';
import { useRefresh } from './useRefresh';

export function Suspended({ uid }: { uid: string }) {
  const contact = communityApi.usePoliciesQuery().data?.contact;
  const action = { label: t('community.refresh'), onPress: useRefresh() };
  return (
    <>
      <StatusView icon="ban-outline" message={t('community.youAreSuspended')} action={action} />
      {contact ? (
        <AppText selectable style={{ textAlign: 'center' }}>
          {t('community.contactAt', { contact })}
        </AppText>
      ) : null}
      <SignOutButton uid={uid} />
      <DeleteAccount uid={uid} />
    </>
  );
}
