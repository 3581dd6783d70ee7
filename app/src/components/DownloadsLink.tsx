import { useNavigation } from '@react-navigation/native';
import { t } from '@/messages';
import { IconButton } from './IconButton';

/** For a picker's header. */
export function DownloadsLink() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cloud-download-outline"
      size={26}
      label={t('library.downloads')}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
