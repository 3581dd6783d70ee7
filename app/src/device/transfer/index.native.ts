import { DownloadTask, File, Paths, type DownloadPauseState } from 'expo-file-system';
// The current API hashes on the JavaScript thread, which would hold up the highlight.
import { getInfoAsync } from 'expo-file-system/legacy';
import { downloadedFiles } from '../files';
import { DamagedFileError, requestFailure, type Transfer } from './Transfer';

/** By path. */
const paused = new Map<string, DownloadPauseState>();

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** Both phones give the status only in their words: "HTTP 404" and "server returned HTTP 404". */
function rethrow(error: Error): never {
  throw requestFailure(Number(/HTTP (\d{3})/.exec(error.message)?.[1]));
}

export const transfer: Transfer = {
  async download({ url, path, bytes, md5 }, { signal, onProgress }) {
    if (signal.aborted) throw new Error('Paused');
    // Audio that the server has replaced has another address.
    if (paused.get(path)?.url !== url) transfer.discardPartial(path);
    const earlier = paused.get(path);
    paused.delete(path);
    const draft = earlier ? new File(earlier.fileUri) : downloadedFiles.draft();
    // A background session on iOS would go on over mobile data while the app is suspended.
    const options = { sessionType: 'foreground' } as const;
    const task = earlier
      ? DownloadTask.fromSavable(earlier, options)
      : new DownloadTask(url, draft, options);

    // Never cancel(): on Android a task cancelled in mid-read does not settle.
    const pause = () => task.state === 'active' && task.pause();
    signal.addEventListener('abort', pause);
    const progress = task.addListener('progress', ({ bytesWritten }) =>
      bytesWritten > bytes ? pause() : onProgress(bytesWritten),
    );

    try {
      const finished = await (earlier ? task.resumeAsync() : task.downloadAsync()).catch(rethrow);
      if (!finished && signal.aborted) {
        const state = task.savable();
        if (state.resumeData) paused.set(path, state);
        throw new Error('Paused');
      }
      const info = finished?.size === bytes && (await getInfoAsync(draft.uri, { md5: true }));
      if (!info || !info.exists || info.md5 !== md5) throw new DamagedFileError();
      downloadedFiles.publish(draft, path);
    } finally {
      signal.removeEventListener('abort', pause);
      progress.remove();
      task.release();
      if (!paused.has(path)) deleteIfPresent(draft);
    }
  },

  discardPartial(pathStart) {
    for (const [path, { fileUri }] of paused) {
      if (!path.startsWith(pathStart)) continue;
      paused.delete(path);
      deleteIfPresent(new File(fileUri));
    }
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
