import { useNavigation } from '@react-navigation/native';
import { t } from '@/messages';
import { useServices } from '@/store/hooks';
import { Button } from '../Button';
import { ErrorNote } from '../ErrorNote';
import { useAppForm } from '../form/useAppForm';
import { showToast } from '../Toasts';
import { AskFirst } from './AskFirst';

export function DeleteAccount({ uid }: { uid: string }) {
  const navigation = useNavigation();
  const { community } = useServices();
  const { submit, busy, error } = useAppForm({
    async onSubmit() {
      await (await community()).deleteAccount(uid);
      navigation.navigate('Tabs', { screen: 'Community' }, { pop: true });
      showToast(t('community.accountDeleted'));
    },
  });
  const title = t('community.deleteAccount');
  return (
    <>
      <AskFirst
        title={title}
        message={t('community.deleteAccountQuestion')}
        confirmLabel={t('common.delete')}
        onConfirm={submit}
      >
        {(ask) => <Button icon="trash-outline" label={title} busy={busy} onPress={ask} />}
      </AskFirst>
      <ErrorNote message={error} />
    </>
  );
}
