import { LIMITS } from '@core/community';
import { profileChangeSchema } from '@core/communitySchemas';
import { worded } from '@/community/worded';
import { Button } from '@/components/Button';
import { DeleteAccount } from '@/components/community/DeleteAccount';
import { MemberScreen } from '@/components/community/MemberScreen';
import { withOwnDraft } from '@/components/community/withOwnDraft';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryStatus } from '@/components/QueryView';
import { t } from '@/messages';
import { selectMember } from '@/store/account';
import { communityApi } from '@/store/community';
import { useAppSelector } from '@/store/hooks';
import { AccountLinks } from './AccountLinks';
import { AvatarEditor } from './AvatarEditor';

export const EditProfileScreen = withOwnDraft(function EditProfileScreen() {
  const uid = useAppSelector(selectMember)?.uid ?? '';
  const query = communityApi.useProfileQuery(uid, { skip: !uid });
  const profile = query.currentData;
  const [save, saving] = communityApi.useChangeProfileMutation();
  const { control, submit, busy, unsaved, error } = useAppForm({
    values: { displayName: profile?.displayName ?? '', bio: profile?.bio ?? '' },
    resetOptions: { keepDirtyValues: true },
    schema: worded(profileChangeSchema),
    onSubmit: (change) => save(change).unwrap(),
  });
  return (
    <MemberScreen scroll title={t('community.editProfile')}>
      {(member) =>
        profile ? (
          <>
            <AvatarEditor member={member} />
            <FormField
              control={control}
              name="displayName"
              label={t('community.displayName')}
              autoComplete="name"
            />
            <FormField
              control={control}
              name="bio"
              label={t('community.bio')}
              multiline
              limit={LIMITS.bio}
            />
            <ErrorNote message={error} />
            <Button kind="primary" label={t('common.save')} busy={busy} onPress={submit} />
            <AccountLinks />
            <DeleteAccount uid={member.uid} />
            <DiscardGuard unsaved={unsaved} done={saving.isSuccess} />
          </>
        ) : (
          <QueryStatus query={query} />
        )
      }
    </MemberScreen>
  );
});
