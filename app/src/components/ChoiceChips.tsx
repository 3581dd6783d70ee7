// One choice among a few, as a row of chips.
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Value> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceChips<Value>({ label, choices, value, onChange }: Props<Value>) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const backgroundColor = chosen ? palette.lifted : palette.deep;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[
              styles.chip,
              {
                backgroundColor,
                borderColor: chosen && palette.dark ? palette.control : backgroundColor,
              },
            ]}
          >
            <AppText variant="label" tone={chosen ? 'accent' : 'onColor'} style={styles.label}>
              {choice.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    paddingHorizontal: space.s,
    borderRadius: radius.chip,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 15 },
});
