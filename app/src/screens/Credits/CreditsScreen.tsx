// Who made the text, fonts, recordings and translations, and on what terms.
import { SectionList, StyleSheet } from 'react-native';
import type { Edition, Reciter } from '@core/media';
import { AppText } from '@/components/AppText';
import { SheetScreen } from '@/components/SheetScreen';
import { t } from '@/messages';
import { LANGUAGES } from '@/messages/catalogues';
import { localName } from '@/messages/language';
import { selectCatalog } from '@/store/catalog';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { fontCredits, textCredits, type Credit } from './bundledCredits';
import { CreditCard } from './CreditCard';

const creditsOf = (entries: (Reciter | Edition)[]): Credit[] =>
  entries
    .filter(({ available }) => available)
    .map((entry) => ({
      name: `${localName(entry.name)} (${localName('style' in entry ? entry.style : entry.languageEnglish)})`,
      notice: [entry.credit, entry.terms].filter(Boolean).join(' '),
    }));

export function CreditsScreen() {
  const { reciters, editions } = useAppSelector(selectCatalog);
  const sections = [
    { title: t('settings.credited.text'), data: textCredits() },
    { title: t('settings.credited.fonts'), data: fontCredits() },
    {
      title: t('settings.credited.interface'),
      data: [
        {
          name: LANGUAGES.map(({ name }) => name).join(t('common.listSeparator')),
          notice: t('settings.modelTranslated'),
        },
      ],
    },
    { title: t('settings.credited.recordings'), data: creditsOf(reciters) },
    { title: t('library.translations'), data: creditsOf(editions) },
  ].filter(({ data }) => data.length > 0);
  return (
    <SheetScreen title={t('settings.credits')}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="title">
            {section.title}
          </AppText>
        )}
        renderItem={({ item }) => <CreditCard {...item} />}
        contentContainerStyle={styles.content}
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.l, gap: space.s } });
