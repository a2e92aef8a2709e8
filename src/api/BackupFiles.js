import {
  CachesDirectoryPath,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {AppError} from '../utils/app_error';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

function assertFileSize(size) {
  if (size > MAX_FILE_BYTES) {
    const message = `The file has ${size} bytes; the limit is ${MAX_FILE_BYTES}`;
    throw new AppError('backupTooLarge', message);
  }
}

function convertError(error) {
  if (error instanceof AppError) {
    return error;
  }
  const isCancelled = error.code === errorCodes.OPERATION_CANCELED;
  return new AppError(isCancelled ? 'cancelled' : 'fileFailed', error.message);
}

// The OS clears the cache directory, so a file that remains is no failure.
function removeCachedFile(path) {
  return unlink(path).catch(() => {});
}

/** Reads and writes a file that the user chooses. Cancelling rejects with `cancelled`. */
export class BackupFiles {
  async saveText(fileName, text) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    try {
      await writeFile(path, text, 'utf8');
      assertFileSize((await stat(path)).size);
      const [{error}] = await saveDocuments({
        sourceUris: [`file://${encodeURI(path)}`],
        mimeType: 'application/json',
        fileName,
        copy: true,
      });
      if (error) {
        throw new Error(error);
      }
    } catch (error) {
      throw convertError(error);
    } finally {
      await removeCachedFile(path);
    }
  }

  async readText() {
    let path;
    try {
      // Android providers report JSON under several types, so none is filtered.
      const [{uri, size}] = await pick();
      assertFileSize(size);
      const [copy] = await keepLocalCopy({
        files: [{uri, fileName: 'import.json'}],
        destination: 'cachesDirectory',
      });
      if (copy.status !== 'success') {
        throw new Error(copy.copyError);
      }
      path = decodeURI(copy.localUri);
      // A provider may report no size.
      assertFileSize((await stat(path)).size);
      return await readFile(path, 'utf8');
    } catch (error) {
      throw convertError(error);
    } finally {
      if (path) {
        await removeCachedFile(path);
      }
    }
  }
}
