// @react-native-documents/picker, over `device.pickedFile` and `device.savedFiles`.
import fs from 'node:fs';
import {device} from './device';
import {fileSystemDouble, toPath} from './file_system';

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export async function pick() {
  if (device.pickedFile === null) {
    const code = errorCodes.OPERATION_CANCELED;
    throw Object.assign(new Error('The picker was cancelled'), {code});
  }
  // Some Android providers report no size.
  return [{uri: 'content://documents/1', size: null}];
}

export async function keepLocalCopy({files: [{fileName}]}) {
  const path = `${fileSystemDouble.CachesDirectoryPath}/${fileName}`;
  fs.writeFileSync(path, device.pickedFile);
  return [{status: 'success', localUri: `file://${path}`}];
}

export async function saveDocuments({sourceUris: [uri], fileName}) {
  device.savedFiles.push({
    fileName,
    text: fs.readFileSync(toPath(uri), 'utf8'),
  });
  return [{uri: 'content://documents/2', name: fileName, error: null}];
}
