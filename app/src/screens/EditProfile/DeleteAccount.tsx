import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { messageOf } from '@/community/Failure';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorNote } from '@/components/ErrorNote';
import { showToast } from '@/components/Toasts';
import { deleteAccount } from '@/store/community';

export function DeleteAccount({ uid }: { uid: string }) {
  const navigation = useNavigation();
  const [step, setStep] = useState<'idle' | 'asking' | 'deleting'>('idle');
  const [problem, setProblem] = useState<string>();
  async function confirm() {
    setStep('deleting');
    try {
      await deleteAccount(uid);
      navigation.dispatch(StackActions.popToTop());
      showToast('Your account was deleted');
    } catch (failure) {
      setProblem(messageOf(failure));
      setStep('idle');
    }
  }
  return (
    <>
      <Button
        icon="trash-outline"
        label="Delete account"
        busy={step === 'deleting'}
        onPress={() => setStep('asking')}
      />
      <ErrorNote message={problem} />
      {step === 'asking' && (
        <ConfirmDialog
          title="Delete account"
          message="Your profile, posts, comments, likes and follows will be removed for good. Bookmarks and notes stay on this device."
          confirmLabel="Delete"
          onCancel={() => setStep('idle')}
          onConfirm={confirm}
        />
      )}
    </>
  );
}
