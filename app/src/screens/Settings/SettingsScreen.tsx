// A live preview, then each setting on a label card.
import { useNavigation } from '@react-navigation/native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { LabelCard } from '@/components/LabelCard';
import { SheetScreen } from '@/components/SheetScreen';
import { AyahCard } from '@/components/study/AyahCard';
import { TranslationText } from '@/components/TranslationText';
import { ValueSlider } from '@/components/ValueSlider';
import { t } from '@/messages';
import { formatNumber } from '@/messages/format';
import { localName } from '@/messages/language';
import { BASMALA } from '@/quran/surahText';
import { selectReciter } from '@/store/catalog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  ARABIC_FONTS,
  FONT_SIZE,
  settingsChanged,
  TRANSLATION_SIZE,
  type Settings,
} from '@/store/settings';
import { ColorDiscs } from './ColorDiscs';
import { DataCard } from './DataCard';
import { LanguageCard } from './LanguageCard';
import { ProblemLogCard } from './ProblemLogCard';
import { RemindersCard } from './RemindersCard';
import { SwitchCard } from '@/components/SwitchCard';

const MODES = ['light', 'dark', 'system'] as const;

export function SettingsScreen() {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const reciter = useAppSelector(selectReciter);
  const bind = <Key extends keyof Settings>(key: Key) => ({
    value: settings[key],
    onChange: (value: Settings[Key]) => void dispatch(settingsChanged({ [key]: value })),
  });

  return (
    <SheetScreen title={t('common.tabs.Settings')} back={false} scroll>
      <AyahCard testID="settings-preview" text={BASMALA}>
        <TranslationText style={{ textAlign: 'center' }}>
          {t('settings.translationSample')}
        </TranslationText>
      </AyahCard>
      <LanguageCard {...bind('language')} />
      <LabelCard
        icon="text-outline"
        label={t('settings.fontSize')}
        value={formatNumber(settings.fontSize)}
      >
        <ValueSlider label={t('settings.fontSize')} {...FONT_SIZE} {...bind('fontSize')} />
      </LabelCard>
      <LabelCard
        icon="reader-outline"
        label={t('settings.translationSize')}
        value={formatNumber(settings.translationSize)}
      >
        <ValueSlider
          label={t('settings.translationSize')}
          {...TRANSLATION_SIZE}
          {...bind('translationSize')}
        />
      </LabelCard>
      <LabelCard icon="create-outline" label={t('settings.arabicFont')}>
        <ChoiceChips
          label={t('settings.arabicFont')}
          choices={ARABIC_FONTS.map((value) => ({ value, label: t(`settings.fonts.${value}`) }))}
          {...bind('arabicFont')}
        />
      </LabelCard>
      <LabelCard icon="color-palette-outline" label={t('settings.theme')}>
        <ColorDiscs {...bind('themeColor')} />
        <ChoiceChips
          label={t('settings.lightOrDark')}
          choices={MODES.map((value) => ({ value, label: t(`settings.modes.${value}`) }))}
          {...bind('themeMode')}
        />
      </LabelCard>
      <SwitchCard icon="swap-vertical" label={t('settings.autoScroll')} {...bind('autoScroll')} />
      <LabelCard
        icon="mic-outline"
        label={t('settings.defaultReciter')}
        value={reciter && localName(reciter.name)}
        onPress={() => navigate('Reciters')}
      />
      <LabelCard
        icon="language-outline"
        label={t('library.translations')}
        onPress={() => navigate('Translations')}
      />
      <LabelCard
        icon="download-outline"
        label={t('library.downloads')}
        onPress={() => navigate('Downloads')}
      />
      <SwitchCard icon="wifi-outline" label={t('settings.wifiOnly')} {...bind('wifiOnly')} />
      <RemindersCard />
      <DataCard />
      <LabelCard
        icon="information-circle-outline"
        label={t('settings.credits')}
        onPress={() => navigate('Credits')}
      />
      <ProblemLogCard />
    </SheetScreen>
  );
}
