// A screen of the community. Anyone who is not signed in gets the prompt in place of its content.
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { SERVER_URL } from '@/device/serverUrl';
import { t } from '@/messages';
import { selectMember, type Member } from '@/store/account';
import { useAppSelector, useServices } from '@/store/hooks';
import { SheetScreen } from '../SheetScreen';
import { StatusView } from '../StatusView';
import { Suspended } from './Suspended';

interface Props extends Omit<ComponentProps<typeof SheetScreen>, 'children'> {
  children(member: Member): ReactNode;
}

export function MemberScreen({ children, ...screen }: Props) {
  const navigation = useNavigation();
  const member = useAppSelector(selectMember);
  const { community } = useServices();
  useEffect(() => void community(), [community]);
  if (member?.suspended) {
    return (
      <SheetScreen scroll title={screen.title} back={screen.back}>
        <Suspended uid={member.uid} />
      </SheetScreen>
    );
  }
  if (member && SERVER_URL) return <SheetScreen {...screen}>{children(member)}</SheetScreen>;

  const prompt = SERVER_URL
    ? {
        message: t('community.signInPrompt'),
        action: { label: t('community.signIn'), onPress: () => navigation.navigate('SignIn') },
      }
    : { message: t('community.noServer') };
  return (
    <SheetScreen title={screen.title} back={screen.back}>
      <StatusView icon="people-outline" {...prompt} />
    </SheetScreen>
  );
}
