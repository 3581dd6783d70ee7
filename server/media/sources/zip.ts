import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { getFileNameLowLevel, openPromise, type Entry, type ZipFile } from 'yauzl';
import { isSystemError, OperatorError } from '../../OperatorError';
import { MAX_ZIP_ENTRIES, tooLarge } from '../limits';
import { listedFiles, type FileSet, type ListedFile } from './FileSet';

const UTF8_FLAG = 0x800;

function refuseZip(error: Error): never {
  if (error instanceof OperatorError || isSystemError(error)) throw error;
  throw new OperatorError(`the zip cannot be read (${error.message})`);
}

async function readEntry(zip: ZipFile, entry: Entry, limit: number): Promise<Buffer> {
  // yauzl stops an entry that unpacks to more than it declares.
  if (entry.uncompressedSize > limit) throw tooLarge(limit);
  const content = await buffer(await zip.openReadStreamPromise(entry));
  if (crc32(content) !== entry.crc32) throw new OperatorError('it is damaged inside the zip');
  return content;
}

export async function openZip(path: string): Promise<FileSet> {
  // Undecoded names spare a good zip from being rejected for one oddly named entry.
  const zip = await openPromise(path, { autoClose: false, decodeStrings: false }).catch(refuseZip);
  const files: ListedFile[] = [];
  try {
    if (zip.entryCount > MAX_ZIP_ENTRIES) {
      throw new OperatorError(`the zip is over the limit of ${MAX_ZIP_ENTRIES} entries`);
    }
    for await (const entry of zip.eachEntry()) {
      const { generalPurposeBitFlag, fileNameRaw, extraFields, uncompressedSize: bytes } = entry;
      // Macs write UTF-8 names without saying so.
      const flags = generalPurposeBitFlag | (isUtf8(fileNameRaw) ? UTF8_FLAG : 0);
      const path = getFileNameLowLevel(flags, fileNameRaw, extraFields, false);
      const read = (limit: number) => readEntry(zip, entry, limit).catch(refuseZip);
      if (!path.endsWith('/')) files.push({ path, bytes, read });
    }
  } catch (error) {
    zip.close();
    refuseZip(error as Error);
  }
  return listedFiles(files, async () => {
    const closed = once(zip, 'close');
    zip.close();
    await closed;
  });
}
