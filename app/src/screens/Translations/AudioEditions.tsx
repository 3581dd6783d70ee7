import { View } from 'react-native';
import { ChoiceRow } from '@/components/ChoiceRow';
import { StatusView } from '@/components/StatusView';
import { describeSize } from '@/downloads/describe';
import { t } from '@/messages';
import { joinDetails } from '@/messages/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { audioEditionChosen } from '@/store/translations';
import { languageTitle, ordered, type EditionListProps } from './editionList';

export function AudioEditions({ editions, lacking }: EditionListProps) {
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector((state) => state.translations.audioEditionId);
  const spoken = editions.filter(({ hasAudio }) => hasAudio);
  if (spoken.length === 0) {
    return (
      <StatusView icon="volume-mute-outline" message={t('library.noSpoken', { reason: lacking })} />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('library.audioTranslation')}>
      {ordered(spoken, () => 0).map((edition) => (
        <ChoiceRow
          key={edition.id}
          testID={`audio-edition-${edition.id}`}
          role="radio"
          entry={edition}
          title={languageTitle(edition)}
          detail={joinDetails(edition.name, edition.audio && describeSize(edition.audio))}
          chosen={edition.id === chosenId}
          onPress={() => dispatch(audioEditionChosen(edition.id))}
        />
      ))}
    </View>
  );
}
