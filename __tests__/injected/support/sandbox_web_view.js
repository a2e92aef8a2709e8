// WebDriver runs one command at a time, so a poll must not hold it for long.
const POLL_TIMEOUT_MS = 20;

function writeDocument(html) {
  window.outbox = {messages: [], notify() {}};
  window.ReactNativeWebView = {
    postMessage(data) {
      window.outbox.messages.push(data);
      window.outbox.notify();
    },
  };
  document.open();
  document.write(html);
  document.close();
}

async function takeMessages(timeoutMs) {
  const {outbox} = window;
  if (outbox.messages.length === 0) {
    await new Promise(resolve => {
      outbox.notify = resolve;
      setTimeout(resolve, timeoutMs);
    });
  }
  return outbox.messages.splice(0);
}

/**
 * Makes the page of `browser` act as `<WebView source={{html}} onMessage>`,
 * whose document is about:blank with an opaque origin on both platforms.
 */
export function mountWebView(browser, {html, onMessage}) {
  let isMounted = true;
  let lastInjection = Promise.resolve();

  async function relayMessages() {
    await browser.openUrl('about:blank');
    await browser.evaluate(writeDocument, html);
    while (isMounted) {
      const messages = await browser.evaluate(takeMessages, POLL_TIMEOUT_MS);
      messages.forEach(data => onMessage(data));
    }
  }
  const relay = relayMessages();

  return {
    injectJavaScript(source) {
      lastInjection = lastInjection.then(() => browser.runScript(source));
    },
    async unmount() {
      isMounted = false;
      await relay;
      await lastInjection;
    },
  };
}
