// A member's picture, over their initial for when there is none or it cannot be loaded.
import { Image, StyleSheet, View } from 'react-native';
import { avatarPath, type Author } from '@core/community';
import { onServer } from '@/device/serverUrl';
import { usePalette } from '@/theme/usePalette';
import { AppText } from '../AppText';

export function Avatar({ of, size = 40 }: { of: Author; size?: number }) {
  const { deep, star } = usePalette();
  const [initial = ''] = of.displayName;
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: deep, borderColor: star }]}
    >
      <AppText variant="label" allowFontScaling={false} style={{ fontSize: size * 0.42 }}>
        {initial.toUpperCase()}
      </AppText>
      {of.avatarKey && (
        <Image
          source={{ uri: onServer(avatarPath(of.avatarKey)) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: 999,
    borderWidth: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
