import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { MenuItem } from '@/components/MenuItem';
import { t } from '@/messages';

const LINKS = [
  ['ChangePassword', 'key-outline', 'community.changePassword'],
  ['Blocked', 'ban-outline', 'community.blockedMembers'],
  ['HiddenPosts', 'eye-off-outline', 'community.hiddenPosts'],
  ['Policies', 'document-text-outline', 'community.policies'],
] as const;

export function AccountLinks() {
  const navigation = useNavigation();
  return (
    <View>
      {LINKS.map(([screen, icon, label]) => (
        <MenuItem
          key={screen}
          icon={icon}
          label={t(label)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </View>
  );
}
