import { StyleSheet } from 'react-native';
import { t } from '@/messages';
import { formatNumber } from '@/messages/format';
import { space, TOUCH } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  count: number;
}

export function CountButton({ icon, label, count, ...rest }: Props) {
  return (
    <Tappable
      aria-label={t('community.counted', { label, number: count })}
      {...rest}
      style={styles.button}
    >
      <Icon name={icon} />
      <AppText variant="label" maxFontSizeMultiplier={1.4}>
        {formatNumber(count)}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    paddingEnd: space.m,
    flexDirection: 'row',
    gap: space.xs,
    alignItems: 'center',
  },
});
