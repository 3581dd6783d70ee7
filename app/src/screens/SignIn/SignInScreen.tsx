import { useEffect, useState } from 'react';
import { LIMITS } from '@core/community';
import {
  loginSchema,
  registrationSchema,
  type Login,
  type Registration,
} from '@core/communitySchemas';
import { worded } from '@/community/worded';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PasswordField } from '@/components/community/PasswordField';
import { ErrorNote } from '@/components/ErrorNote';
import { FolderTabs } from '@/components/FolderTabs';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { SheetScreen } from '@/components/SheetScreen';
import { toFailure } from '@/failures/Failure';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { selectMember } from '@/store/account';
import { useAppSelector, useServices } from '@/store/hooks';
import { Agreement } from './Agreement';

const TABS = ['signIn', 'register'] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [tab, setTab] = useState<(typeof TABS)[number]>('signIn');
  const isNew = tab === 'register';
  const { community } = useServices();
  const { control, setFocus, clearErrors, submit, busy, error } = useAppForm<
    Login & Partial<Registration>
  >({
    defaultValues: { username: '', password: '', displayName: '' },
    schema: worded(isNew ? registrationSchema : loginSchema),
    async onSubmit(values) {
      const { signIn } = await community();
      await signIn(values).catch((thrown) => {
        const failure = toFailure(thrown);
        throw failure.code === 'username_taken' ? { ...failure, field: 'username' } : failure;
      });
    },
  });
  const isSignedIn = useAppSelector(selectMember) !== null;
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  const submits = { returnKeyType: 'go', onSubmitEditing: submit } as const;
  const leadsTo = (name: keyof Registration) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    }) as const;
  const switchTo = (next: typeof tab) => {
    clearErrors();
    setTab(next);
  };

  return (
    <SheetScreen
      scroll
      title={t('community.account')}
      above={
        <FolderTabs
          tabs={TABS}
          labelOf={(name) => t(`community.accountTabs.${name}`)}
          active={tab}
          onChange={switchTo}
        />
      }
    >
      <FormField
        autoCapitalize="none"
        autoCorrect={false}
        control={control}
        name="username"
        label={t('community.username')}
        autoComplete="username"
        {...leadsTo('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('community.password')}
        placeholder={isNew ? t('community.passwordHint', { min: LIMITS.password.min }) : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        {...(isNew ? leadsTo('displayName') : submits)}
      />
      {isNew && (
        <FormField
          control={control}
          name="displayName"
          label={t('community.displayName')}
          placeholder={t('community.displayNameHint')}
          autoComplete="name"
          {...submits}
        />
      )}
      {isNew && <Agreement />}
      <ErrorNote message={error} />
      <Button
        kind="primary"
        label={isNew ? t('community.createAccount') : t('community.signIn')}
        busy={busy}
        onPress={submit}
      />
      <AppText variant="caption">
        {isNew ? t('community.staysOnDevice') : t('community.forgotPassword')}
      </AppText>
    </SheetScreen>
  );
}
