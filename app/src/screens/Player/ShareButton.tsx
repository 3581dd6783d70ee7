import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@/components/IconButton';

export function ShareButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="share-social-outline"
      label="Share to community"
      onPress={() => navigation.navigate('Compose')}
    />
  );
}
