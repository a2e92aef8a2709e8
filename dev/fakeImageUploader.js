import {CanceledError} from 'axios';
import {AppError} from '../src/utils/app_error';

export const FAKE_UPLOAD_MODES = ['success', 'networkError', 'hang', 'refusal'];
export const FAKE_IMAGE_URL = 'https://img.example/abc.png';

const RESPONSE_DELAY_MS = 200;

function waitForResponse(mode, signal) {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(new CanceledError());
      return;
    }
    const timer =
      mode === 'hang' ? undefined : setTimeout(resolve, RESPONSE_DELAY_MS);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

/** Has the interface and errors of `ImageUploader`, and sends nothing. */
export class FakeImageUploader {
  mode = 'success';

  /** `mode` is one of `FAKE_UPLOAD_MODES` and applies to later uploads. */
  setMode(mode) {
    if (!FAKE_UPLOAD_MODES.includes(mode)) {
      throw new RangeError(`Unknown upload mode "${mode}"`);
    }
    this.mode = mode;
  }

  async upload(fileUri, mime, {signal, onProgress} = {}) {
    const {mode} = this;
    await waitForResponse(mode, signal);
    if (mode === 'networkError') {
      throw new AppError('imageHostUnreachable', 'Simulated network error');
    }
    onProgress?.(1);
    if (mode === 'refusal') {
      throw new AppError('uploadRefused', 'Simulated HTTP 400');
    }
    return {url: FAKE_IMAGE_URL};
  }
}
