// The coloured bar at the top of a screen, clear of the status bar.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/messages';
import { column, space, TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { ArabicTitle } from './ArabicTitle';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  /** For a surah's name in Arabic. */
  calligraphy?: boolean;
  /** Drawn after the title. */
  titleAside?: ReactNode;
  /** The tabs' own screens pass false. */
  back?: boolean;
  actions?: ReactNode;
}

export function Header({ title, calligraphy, titleAside, back = true, actions }: HeaderProps) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: usePalette().base, paddingTop: top }}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {back && (
            <IconButton
              icon="arrow-back"
              size={26}
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
        </View>
        <View style={styles.title}>
          {calligraphy ? (
            <View accessible role="heading" aria-label={title}>
              <ArabicTitle size={28}>{title}</ArabicTitle>
            </View>
          ) : (
            <AppText role="heading" variant="title" numberOfLines={1} style={styles.text}>
              {title}
            </AppText>
          )}
          {titleAside}
        </View>
        <View style={styles.side}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    minHeight: 65,
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: { minWidth: TOUCH, flexDirection: 'row' },
  title: {
    flex: 1,
    flexDirection: 'row',
    gap: space.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flexShrink: 1 },
});
