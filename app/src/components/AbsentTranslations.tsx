// Says in the Reader why a ticked translation is not shown, and offers to fetch it again.
import { StyleSheet, View } from 'react-native';
import { describePack } from '@/downloads/describe';
import { isActive, packId, textPack } from '@/downloads/pack';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { localName } from '@/messages/language';
import { selectServed } from '@/store/catalog';
import { selectPacks } from '@/store/downloads';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { editionHidden } from '@/store/translations';
import { space } from '@/theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNote } from './ErrorNote';
import { useDownloadCommand } from './useDownloadCommand';
import { useDownloadHold } from './useDownloadHold';

function AbsentTranslation({ id }: { id: string }) {
  const dispatch = useAppDispatch();
  const commandDownloads = useDownloadCommand();
  const hold = useDownloadHold();
  const pack = useAppSelector((state) => selectPacks(state)[packId('translationText', id)]);
  const edition = useAppSelector((state) =>
    selectServed(state).editions.find((one) => one.id === id),
  );
  const offer = edition?.available ? textPack(edition) : pack;
  const name = localName(pack?.name ?? (edition ? textPack(edition).name : id));

  if (pack && isActive(pack)) {
    return (
      <AppText role="status" variant="caption" tone="accent" style={styles.notice}>
        {t('library.textOnItsWay', { name, status: describePack(pack, hold) })}
      </AppText>
    );
  }
  const reason = pack?.problem && describeFailure(pack.problem);
  return (
    <View style={styles.notice}>
      <ErrorNote
        message={
          reason
            ? t('reader.translationNotShown', { reason })
            : t('library.textNotInstalled', { name })
        }
      />
      <View style={styles.buttons}>
        <Button label={t('library.hideTranslation')} onPress={() => dispatch(editionHidden(id))} />
        {offer && (
          <Button
            label={t('common.tryAgain')}
            onPress={() => commandDownloads((manager) => manager.start(offer))}
          />
        )}
      </View>
    </View>
  );
}

export function AbsentTranslations() {
  const { installed, shownIds } = useAppSelector((state) => state.translations);
  return shownIds
    .filter((id) => !installed.some((edition) => edition.id === id))
    .map((id) => <AbsentTranslation key={id} id={id} />);
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.m, paddingVertical: space.xs, gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.s },
});
