import type { DownloadManager } from '@/downloads/manager';
import { showToast } from './Toasts';

/** Loads the download manager if need be, and from then on shows its problems as toasts. */
export function commandDownloads(command: (manager: DownloadManager) => unknown): void {
  import('@/store/downloadManager').then(
    ({ manager, problemListeners }) => {
      problemListeners.add(showToast);
      command(manager);
    },
    () => showToast("Couldn't start. Check your connection."),
  );
}
