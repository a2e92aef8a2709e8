import {v4 as createUuid} from 'uuid';
import {AppError} from '../utils/app_error';
import {isObject, parseJsonObject} from '../utils/json';
import {parseUrl} from '../utils/wiki_url';
import {
  buildMessageSource,
  buildNavigationSource,
  buildStartSource,
} from './wiki_script_source';

const DEFAULT_TIMEOUT_MS = 10000;

/** The React Native end of the connection to one web view that shows the wiki. */
export class WikiBridge {
  #origins;
  #token = createUuid();
  #webView = null;
  #documentId = null;
  #nextRequestId = 1;
  #pendingRequests = new Map();
  #listeners = new Set();

  constructor({origins, detectsPull = false}) {
    this.#origins = origins;
    this.startSource = buildStartSource({
      token: this.#token,
      origins,
      detectsPull,
    });
  }

  get pendingRequestCount() {
    return this.#pendingRequests.size;
  }

  /** The web view's `ref`. */
  setWebView = webView => {
    this.#webView = webView;
    // A web view can announce its document again until React has removed it.
    if (!webView) {
      this.disconnectDocument();
    }
  };

  /** The web view's `onMessage`. Iframes and other sites can also post here. */
  handleMessage = ({nativeEvent}) => {
    if (!this.#origins.includes(parseUrl(nativeEvent.url)?.origin)) {
      return;
    }
    const message = parseJsonObject(nativeEvent.data);
    if (message?.token !== this.#token) {
      return;
    }
    if (typeof message.ok === 'boolean') {
      this.#settleRequest(message.id, message);
    } else if (isObject(message.payload)) {
      this.#handleNotification(message);
    }
  };

  /**
   * Calls `listener(payload)` for each notification of `type`, until the
   * returned function is called. `stateChanged` gives null when a document ends.
   */
  addListener(type, listener) {
    const subscription = {type, listener};
    this.#listeners.add(subscription);
    return () => this.#listeners.delete(subscription);
  }

  /** Resolves with the page's reply, or rejects with an `AppError`. */
  sendRequest(type, payload = {}, {timeoutMs = DEFAULT_TIMEOUT_MS} = {}) {
    return new Promise((resolve, reject) => {
      if (this.#documentId === null || !this.#webView) {
        throw new AppError('notLoaded', `No wiki document can receive ${type}`);
      }
      const id = this.#nextRequestId++;
      const timer = setTimeout(() => {
        const message = `${type} got no reply in ${timeoutMs} ms`;
        this.#settleRequest(id, {error: {code: 'timeout', message}});
      }, timeoutMs);
      this.#pendingRequests.set(id, {resolve, reject, timer});
      const deadline = Date.now() + timeoutMs;
      this.#webView.injectJavaScript(
        buildMessageSource(this.#origins, {id, type, payload, deadline}),
      );
    });
  }

  /** Rejects pending requests because their document has ended. */
  disconnectDocument() {
    if (this.#documentId === null) {
      return;
    }
    this.#documentId = null;
    for (const id of [...this.#pendingRequests.keys()]) {
      const message = `The document ended before it answered request ${id}`;
      this.#settleRequest(id, {error: {code: 'documentEnded', message}});
    }
    this.#emitEvent('stateChanged', null);
  }

  loadUrl(url) {
    this.#webView?.injectJavaScript(buildNavigationSource(this.#origins, url));
  }

  reloadDocument() {
    this.#webView?.reload();
  }

  goBack() {
    this.#webView?.goBack();
  }

  requestFocus() {
    this.#webView?.requestFocus();
  }

  #settleRequest(id, {ok, value, error}) {
    const request = this.#pendingRequests.get(id);
    if (!request) {
      return;
    }
    this.#pendingRequests.delete(id);
    clearTimeout(request.timer);
    if (ok) {
      request.resolve(value);
    } else {
      request.reject(new AppError(error?.code, error?.message));
    }
  }

  #handleNotification({type, payload}) {
    if (type === 'stateChanged') {
      this.#handleState(payload);
    } else if (type !== 'documentUnloaded') {
      this.#emitEvent(type, payload);
    } else if (payload.documentId === this.#documentId) {
      this.disconnectDocument();
    }
  }

  #handleState(state) {
    if (typeof state.documentId !== 'string' || !parseUrl(state.url)) {
      return;
    }
    if (state.documentId !== this.#documentId) {
      this.disconnectDocument();
      this.#documentId = state.documentId;
    }
    this.#emitEvent('stateChanged', state);
  }

  #emitEvent(type, payload) {
    for (const subscription of [...this.#listeners]) {
      if (subscription.type === type) {
        subscription.listener(payload);
      }
    }
  }
}
