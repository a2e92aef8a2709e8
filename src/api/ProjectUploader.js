import {v4 as createUuid} from 'uuid';
import {AppError} from '../utils/app_error';
import {createSerialQueue} from '../utils/serial_queue';

const CHUNK_BYTES = 384 * 1024;
// The wiki reports no progress, so its timeout grows with the file.
const TIMEOUT_MS_PER_MEGABYTE = 20000;

/** Uploads an image to the project's own storage, through the wiki page. */
export class ProjectUploader {
  #wikiBridge;
  #imagePicker;
  // The page holds one transfer at a time.
  #enqueueUpload = createSerialQueue();

  constructor({wikiBridge, imagePicker}) {
    this.#wikiBridge = wikiBridge;
    this.#imagePicker = imagePicker;
  }

  /** `image` is `{uri, mime, size}`. Resolves with `{url}`. */
  uploadImage(image, project, signal) {
    return this.#enqueueUpload(async () => {
      const {mime, size} = image;
      const transferId = createUuid();
      for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
        const base64 = await this.#imagePicker.readBase64Chunk(
          image,
          offset,
          CHUNK_BYTES,
        );
        await this.#wikiBridge.sendRequest('addUploadChunk', {
          transferId,
          base64,
        });
        if (signal.aborted) {
          throw new AppError('cancelled', `Transfer ${transferId} was aborted`);
        }
      }
      return this.#wikiBridge.sendRequest(
        'finishUpload',
        {transferId, project, mime, size},
        {timeoutMs: Math.ceil(size / 2 ** 20) * TIMEOUT_MS_PER_MEGABYTE},
      );
    });
  }
}
