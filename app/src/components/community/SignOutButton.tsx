import { useNavigation } from '@react-navigation/native';
import { logged } from '@/failures/log';
import { t } from '@/messages';
import { useServices } from '@/store/hooks';
import { Button } from '../Button';

/** It never waits for the server. */
export function SignOutButton({ uid }: { uid: string }) {
  const navigation = useNavigation();
  const { community } = useServices();
  function leave(): void {
    navigation.navigate('Tabs', { screen: 'Community' }, { pop: true });
    community()
      .then(({ signOut }) => signOut(uid))
      .catch(logged('signing out'));
  }
  return <Button label={t('community.signOut')} onPress={leave} />;
}
