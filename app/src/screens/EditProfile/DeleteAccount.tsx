import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { communityApi } from '@/store/community';

export function DeleteAccount({ uid }: { uid: string }) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const [deleteAccount, { isLoading }] = communityApi.useDeleteAccountMutation();
  function confirm(): void {
    setAsking(false);
    toastOutcome(deleteAccount(uid), () => {
      navigation.dispatch(StackActions.popToTop());
      return t('community.accountDeleted');
    });
  }
  return (
    <>
      <Button
        icon="trash-outline"
        label={t('community.deleteAccount')}
        busy={isLoading}
        onPress={() => setAsking(true)}
      />

      {asking && (
        <ConfirmDialog
          title={t('community.deleteAccount')}
          message={t('community.deleteAccountQuestion')}
          confirmLabel={t('common.delete')}
          onCancel={() => setAsking(false)}
          onConfirm={confirm}
        />
      )}
    </>
  );
}
