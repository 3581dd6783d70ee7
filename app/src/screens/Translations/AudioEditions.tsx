// Picks the translation to hear: a recording, or an installed text that a voice on the device reads.
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ChoiceRow';
import { speech } from '@/device/speech';
import { voiceFor } from '@/device/speech/Speech';
import { describeSize } from '@/downloads/describe';
import { t } from '@/messages';
import { joinDetails } from '@/messages/format';
import { deviceApi } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { audioEditionChosen } from '@/store/translations';
import { languageTitle, ordered, type EditionListProps } from './editionList';

const { useVoicesQuery } = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    voices: build.query<Awaited<ReturnType<typeof speech.voices>>, void>({
      query: () => speech.voices,
    }),
  }),
});

export function AudioEditions({ editions }: EditionListProps) {
  const dispatch = useAppDispatch();
  const { audioEditionId, installed } = useAppSelector((state) => state.translations);
  const { data: voices = [], isLoading } = useVoicesQuery();
  const offered = editions.filter(
    ({ id, hasAudio }) => hasAudio || installed.some((one) => one.id === id),
  );

  function describeVoice(language: string) {
    if (voiceFor(voices, language)) return t('player.spoken.synthetic');
    if (isLoading) return t('common.loading');
    return t(language === 'ar' ? 'player.spoken.noVoiceForArabic' : 'player.spoken.noVoice');
  }
  return (
    <View role="radiogroup" aria-label={t('player.spoken.title')}>
      <ChoiceRow
        role="radio"
        entry={{ name: t('player.spoken.followText') }}
        title={t('player.spoken.followText')}
        chosen={audioEditionId === null}
        onPress={() => dispatch(audioEditionChosen(null))}
      />
      {ordered(offered, () => 0).map((edition) => (
        <ChoiceRow
          key={edition.id}
          testID={`audio-edition-${edition.id}`}
          role="radio"
          entry={edition}
          title={languageTitle(edition)}
          detail={
            edition.audio
              ? joinDetails(edition.name, t('player.spoken.recording'), describeSize(edition.audio))
              : joinDetails(edition.name, describeVoice(edition.language))
          }
          chosen={edition.id === audioEditionId}
          disabled={!edition.audio && !voiceFor(voices, edition.language)}
          onPress={() => dispatch(audioEditionChosen(edition.id))}
        />
      ))}
    </View>
  );
}
