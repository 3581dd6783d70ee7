// A live preview, then each setting on a label card.
import { useNavigation } from '@react-navigation/native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { LabelCard } from '@/components/LabelCard';
import { SheetScreen } from '@/components/SheetScreen';
import { AyahCard } from '@/components/study/AyahCard';
import { ValueSlider } from '@/components/ValueSlider';
import { BASMALA } from '@/quran/surahText';
import { selectReciter } from '@/store/catalog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { FONT_SIZE, settingsChanged, type Settings } from '@/store/settings';
import { ColorDiscs } from './ColorDiscs';
import { RemindersCard } from './RemindersCard';
import { SwitchCard } from './SwitchCard';

const FONTS = [
  { value: 'AmiriQuran', label: 'Amiri Quran' },
  { value: 'ScheherazadeNew', label: 'Naskh' },
] as const;

const MODES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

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
    <SheetScreen title="Settings" back={false} scroll>
      <AyahCard testID="settings-preview" text={BASMALA} />
      <LabelCard icon="text-outline" label="Font size" value={String(settings.fontSize)}>
        <ValueSlider label="Font size" {...FONT_SIZE} {...bind('fontSize')} />
      </LabelCard>
      <LabelCard icon="create-outline" label="Arabic font">
        <ChoiceChips label="Arabic font" choices={FONTS} {...bind('arabicFont')} />
      </LabelCard>
      <LabelCard icon="color-palette-outline" label="Theme">
        <ColorDiscs {...bind('themeColor')} />
        <ChoiceChips label="Light or dark" choices={MODES} {...bind('themeMode')} />
      </LabelCard>
      <SwitchCard icon="swap-vertical" label="Auto-scroll" {...bind('autoScroll')} />
      <LabelCard
        icon="mic-outline"
        label="Default reciter"
        value={reciter?.name}
        onPress={() => navigate('Reciters')}
      />
      <LabelCard
        icon="language-outline"
        label="Translations"
        onPress={() => navigate('Translations')}
      />
      <LabelCard icon="download-outline" label="Downloads" onPress={() => navigate('Downloads')} />
      <SwitchCard icon="wifi-outline" label="Wi-Fi-only downloads" {...bind('wifiOnly')} />
      <RemindersCard />
      <LabelCard
        icon="information-circle-outline"
        label="Credits"
        onPress={() => navigate('Credits')}
      />
    </SheetScreen>
  );
}
