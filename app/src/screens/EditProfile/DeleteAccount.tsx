import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorNote } from '@/components/ErrorNote';
import { useAppForm } from '@/components/form/useAppForm';
import { showToast } from '@/components/Toasts';
import { t } from '@/messages';
import { useServices } from '@/store/hooks';

export function DeleteAccount({ uid }: { uid: string }) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const { community } = useServices();
  const { submit, busy, error } = useAppForm({
    async onSubmit() {
      setAsking(false);
      await (await community()).deleteAccount(uid);
      navigation.dispatch(StackActions.popToTop());
      showToast(t('community.accountDeleted'));
    },
  });
  return (
    <>
      <Button
        icon="trash-outline"
        label={t('community.deleteAccount')}
        busy={busy}
        onPress={() => setAsking(true)}
      />

      <ErrorNote message={error} />
      {asking && (
        <ConfirmDialog
          title={t('community.deleteAccount')}
          message={t('community.deleteAccountQuestion')}
          confirmLabel={t('common.delete')}
          onCancel={() => setAsking(false)}
          onConfirm={submit}
        />
      )}
    </>
  );
}
