import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { SignOutButton } from '@/components/community/SignOutButton';
import { t } from '@/messages';

export function OwnActions({ uid }: { uid: string }) {
  const navigation = useNavigation();
  return (
    <>
      <Button
        kind="primary"
        label={t('community.editProfile')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <SignOutButton uid={uid} />
    </>
  );
}
