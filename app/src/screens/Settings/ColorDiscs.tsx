import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { t } from '@/messages';
import { THEME_COLORS, type Settings } from '@/store/settings';
import { TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

type Color = Settings['themeColor'];

export function ColorDiscs({ value, onChange }: { value: Color; onChange(color: Color): void }) {
  const borderColor = usePalette().onColor;
  return (
    <View role="radiogroup" aria-label={t('settings.colour')} style={styles.row}>
      {THEME_COLORS.map((color) => (
        <Tappable
          key={color}
          role="radio"
          aria-label={t(`settings.colours.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.disc, { backgroundColor: color, borderColor }]}
        >
          {color === value && <Icon name="checkmark" />}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  disc: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
