import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Edition } from '@core/media';
import { AppText } from '@/components/AppText';
import { ChoiceRow } from '@/components/ChoiceRow';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toasts';
import { useDownloadCommand } from '@/components/useDownloadCommand';
import { useDownloadHold } from '@/components/useDownloadHold';
import { describePack } from '@/downloads/describe';
import { packId, textPack } from '@/downloads/pack';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { joinDetails } from '@/messages/format';
import { selectPacks } from '@/store/downloads';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { editionHidden, editionShown, MAX_SHOWN } from '@/store/translations';
import { space } from '@/theme/metrics';
import { languageTitle, matches, ordered, type EditionListProps } from './editionList';

export function TextEditions({ editions, lacking }: EditionListProps) {
  const dispatch = useAppDispatch();
  const { installed, shownIds } = useAppSelector((state) => state.translations);
  const packs = useAppSelector(selectPacks);
  const hold = useDownloadHold();
  const commandDownloads = useDownloadCommand();
  // Those shown on opening lead the list, and no row moves when it is tapped.
  const [leadingIds] = useState(shownIds);
  const [typed, setTyped] = useState('');

  const isInstalled = ({ id }: Edition) => installed.some((one) => one.id === id);
  const isUsable = (edition: Edition) => edition.available || isInstalled(edition);
  const rank = (edition: Edition) => (leadingIds.includes(edition.id) ? 2 : +isUsable(edition));

  function status(edition: Edition): string {
    if (isInstalled(edition)) return t('library.onDevice');
    if (!edition.available) return lacking;
    const pack = packs[packId('translationText', edition.id)] ?? textPack(edition);
    return pack.problem ? describeFailure(pack.problem) : describePack(pack, hold);
  }

  function toggle(id: string): void {
    if (shownIds.includes(id)) return void dispatch(editionHidden(id));
    if (shownIds.length >= MAX_SHOWN) return showToast(t('library.tooManyShown'));
    dispatch(editionShown(id));
    const absent = editions.find((edition) => edition.id === id && !isInstalled(edition));
    if (absent) commandDownloads((manager) => manager.start(textPack(absent)));
  }

  // An edition that the server has dropped can still be read and unticked.
  const unlisted = installed.filter(
    (one) => !editions.some(({ id }) => id === one.id) && matches(typed, one),
  );
  const found = editions.filter((edition) => matches(typed, edition));

  return (
    <>
      <TextField
        hideLabel
        label={t('library.findLanguage')}
        placeholder={t('library.findLanguage')}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        style={styles.field}
      />
      {found.length + unlisted.length === 0 && (
        <AppText aria-live="polite" style={styles.none}>
          {t('library.noSuchLanguage')}
        </AppText>
      )}
      {ordered(found, rank).map((edition) => (
        <ChoiceRow
          key={edition.id}
          testID={`edition-${edition.id}`}
          role="checkbox"
          entry={edition}
          title={languageTitle(edition)}
          detail={joinDetails(edition.name, status(edition))}
          chosen={shownIds.includes(edition.id)}
          disabled={!isUsable(edition) && !shownIds.includes(edition.id)}
          onPress={() => toggle(edition.id)}
        />
      ))}
      {unlisted.map((edition) => (
        <ChoiceRow
          key={edition.id}
          role="checkbox"
          entry={edition}
          title={edition.name}
          detail={t('library.onDevice')}
          chosen={shownIds.includes(edition.id)}
          onPress={() => toggle(edition.id)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.m, marginBottom: space.s },
  none: { padding: space.l, textAlign: 'center' },
});
