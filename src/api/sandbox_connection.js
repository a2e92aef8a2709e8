import {buildSandboxMessageSource} from './sandbox_source';

/**
 * Returns the message channel to one hidden web view. A replacement view gets a
 * new connection, so late events of the old view cannot affect its runs.
 */
export function createSandboxConnection({key, onClose}) {
  let webView = null;
  let isReady = false;
  let runCount = 0;
  let activeRun = null;

  function sendMessage(type, payload) {
    if (isReady && activeRun) {
      const message = {id: activeRun.id, type, payload};
      webView?.injectJavaScript(buildSandboxMessageSource(message));
    }
  }

  /** Sends `request` as soon as the document has loaded. */
  function startRun(request, onMessage) {
    runCount += 1;
    activeRun = {id: runCount, request, onMessage};
    sendMessage('run', request);
  }

  function stopRun() {
    sendMessage('stop');
    activeRun = null;
  }

  /** `instance` is the WebView's ref value. */
  function setWebView(instance) {
    webView = instance;
  }

  /** `data` is always JSON: only the host can post, and it wraps the Worker's data. */
  function receiveMessage(data) {
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      isReady = true;
      sendMessage('run', activeRun?.request);
    } else if (message.id === activeRun?.id) {
      activeRun.onMessage(message);
    }
  }

  /** Discards the web view and fails the active run. */
  function closeConnection() {
    isReady = false;
    activeRun?.onMessage({
      type: 'failed',
      payload: 'The sandbox web view terminated',
    });
    onClose();
  }

  return {
    key,
    startRun,
    sendMessage,
    stopRun,
    setWebView,
    receiveMessage,
    closeConnection,
  };
}
