// A screen of the community. Anyone who is not signed in gets the prompt in place of its content.
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { SERVER_URL } from '@/device/serverUrl';
import { selectMember, type Member } from '@/store/account';
import { useAppSelector, useServices } from '@/store/hooks';
import { SheetScreen } from '../SheetScreen';
import { StatusView } from '../StatusView';

interface Props extends Omit<ComponentProps<typeof SheetScreen>, 'children'> {
  children(member: Member): ReactNode;
}

export function MemberScreen({ children, ...screen }: Props) {
  const navigation = useNavigation();
  const member = useAppSelector(selectMember);
  const { community } = useServices();
  useEffect(() => void community(), [community]);
  if (member && SERVER_URL) return <SheetScreen {...screen}>{children(member)}</SheetScreen>;

  const prompt = SERVER_URL
    ? {
        message:
          'Sign in to share what you are listening to, and to hear what others share. Reading and listening need no account.',
        action: { label: 'Sign in', onPress: () => navigation.navigate('SignIn') },
      }
    : { message: 'The community needs a server, and this build of the app was given none.' };
  return (
    <SheetScreen title={screen.title} back={screen.back}>
      <StatusView icon="people-outline" {...prompt} />
    </SheetScreen>
  );
}
