// The native half of DownloadTask. On both phones it resolves with null when paused.
// Android writes the file as bytes arrive, and resumes from its length. iOS writes it only when it
// is whole, and answers a pause later, with resume data that holds the part that has come.
import { get } from 'node:http';

export function createNativeDownloadTask(SharedObject, platform) {
  const isIos = platform === 'ios';
  return class extends SharedObject {
    start(url, to) {
      return this.fetch(url, to, Buffer.alloc(0));
    }

    resume(url, to, resumeData) {
      const part = isIos
        ? Buffer.from(resumeData, 'base64')
        : Buffer.from(to.bytesSync()).subarray(0, Number(resumeData));
      return this.fetch(url, to, part);
    }

    fetch(url, to, part) {
      this.received = part;
      const write = () => to.write(new Uint8Array(this.received));
      return new Promise((resolve, reject) => {
        const headers = part.length > 0 ? { Range: `bytes=${part.length}-` } : {};
        const fail = (error) => (this.pausing ? resolve(null) : reject(error));
        this.request = get(url, { headers }, (response) => {
          const status = `${isIos ? 'server returned ' : ''}HTTP ${response.statusCode}`;
          if (response.statusCode >= 300) return fail(new Error(`Unable to download: ${status}`));
          response.on('error', fail).on('end', () => (write(), resolve(to.uri)));
          response.on('data', (chunk) => {
            this.received = Buffer.concat([this.received, chunk]);
            if (!isIos) write();
            this.emit('progress', { bytesWritten: this.received.length, totalBytes: -1 });
          });
        }).on('error', fail);
      });
    }

    pause() {
      this.pausing = true;
      this.request.destroy();
      if (!isIos) return { resumeData: String(this.received.length) };
      const resumeData = this.received.toString('base64') || null;
      return new Promise((resolve) => setTimeout(resolve, 10, { resumeData }));
    }

    release() {}
  };
}
