// Whether a surah plays offline with the current reciter; a tap downloads it.
import { useNavigation } from '@react-navigation/native';
import type { Surah } from '@core/surahs';
import { commandDownloads } from '@/components/commandDownloads';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toasts';
import { network } from '@/device/network';
import { holdReason, reciterPack } from '@/downloads/pack';
import { store } from '@/store';
import { selectReciter } from '@/store/catalog';
import type { SurahDownload } from '@/store/downloads';

const LOOKS = {
  offered: { icon: 'cloud-download-outline', label: 'Download' },
  queued: { icon: 'hourglass-outline', label: 'Downloading' },
  done: { icon: 'checkmark-circle', label: 'Downloaded:' },
  lacking: { icon: 'cloud-offline-outline', label: 'No recording of' },
} as const;

export function DownloadBadge({ surah, status }: { surah: Surah; status: SurahDownload }) {
  const navigation = useNavigation();

  function download(): void {
    const state = store.getState();
    const offer = reciterPack(selectReciter(state)!);
    commandDownloads((manager) => manager.start(offer, [surah.number]));
    const hold = holdReason(network.current(), state.settings.wifiOnly);
    if (hold) showToast(hold);
  }

  return (
    <IconButton
      testID={`download-${surah.number}`}
      icon={LOOKS[status].icon}
      label={`${LOOKS[status].label} ${surah.nameTranslit}`}
      disabled={status === 'lacking'}
      onPress={status === 'offered' ? download : () => navigation.navigate('Downloads')}
    />
  );
}
