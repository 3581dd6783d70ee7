import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRange, formatRef, inPlainDigits, parseRange, type AyahRange } from '@core/reference';
import { getSurah } from '@core/surahs';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { LabelCard } from '@/components/LabelCard';
import { TextField } from '@/components/TextField';
import { store } from '@/store';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listeningChanged } from '@/store/listening';
import { space } from '@/theme/metrics';

const presentAyah = () => store.getState().nowPlaying.step?.ref ?? { surah: 1, ayah: 1 };

function wholeSurah(): AyahRange {
  const { surah } = presentAyah();
  return { from: { surah, ayah: 1 }, to: { surah, ayah: getSurah(surah).ayahCount } };
}

export function LoopCard() {
  const dispatch = useAppDispatch();
  const range = useAppSelector(({ listening }) => listening.range);
  const [typed, setTyped] = useState<{ from: string; to: string } | null>(null);
  const [refusal, setRefusal] = useState<{ field: string; error: string } | null>(null);

  function setRange(range: AyahRange | null) {
    dispatch(listeningChanged({ range }));
    close();
  }
  function close() {
    setTyped(null);
    setRefusal(null);
  }
  function edit() {
    const { from, to } = range ?? { from: presentAyah(), to: wholeSurah().to };
    setTyped({ from: formatRef(from), to: formatRef(to) });
  }
  function submit() {
    // A bare number is an ayah of the playing surah here, not a surah as in quick-jump.
    const full = (text: string) =>
      /^\d+$/.test(inPlainDigits(text)) ? `${presentAyah().surah}:${text}` : text;
    const parsed = parseRange(full(typed!.from), full(typed!.to));
    if ('range' in parsed) setRange(parsed.range);
    else setRefusal(parsed);
  }

  return (
    <LabelCard icon="sync-outline" label="Loop" value={range ? formatRange(range) : 'Off'}>
      <View style={styles.buttons}>
        <Button label="Choose ayahs" onPress={edit} style={styles.button} />
        {range ? (
          <Button label="Stop looping" onPress={() => setRange(null)} style={styles.button} />
        ) : (
          <Button label="This surah" onPress={() => setRange(wholeSurah())} style={styles.button} />
        )}
      </View>
      {typed && (
        <Dialog
          title="Loop a range"
          closeLabel="Cancel"
          onClose={close}
          actions={<Button kind="primary" label="Loop" onPress={submit} />}
        >
          {(['from', 'to'] as const).map((field) => (
            <TextField
              key={field}
              label={field === 'from' ? 'From' : 'To'}
              keyboardType="numbers-and-punctuation"
              selectTextOnFocus
              value={typed[field]}
              onChangeText={(text) => setTyped({ ...typed, [field]: text })}
              onSubmitEditing={submit}
              error={refusal?.field === field ? refusal.error : null}
            />
          ))}
        </Dialog>
      )}
    </LabelCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  button: { flexGrow: 1 },
});
