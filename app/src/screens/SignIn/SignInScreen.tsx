import { useEffect, useState } from 'react';
import { LIMITS } from '@core/community';
import {
  loginSchema,
  registrationSchema,
  type Login,
  type Registration,
} from '@core/communitySchemas';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNote } from '@/components/ErrorNote';
import { FolderTabs } from '@/components/FolderTabs';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { IconButton } from '@/components/IconButton';
import { SheetScreen } from '@/components/SheetScreen';
import type { Failure } from '@/failures/Failure';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { selectMember } from '@/store/account';
import { communityApi } from '@/store/community';
import { useAppSelector } from '@/store/hooks';

const TABS = ['signIn', 'register'] as const;
const exactText = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [tab, setTab] = useState<(typeof TABS)[number]>('signIn');
  const [passwordShown, setPasswordShown] = useState(false);
  const isNew = tab === 'register';
  const [signIn] = communityApi.useSignInMutation();
  const { control, setFocus, clearErrors, submit, busy, error } = useAppForm<
    Login & Partial<Registration>
  >({
    defaultValues: { username: '', password: '', displayName: '' },
    schema: isNew ? registrationSchema : loginSchema,
    async onSubmit(values) {
      const failure = (await signIn(values)).error as Failure | undefined;
      if (failure)
        throw failure.code === 'username_taken' ? { ...failure, field: 'username' } : failure;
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
      title="Account"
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
        {...exactText}
        control={control}
        name="username"
        label="Username"
        autoComplete="username"
        {...leadsTo('password')}
      />
      <FormField
        {...exactText}
        control={control}
        name="password"
        label="Password"
        placeholder={isNew ? `At least ${LIMITS.password.min} characters` : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        secureTextEntry={!passwordShown}
        {...(isNew ? leadsTo('displayName') : submits)}
        trailing={
          <IconButton
            icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
            label={passwordShown ? 'Hide password' : 'Show password'}
            onPress={() => setPasswordShown(!passwordShown)}
          />
        }
      />
      {isNew && (
        <FormField
          control={control}
          name="displayName"
          label="Display name"
          placeholder="What other members see"
          autoComplete="name"
          {...submits}
        />
      )}
      <ErrorNote message={error} />
      <Button
        kind="primary"
        label={isNew ? 'Create account' : 'Sign in'}
        busy={busy}
        onPress={submit}
      />
      <AppText variant="caption">
        {isNew
          ? 'Your bookmarks, notes and plans stay on this device.'
          : 'Forgot your password? The person who runs this server can reset it.'}
      </AppText>
    </SheetScreen>
  );
}
