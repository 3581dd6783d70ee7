import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { t } from '@/messages';
import { showRef } from '@/messages/places';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function BackToPlaying({ onPress }: { onPress(): void }) {
  const ref = useAppSelector(({ nowPlaying }) => nowPlaying.step?.ref);
  const borderColor = usePalette().star;
  if (!ref) return null;
  return (
    <Button
      icon="locate-outline"
      label={t('player.backTo', { ayah: showRef(ref) })}
      onPress={onPress}
      style={[styles.floating, { borderColor }]}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', bottom: space.s, alignSelf: 'center' },
});
