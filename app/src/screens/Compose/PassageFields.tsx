// The ayahs and the reciter of a post. With the three numbers left empty it is a caption alone.
import { useState } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { PostContent } from '@core/community';
import { SURAHS } from '@core/surahs';
import { readAyahs, recitersOf, type Draft } from '@/community/draft';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { LabelCard } from '@/components/LabelCard';
import { MenuItem } from '@/components/MenuItem';
import { t } from '@/messages';
import { localName } from '@/messages/language';
import { surahName } from '@/messages/places';
import { selectServed } from '@/store/catalog';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';

const NUMBERS = ['surah', 'ayahFrom', 'ayahTo'] as const;

export function PassageFields({ control }: { control: Control<Draft, unknown, PostContent> }) {
  const [choosing, setChoosing] = useState(false);
  const { reciters } = useAppSelector(selectServed);
  const { errors } = useFormState({ control });
  const { field: reciter } = useController({ control, name: 'reciterId' });
  const ayahs = readAyahs(useWatch({ control }) as Draft);
  const able = recitersOf(reciters, ayahs);
  const surah = SURAHS[(ayahs.surah ?? 0) - 1];
  const fault = NUMBERS.find((name) => errors[name]);
  return (
    <>
      <AppText variant={surah ? 'title' : 'body'} style={styles.heading}>
        {surah ? surahName(surah.number) : t('community.chooseAyahs')}
      </AppText>
      <View style={styles.row}>
        {NUMBERS.map((field) => (
          // The message goes under the row, where it has room.
          <FormField
            key={field}
            name={field}
            label={t(`community.passage.${field}`)}
            control={control}
            inputMode="numeric"
            selectTextOnFocus
            error={null}
            aria-invalid={field === fault}
            style={styles.number}
          />
        ))}
      </View>
      <ErrorNote
        message={
          fault &&
          t('community.fieldFault', {
            field: t(`community.passage.${fault}`),
            fault: errors[fault]?.message ?? '',
          })
        }
      />
      <LabelCard
        icon="mic-outline"
        label={t('community.reciter')}
        value={localName(reciters.find(({ id }) => id === reciter.value)?.name ?? '')}
        onPress={() => setChoosing(true)}
      />
      <ErrorNote message={errors.reciterId?.message} />
      {choosing && (
        <Dialog title={t('community.reciter')} onClose={() => setChoosing(false)}>
          {able.length === 0 && <AppText>{t('community.noRecordings')}</AppText>}
          {able.map(({ id, name, style }) => (
            <MenuItem
              key={id}
              role="radio"
              aria-checked={id === reciter.value}
              icon={id === reciter.value ? 'radio-button-on' : 'radio-button-off'}
              label={[name, style].map(localName).join(t('common.detailSeparator'))}
              onPress={() => {
                reciter.onChange(id);
                setChoosing(false);
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { textAlign: 'center' },
  row: { flexDirection: 'row', gap: space.s, alignItems: 'flex-end' },
  number: { flex: 1 },
});
