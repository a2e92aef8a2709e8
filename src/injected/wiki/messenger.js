import {AppError} from '../../utils/app_error';

let token = null;

export function setToken(value) {
  token = value;
}

/**
 * Android can run injected source before it has added `postMessage`, and can
 * define `ReactNativeWebView` without it.
 */
export function canPostMessage() {
  return typeof window.ReactNativeWebView?.postMessage === 'function';
}

function postMessage(message) {
  if (canPostMessage()) {
    window.ReactNativeWebView.postMessage(JSON.stringify({token, ...message}));
  }
}

export {postMessage as postReply};

export function postNotification(type, payload) {
  postMessage({id: null, type, payload});
}

export function serializeError(error) {
  return {
    code: error instanceof AppError ? error.code : 'unexpected',
    message: String(error?.message ?? error),
  };
}
