import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SlimPlayer } from '@/components/player/SlimPlayer';
import { Tappable } from '@/components/Tappable';
import { t } from '@/messages';
import { column, radius, space, TOUCH } from '@/theme/metrics';
import { useLowScreen } from '@/theme/useLowScreen';
import { usePalette } from '@/theme/usePalette';

const ICONS = {
  Quran: 'book',
  Search: 'search',
  Memorize: 'school',
  Community: 'people',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const low = useLowScreen();
  return (
    <View style={[styles.foot, { backgroundColor: palette.card, paddingBottom: insets.bottom }]}>
      <View style={{ backgroundColor: palette.base }}>
        <SlimPlayer />
      </View>
      <View role="tablist" style={[styles.bar, low && styles.lowBar]}>
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const tab = name as keyof typeof ICONS;
          const icon = ICONS[tab];
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, low && styles.lowTab]}
            >
              <View style={[styles.icon, active && { backgroundColor: palette.deep }]}>
                <Icon name={active ? icon : `${icon}-outline`} />
              </View>
              <AppText
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {t(`common.tabs.${tab}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: Platform.OS === 'web' ? ({ order: 1 } as ViewStyle) : {},
  lowBar: { height: TOUCH },
  lowTab: { flexDirection: 'row', gap: space.xs },
  bar: { ...column, height: 70, flexDirection: 'row' },
  tab: { flex: 1, gap: 2, alignItems: 'center', justifyContent: 'center' },
  icon: {
    width: 52,
    height: 32,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 12 },
});
