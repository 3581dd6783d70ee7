// Whether a surah plays offline with the current reciter; a tap downloads it.
import { useNavigation } from '@react-navigation/native';
import type { Surah } from '@core/surahs';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toasts';
import { useDownloadCommand } from '@/components/useDownloadCommand';
import { network } from '@/device/network';
import { holdReason, reciterPack } from '@/downloads/pack';
import { t } from '@/messages';
import { surahName } from '@/messages/places';
import { useAppStore } from '@/store/hooks';
import { selectServedReciter, type SurahDownload } from '@/store/surahDownloads';

const ICONS = {
  offered: 'cloud-download-outline',
  queued: 'hourglass-outline',
  done: 'checkmark-circle',
  part: 'contrast-outline',
  failed: 'alert-circle-outline',
  lacking: 'cloud-offline-outline',
} as const;

export function DownloadBadge({ surah, status }: { surah: Surah; status: SurahDownload }) {
  const navigation = useNavigation();
  const store = useAppStore();
  const commandDownloads = useDownloadCommand();

  function download(): void {
    const state = store.getState();
    const offer = reciterPack(selectServedReciter(state)!);
    commandDownloads((manager) => manager.start(offer, [surah.number]));
    const hold = holdReason(network.current(), state.settings.wifiOnly);
    if (hold) showToast(t(`library.holds.${hold}`));
  }

  return (
    <IconButton
      testID={`download-${surah.number}`}
      icon={ICONS[status]}
      label={t(`home.download.${status}`, { surah: surahName(surah.number) })}
      disabled={status === 'lacking'}
      onPress={
        status === 'offered' || status === 'failed'
          ? download
          : () => navigation.navigate('Downloads', { surah: surah.number })
      }
    />
  );
}
