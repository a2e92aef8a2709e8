// The bridge carries only text, so a file arrives as base64 chunks. The page's
// CSP forbids decoding them with `fetch`.
import {AppError} from '../../../utils/app_error';
import {getProjectName, uploadProjectFile} from '../site/cosense_api';

// Only the latest transfer is kept, so a cancelled one is released by the next.
let transfer = null;

export function addUploadChunk({transferId, base64}) {
  if (transfer?.id !== transferId) {
    transfer = {id: transferId, chunks: []};
  }
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  transfer.chunks.push(bytes);
}

export async function finishUpload({transferId, project, mime, size}) {
  const chunks = transfer?.id === transferId ? transfer.chunks : [];
  transfer = null;
  const name = mime === 'image/png' ? 'image.png' : 'image.jpg';
  const file = new File(chunks, name, {type: mime});
  if (file.size !== size) {
    throw new AppError(
      'documentEnded',
      `Received ${file.size} of ${size} bytes`,
    );
  }
  // The file takes the visibility of the project that is open.
  if (getProjectName() !== project) {
    throw new AppError('projectChanged', `Project "${project}" is not open`);
  }
  try {
    return {url: await uploadProjectFile(file)};
  } catch (error) {
    throw new AppError(
      'projectUploadFailed',
      `Project.upload: ${error?.message}`,
    );
  }
}
