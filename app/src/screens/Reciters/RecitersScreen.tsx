// Picks the reciter. Playback follows the store, so the choice is heard at once.
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/ChoiceRow';
import { DownloadsLink } from '@/components/DownloadsLink';
import { SheetScreen } from '@/components/SheetScreen';
import { usePickerCatalog } from '@/components/usePickerCatalog';
import { describeSize } from '@/downloads/describe';
import { joinDetails } from '@/messages/format';
import { selectReciter } from '@/store/catalog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listeningChanged } from '@/store/listening';
import { space } from '@/theme/metrics';

const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function RecitersScreen() {
  const dispatch = useAppDispatch();
  const { reciters, lacking } = usePickerCatalog();
  const chosenId = useAppSelector((state) => selectReciter(state)?.id);
  const heldFirst = [...reciters].sort((a, b) => Number(b.available) - Number(a.available));
  return (
    <SheetScreen title="Reciters" actions={<DownloadsLink />}>
      <ScrollView contentContainerStyle={styles.list}>
        <View role="radiogroup" aria-label="Reciter">
          {heldFirst.map((reciter) => (
            <ChoiceRow
              key={reciter.id}
              testID={`reciter-${reciter.id}`}
              role="radio"
              entry={reciter}
              title={reciter.name}
              detail={joinDetails(
                capitalized(reciter.style),
                describeSize(reciter),
                !reciter.available && lacking,
              )}
              chosen={reciter.id === chosenId}
              disabled={!reciter.available}
              onPress={() => dispatch(listeningChanged({ reciterId: reciter.id }))}
            />
          ))}
        </View>
      </ScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.l },
});
