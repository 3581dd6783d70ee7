import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { LIMITS } from '@core/community';
import {
  loginSchema,
  registrationSchema,
  type Login,
  type Registration,
} from '@core/communitySchemas';
import type { Failure } from '@/community/Failure';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormField } from '@/components/community/FormField';
import { ErrorNote } from '@/components/ErrorNote';
import { FolderTabs } from '@/components/FolderTabs';
import { IconButton } from '@/components/IconButton';
import { SheetScreen } from '@/components/SheetScreen';
import type { ScreenProps } from '@/navigation/routes';
import { selectMember } from '@/store/account';
import { signIn } from '@/store/community';
import { useAppSelector } from '@/store/hooks';

const TABS = ['Sign in', 'Register'] as const;
const exactText = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Sign in');
  const [passwordShown, setPasswordShown] = useState(false);
  const isNew = tab === 'Register';
  const { control, handleSubmit, setError, setFocus, clearErrors, formState } = useForm<
    Login & Partial<Registration>
  >({
    defaultValues: { username: '', password: '', displayName: '' },
    resolver: standardSchemaResolver(isNew ? registrationSchema : loginSchema),
  });
  const isSignedIn = useAppSelector(selectMember) !== null;
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  const submit = handleSubmit((values) =>
    signIn(values).catch(({ code, message }: Failure) =>
      setError(code === 'username_taken' ? 'username' : 'root', { message }),
    ),
  );
  const submits = {
    returnKeyType: 'go',
    onSubmitEditing: () => formState.isSubmitting || submit(),
  } as const;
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
      above={<FolderTabs tabs={TABS} active={tab} onChange={switchTo} />}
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
      <ErrorNote message={formState.errors.root?.message} />
      <Button
        kind="primary"
        label={isNew ? 'Create account' : 'Sign in'}
        busy={formState.isSubmitting}
        onPress={() => submit()}
      />
      <AppText variant="caption">
        {isNew
          ? 'Your bookmarks, notes and plans stay on this device.'
          : 'Forgot your password? The person who runs this server can reset it.'}
      </AppText>
    </SheetScreen>
  );
}
