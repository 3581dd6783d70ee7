import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { LIMITS } from '@core/community';
import { profileChangeSchema } from '@core/communitySchemas';
import { messageOf } from '@/community/Failure';
import { Button } from '@/components/Button';
import { FormField } from '@/components/community/FormField';
import { MemberScreen } from '@/components/community/MemberScreen';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { StatusView } from '@/components/StatusView';
import { selectMember } from '@/store/account';
import { communityApi, refresh } from '@/store/community';
import { useAppSelector } from '@/store/hooks';
import { AvatarEditor } from './AvatarEditor';
import { DeleteAccount } from './DeleteAccount';

export function EditProfileScreen() {
  const uid = useAppSelector(selectMember)?.uid ?? '';
  const { currentData: profile, error } = communityApi.useProfileQuery(uid, { skip: !uid });
  const [save, saving] = communityApi.useChangeProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    values: { displayName: profile?.displayName ?? '', bio: profile?.bio ?? '' },
    resetOptions: { keepDirtyValues: true },
    resolver: standardSchemaResolver(profileChangeSchema),
  });
  const failed = error && {
    message: messageOf(error),
    action: { label: 'Try again', onPress: refresh },
  };
  const unsaved = formState.isDirty;
  return (
    <MemberScreen scroll title="Edit profile">
      {(member) =>
        profile ? (
          <>
            <AvatarEditor member={member} />
            <FormField
              control={control}
              name="displayName"
              label="Display name"
              autoComplete="name"
            />
            <FormField control={control} name="bio" label="Bio" multiline limit={LIMITS.bio} />
            <ErrorNote message={messageOf(saving.error)} />
            <Button
              kind="primary"
              label="Save"
              busy={saving.isLoading}
              onPress={() => handleSubmit((change) => save(change))()}
            />
            <DeleteAccount uid={member.uid} />
            <DiscardGuard unsaved={unsaved} done={saving.isSuccess} />
          </>
        ) : (
          <StatusView {...failed} />
        )
      }
    </MemberScreen>
  );
}
