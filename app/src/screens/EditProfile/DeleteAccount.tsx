import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { toastOutcome } from '@/components/toastOutcome';
import { communityApi } from '@/store/community';

export function DeleteAccount({ uid }: { uid: string }) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const [deleteAccount, { isLoading }] = communityApi.useDeleteAccountMutation();
  function confirm(): void {
    setAsking(false);
    toastOutcome(deleteAccount(uid), () => {
      navigation.dispatch(StackActions.popToTop());
      return 'Your account was deleted';
    });
  }
  return (
    <>
      <Button
        icon="trash-outline"
        label="Delete account"
        busy={isLoading}
        onPress={() => setAsking(true)}
      />

      {asking && (
        <ConfirmDialog
          title="Delete account"
          message="Your profile, posts, comments, likes and follows will be removed for good. Bookmarks and notes stay on this device."
          confirmLabel="Delete"
          onCancel={() => setAsking(false)}
          onConfirm={confirm}
        />
      )}
    </>
  );
}
