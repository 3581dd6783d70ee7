// The native half of DownloadTask, as Android behaves: it writes as bytes arrive, resolves with
// null when paused, and its resume data is the length of the file so far.
import { get } from 'node:http';

export function createNativeDownloadTask(SharedObject) {
  return class extends SharedObject {
    start(url, to) {
      to.write(new Uint8Array());
      return this.resume(url, to, '0');
    }

    resume(url, to, resumeData) {
      this.to = to;
      return new Promise((resolve, reject) => {
        const headers = resumeData === '0' ? {} : { Range: `bytes=${resumeData}-` };
        const fail = (error) => (this.pausing ? resolve(null) : reject(error));
        this.request = get(url, { headers }, (response) => {
          if (response.statusCode >= 300) return fail(new Error(`HTTP ${response.statusCode}`));
          response.on('error', fail).on('end', () => resolve(to.uri));
          response.on('data', (chunk) => {
            to.write(new Uint8Array(chunk), { append: true });
            this.emit('progress', { bytesWritten: to.size, totalBytes: -1 });
          });
        }).on('error', fail);
      });
    }

    pause() {
      this.pausing = true;
      this.request.destroy();
      return { resumeData: String(this.to.size) };
    }

    release() {}
  };
}
