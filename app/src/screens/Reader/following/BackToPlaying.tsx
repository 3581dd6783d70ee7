import { StyleSheet } from 'react-native';
import { formatRef } from '@core/reference';
import { Button } from '@/components/Button';
import { t } from '@/messages';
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
      label={t('player.backTo', { ayah: formatRef(ref) })}
      onPress={onPress}
      style={[styles.floating, { borderColor }]}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', bottom: space.s, alignSelf: 'center' },
});
