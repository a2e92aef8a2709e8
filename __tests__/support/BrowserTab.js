import {Platform} from 'react-native';

const CLOSE_RETRY_INTERVAL_MS = 100;
const NAVIGATION_TYPES = {anchorClick: 'click', reload: 'reload'};

// Every frame can post a message. A request for a new window loads nothing.
const HOST_SOURCE = `
  window.ReactNativeWebView = {postMessage: data => void postToHost(String(data))};
  window.open = url => void openHostWindow(new URL(url, location.href).href);
  window.addEventListener('click', event => {
    const anchor = event.target.closest?.('a[target=_blank]');
    if (anchor && !event.defaultPrevented) {
      event.preventDefault();
      window.open(anchor.href);
    }
  });`;

/** The native half of `WebView`: its ref methods, and its events on `Platform.OS`. */
export class BrowserTab {
  /** The Playwright page. */
  page = null;
  #propsRef;
  #session;
  #isOpen = true;
  #isIos = Platform.OS === 'ios';
  #navigationType = 'other';
  #isStartedByApp = false;
  #canGoBack = false;

  constructor(propsRef) {
    this.#propsRef = propsRef;
  }

  get props() {
    return this.#propsRef.current;
  }

  injectJavaScript(expression) {
    const parameters = {expression, allowUnsafeEvalBlockedByCSP: false};
    // Native code drops a script whose document has ended.
    this.#session?.send('Runtime.evaluate', parameters).catch(() => {});
  }

  reload() {
    this.#startNavigation('reload', () => this.page.reload());
  }

  goBack() {
    this.#startNavigation('backforward', () => this.page.goBack());
  }

  requestFocus() {
    this.injectJavaScript('window.focus()');
  }

