import { LIMITS } from '@core/community';
import { profileChangeSchema } from '@core/communitySchemas';
import { Button } from '@/components/Button';
import { MemberScreen } from '@/components/community/MemberScreen';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryStatus } from '@/components/QueryView';
import { selectMember } from '@/store/account';
import { communityApi } from '@/store/community';
import { useAppSelector } from '@/store/hooks';
import { AvatarEditor } from './AvatarEditor';
import { DeleteAccount } from './DeleteAccount';

export function EditProfileScreen() {
  const uid = useAppSelector(selectMember)?.uid ?? '';
  const query = communityApi.useProfileQuery(uid, { skip: !uid });
  const profile = query.currentData;
  const [save, saving] = communityApi.useChangeProfileMutation();
  const { control, submit, busy, unsaved, error } = useAppForm({
    values: { displayName: profile?.displayName ?? '', bio: profile?.bio ?? '' },
    resetOptions: { keepDirtyValues: true },
    schema: profileChangeSchema,
    onSubmit: (change) => save(change).unwrap(),
  });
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
            <ErrorNote message={error} />
            <Button kind="primary" label="Save" busy={busy} onPress={submit} />
            <DeleteAccount uid={member.uid} />
            <DiscardGuard unsaved={unsaved} done={saving.isSuccess} />
          </>
        ) : (
          <QueryStatus query={query} />
        )
      }
    </MemberScreen>
  );
}
