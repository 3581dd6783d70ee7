import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatRef, parseRange, wholeSurah, type AyahRef } from '@core/reference';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { SwitchCard } from '@/components/SwitchCard';
import { CodedError } from '@/failures/Failure';
import { t } from '@/messages';
import { joinDetails } from '@/messages/format';
import { showRange } from '@/messages/places';
import { REPEAT_FOREVER } from '@/playback/options';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listeningChanged } from '@/store/listening';
import { space } from '@/theme/metrics';
import { countChoices, describeCount } from './counts';
import { Option } from './Option';

interface Props {
  /** Where Play would start. */
  at: AyahRef;
  onLoop(): void;
}

export function LoopOption(props: Props) {
  const { range, loopCount, buildUp } = useAppSelector(({ listening }) => listening);
  const rounds = loopCount !== REPEAT_FOREVER && describeCount(loopCount);
  return (
    <Option
      icon="sync-outline"
      label={t('player.loop.title')}
      value={
        range
          ? joinDetails(showRange(range), rounds, buildUp && t('player.loop.buildUp'))
          : t('player.off')
      }
    >
      {(close) => <LoopDialog {...props} onClose={close} />}
    </Option>
  );
}

function LoopDialog({ at, onLoop, onClose }: Props & { onClose(): void }) {
  const dispatch = useAppDispatch();
  const { range, loopCount, buildUp } = useAppSelector(({ listening }) => listening);
  const surah = wholeSurah(at.surah);
  const { from, to } = range ?? { from: at, to: surah.to };
  const { control, submit, setValue } = useAppForm({
    defaultValues: { from: formatRef(from), to: formatRef(to), loopCount, buildUp },
    async onSubmit({ from, to, ...chosen }) {
      const parsed = parseRange(from, to, at.surah);
      if (!('range' in parsed)) throw new CodedError(parsed.code, { field: parsed.field });
      onLoop();
      dispatch(listeningChanged({ range: parsed.range, ...chosen }));
      onClose();
    },
  });
  const { field: rounds } = useController({ control, name: 'loopCount' });
  const { field: building } = useController({ control, name: 'buildUp' });
  const ends = ['from', 'to'] as const;

  function stop() {
    dispatch(listeningChanged({ range: null }));
    onClose();
  }
  return (
    <Dialog
      title={t('player.loop.dialog')}
      closeLabel={t('common.cancel')}
      onClose={onClose}
      actions={
        <>
          {range && <Button label={t('player.loop.stop')} onPress={stop} />}
          <Button kind="primary" label={t('player.loop.start')} onPress={submit} />
        </>
      }
    >
      <View style={styles.ends}>
        {ends.map((name) => (
          <View key={name} style={styles.end}>
            <FormField
              control={control}
              name={name}
              label={t(`player.loop.${name}`)}
              keyboardType="numbers-and-punctuation"
              selectTextOnFocus
              onSubmitEditing={submit}
            />
          </View>
        ))}
      </View>
      <Button
        label={t('player.loop.thisSurah')}
        onPress={() => ends.forEach((name) => setValue(name, formatRef(surah[name])))}
      />
      <AppText variant="label">{t('player.loop.rounds')}</AppText>
      <ChoiceChips
        label={t('player.loop.rounds')}
        choices={countChoices()}
        value={rounds.value}
        onChange={rounds.onChange}
      />
      <SwitchCard
        icon="layers-outline"
        label={t('player.loop.buildUp')}
        value={building.value}
        onChange={building.onChange}
      />
      <AppText variant="caption">{t('player.loop.buildUpHint')}</AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', gap: space.s },
  end: { flex: 1 },
});