  openTab(browserContext) {
    this.#runWhileOpen(async () => {
      const page = await browserContext.newPage();
      this.#session = await browserContext.newCDPSession(page);
      await this.#connectPage(page);
      this.page = page;
      if (!this.#isOpen) {
        this.closeTab();
        return;
      }
      const {uri, html} = this.props.source;
      this.#startNavigation('other', async () => {
        await page.goto(uri ?? 'about:blank');
        return html && page.setContent(html);
      });
    });
  }

  closeTab() {
    this.#isOpen = false;
    if (this.page && !this.page.isClosed()) {
      // Chromium drops a request to close that races with a navigation.
      const requestClose = () =>
        this.#session.send('Page.close').catch(() => {});
      const timer = setInterval(requestClose, CLOSE_RETRY_INTERVAL_MS);
      this.page.once('close', () => clearInterval(timer));
      requestClose();
    }
  }

  /** Ends the content process as the OS does. iOS does not always report it. */
  terminateProcess({isReported = true} = {}) {
    const {onContentProcessDidTerminate, onRenderProcessGone} = this.props;
    this.closeTab();
    if (isReported) {
      const handler = this.#isIos
        ? onContentProcessDidTerminate
        : onRenderProcessGone;
      handler({nativeEvent: {}});
    }
  }

  async #runWhileOpen(task) {
    try {
      await task();
    } catch (error) {
      if (this.#isOpen) {
        throw error;
      }
    }
  }

  #startNavigation(navigationType, navigate) {
    if (this.page) {
      this.#navigationType = navigationType;
      this.#isStartedByApp = true;
      // The `requestfailed` event reports a failure.
      navigate().catch(() => {});
    }
  }

  #emitEvent(propName, nativeEvent) {
    if (this.#isOpen) {
      this.props[propName]?.({nativeEvent, preventDefault() {}});
    }
  }

  async #connectPage(page) {
    const session = this.#session;
    const {userAgent, injectedJavaScriptBeforeContentLoaded = ''} = this.props;
    const {frameTree} = await session.send('Page.getFrameTree');
    const isTopFrame = frameId => frameId === frameTree.frame.id;
    const isTopDocument = request =>
      request.isNavigationRequest() && request.frame() === page.mainFrame();

    session.on('Page.frameRequestedNavigation', ({frameId, reason, url}) => {
      if (isTopFrame(frameId)) {
        this.#navigationType = NAVIGATION_TYPES[reason] ?? 'other';
        this.#isStartedByApp = false;
      }
      if (!url.startsWith('http')) {
        this.#askToLoad(url, isTopFrame(frameId));
      }
    });
    session.on('Fetch.requestPaused', ({requestId, request, frameId}) => {
      const command = this.#askToLoad(request.url, isTopFrame(frameId))
        ? ['Fetch.continueRequest', {requestId}]
        : ['Fetch.failRequest', {requestId, errorReason: 'Aborted'}];
      // A newer navigation may have cancelled the request.
      session.send(...command).catch(() => {});
    });
    page.on('framenavigated', frame => {
      if (frame === page.mainFrame()) {
        this.#reportHistory();
      }
    });
    page.on('load', () => {
      this.injectJavaScript(this.props.injectedJavaScript ?? '');
      this.#emitEvent('onLoadProgress', {progress: 1});
      this.#emitEvent('onLoadEnd', {url: page.url()});
      this.#reportHistory();
    });
    page.on('response', response => {
      const statusCode = response.status();
      if (isTopDocument(response.request()) && statusCode >= 400) {
        this.#emitEvent('onHttpError', {url: response.url(), statusCode});
      }
    });
    page.on('requestfailed', request => {
      const isCancelled = request.failure().errorText === 'net::ERR_ABORTED';
      if (isTopDocument(request) && !isCancelled) {
        const url = this.#isIos ? page.url() : request.url();
        this.#emitEvent('onError', {url});
        this.#emitEvent('onLoadEnd', {url});
      }
    });

    await Promise.all([
      session.send('Page.enable'),
      session.send('Fetch.enable', {patterns: [{resourceType: 'Document'}]}),
      userAgent && session.send('Emulation.setUserAgentOverride', {userAgent}),
      page.exposeBinding('postToHost', ({frame}, data) => {
        const url = this.#isIos ? frame.url() : new URL(frame.url()).origin;
        this.#emitEvent('onMessage', {url, data});
      }),
      page.exposeFunction('openHostWindow', targetUrl =>
        this.#emitEvent('onOpenWindow', {targetUrl}),
      ),
    ]);
    await page.addInitScript(
      `${HOST_SOURCE} if (window === top) {${injectedJavaScriptBeforeContentLoaded}}`,
    );
  }

  #askToLoad(url, isTopFrame) {
    const isStartedByApp = isTopFrame && this.#isStartedByApp;
    if (isTopFrame) {
      this.#isStartedByApp = false;
    }
    const shouldStart = this.props.onShouldStartLoadWithRequest;
    if (!this.#isOpen) {
      return false;
    }
    if (this.#isIos) {
      const navigationType = this.#navigationType;
      const isAllowed = shouldStart({url, isTopFrame, navigationType});
      if (isAllowed && isTopFrame) {
        this.#reportNavigation({url, navigationType});
      }
      return isAllowed;
    }
    // Android asks about neither the app's own loads nor http(s) iframes.
    const isUnasked = isStartedByApp || (!isTopFrame && url.startsWith('http'));
    return isUnasked || shouldStart({url});
  }

  async #reportHistory() {
    // Chromium refuses the request while a document is being replaced.
    const history = await this.#session
      .send('Page.getNavigationHistory')
      .catch(() => null);
    if (history && this.#isOpen) {
      const {entries, currentIndex} = history;
      // Entry 0 is the new tab's about:blank.
      this.#canGoBack = currentIndex > 1;
      this.#reportNavigation({url: entries[currentIndex].url});
    }
  }

  #reportNavigation(state) {
    this.props.onNavigationStateChange?.({
      ...state,
      canGoBack: this.#canGoBack,
    });
  }
}
