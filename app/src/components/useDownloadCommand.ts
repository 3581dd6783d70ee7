import type { DownloadManager } from '@/downloads/manager';
import { t } from '@/messages';
import { useServices } from '@/store/hooks';
import { showToast } from './Toasts';

/** Gives a command to the download manager, which loads first if need be. */
export function useDownloadCommand() {
  const { downloads } = useServices();
  return (command: (manager: DownloadManager) => unknown) =>
    void downloads().then(command, () => showToast(t('failures.downloadsNotLoaded')));
}
