// Tabs that stand on a sheet like those of a folder. The active one joins the sheet.
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Tab extends string> {
  tabs: readonly Tab[];
  labelOf(tab: NoInfer<Tab>): string;
  active: Tab;
  onChange(tab: NoInfer<Tab>): void;
}

export function FolderTabs<Tab extends string>({ tabs, labelOf, active, onChange }: Props<Tab>) {
  const palette = usePalette();
  return (
    <View role="tablist" style={styles.row}>
      {tabs.map((tab) => (
        <Tappable
          key={tab}
          role="tab"
          aria-selected={tab === active}
          onPress={() => onChange(tab)}
          style={styles.target}
        >
          <View
            style={[
              styles.tab,
              { backgroundColor: tab === active ? palette.sheet : palette.idleTab },
            ]}
          >
            <AppText
              variant="label"
              tone={tab === active ? 'onColor' : 'onIdleTab'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {labelOf(tab)}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    marginHorizontal: space.xl,
  },
  // A long name takes its room from the short ones.
  target: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 110,
    minHeight: TOUCH,
    justifyContent: 'flex-end',
  },
  tab: {
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  label: { fontSize: 14 },
});
