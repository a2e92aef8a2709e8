import axios, {CanceledError} from 'axios';
import {AppError} from '../utils/app_error';
import {parseGyazoPermalink} from '../utils/image_url';

const GYAZO_ENDPOINT = 'https://upload.gyazo.com/api/upload';

function buildForm(token, fileUri, mime) {
  const form = new FormData();
  form.append('access_token', token);
  // Native code reads the file at `uri`. Gyazo requires a file name.
  form.append('imagedata', {
    uri: fileUri,
    type: mime,
    name: mime === 'image/png' ? 'image.png' : 'image.jpg',
  });
  return form;
}

function getErrorCode(status) {
  if (status === 401) {
    return 'uploadUnauthorized';
  }
  if (status === 429) {
    return 'uploadRateLimited';
  }
  return status >= 500 ? 'imageHostError' : 'uploadRefused';
}

// An axios error references the request body and thus the token, so the result
// keeps only the status: no `cause`, and no text from the response.
function convertRequestError(error) {
  if (axios.isCancel(error)) {
    return new CanceledError();
  }
  if (!error.response) {
    return new AppError('imageHostUnreachable', 'Upload received no response');
  }
  const {status} = error.response;
  return new AppError(getErrorCode(status), `Upload returned HTTP ${status}`);
}

/** Uploads images to Gyazo. `getToken(teamName)` resolves to an access token. */
export class ImageUploader {
  constructor({getToken, endpoint = GYAZO_ENDPOINT}) {
    this.getToken = getToken;
    this.endpoint = endpoint;
  }

  /**
   * Resolves to `{url}`. `onProgress` receives the fraction sent, from 0 to 1.
   * `teamName` selects a Gyazo Teams account instead of the personal one.
   * There is no timeout: aborting `signal` rejects with a `CanceledError`.
   */
  async upload(fileUri, mime, {signal, onProgress, teamName} = {}) {
    const form = buildForm(await this.getToken(teamName), fileUri, mime);
    let response;
    try {
      response = await axios.post(this.endpoint, form, {
        signal,
        // React Native's XMLHttpRequest sends cookies by default.
        withCredentials: false,
        onUploadProgress: ({progress}) => onProgress?.(progress ?? 0),
      });
    } catch (error) {
      throw convertRequestError(error);
    }
    const url = parseGyazoPermalink(response.data?.permalink_url);
    if (url === null) {
      throw new AppError(
        'uploadInvalidResponse',
        'Upload response has no valid permalink_url',
      );
    }
    return {url};
  }
}
