import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Role } from '@core/community';
import { Button } from '@/components/Button';
import { useRefresh } from '@/components/community/useRefresh';
import { IconButton } from '@/components/IconButton';
import { t } from '@/messages';
import { space } from '@/theme/metrics';

export function FeedActions({ role }: { role: Role }) {
  const navigation = useNavigation();
  const refresh = useRefresh();
  return (
    <View style={styles.row}>
      <Button
        icon="create-outline"
        label={t('community.newPost')}
        onPress={() => navigation.navigate('Compose')}
        style={styles.compose}
      />
      <IconButton
        icon="search"
        label={t('community.findMembers')}
        onPress={() => navigation.navigate('FindMembers')}
      />
      {role === 'moderator' && (
        <IconButton
          icon="shield-checkmark-outline"
          label={t('community.moderationQueue')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
      {/* A browser and a screen reader have no pull to refresh. */}
      <IconButton icon="refresh" label={t('community.refresh')} onPress={refresh} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  compose: { flex: 1 },
});
