import { useEffect } from 'react';
import { LIMITS } from '@core/community';
import { passwordChangeSchema } from '@core/communitySchemas';
import { worded } from '@/community/worded';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MemberScreen } from '@/components/community/MemberScreen';
import { PasswordField } from '@/components/community/PasswordField';
import { withOwnDraft } from '@/components/community/withOwnDraft';
import { ErrorNote } from '@/components/ErrorNote';
import { useAppForm } from '@/components/form/useAppForm';
import { showToast } from '@/components/Toasts';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { communityApi } from '@/store/community';

export const ChangePasswordScreen = withOwnDraft(function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const [change] = communityApi.useChangePasswordMutation();
  const { control, setFocus, submit, busy, done, error } = useAppForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    schema: worded(passwordChangeSchema),
    async onSubmit(passwords) {
      await change(passwords)
        .unwrap()
        .catch((failure) => {
          throw failure.code === 'wrong_password'
            ? { ...failure, field: 'currentPassword' }
            : failure;
        });
      showToast(t('community.passwordChanged'));
    },
  });
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);
  return (
    <MemberScreen scroll title={t('community.changePassword')}>
      {() => (
        <>
          <PasswordField
            control={control}
            name="currentPassword"
            label={t('community.currentPassword')}
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('newPassword')}
          />
          <PasswordField
            control={control}
            name="newPassword"
            label={t('community.newPassword')}
            placeholder={t('community.passwordHint', { min: LIMITS.password.min })}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <ErrorNote message={error} />
          <Button kind="primary" label={t('common.save')} busy={busy} onPress={submit} />
          <AppText variant="caption">{t('community.signsOutElsewhere')}</AppText>
        </>
      )}
    </MemberScreen>
  );
});
