import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRange, formatRef, parseRange, wholeSurah, type AyahRange } from '@core/reference';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { LabelCard } from '@/components/LabelCard';
import { TextField } from '@/components/TextField';
import { t } from '@/messages';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { listeningChanged } from '@/store/listening';
import { space } from '@/theme/metrics';

export function LoopCard() {
  const store = useAppStore();
  const presentAyah = () => store.getState().nowPlaying.step?.ref ?? { surah: 1, ayah: 1 };
  const presentSurah = () => wholeSurah(presentAyah().surah);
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
    const { from, to } = range ?? { from: presentAyah(), to: presentSurah().to };
    setTyped({ from: formatRef(from), to: formatRef(to) });
  }
  function submit() {
    const parsed = parseRange(typed!.from, typed!.to, presentAyah().surah);
    if ('range' in parsed) setRange(parsed.range);
    else setRefusal({ field: parsed.field, error: t(`failures.${parsed.code}`) });
  }

  return (
    <LabelCard icon="sync-outline" label="Loop" value={range ? formatRange(range) : 'Off'}>
      <View style={styles.buttons}>
        <Button label="Choose ayahs" onPress={edit} style={styles.button} />
        {range ? (
          <Button label="Stop looping" onPress={() => setRange(null)} style={styles.button} />
        ) : (
          <Button
            label="This surah"
            onPress={() => setRange(presentSurah())}
            style={styles.button}
          />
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
