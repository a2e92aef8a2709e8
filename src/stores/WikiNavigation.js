import {when} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {AppError} from '../utils/app_error';
import {buildPageUrl, parseUrl, parseWikiUrl} from '../utils/wiki_url';

const SAVE_TIMEOUT_MS = 2000;
const LOAD_TIMEOUT_MS = 20000;

/** Every navigation of the editor's web view that the app itself starts. */
export const WikiNavigation = types
  .model('WikiNavigation')
  .volatile(() => ({navigationCount: 0}))
  .views(self => ({
    get wikiView() {
      return getRoot(self).wikiView;
    },
    get canGoBack() {
      const {hasHistory, failure, pageState} = self.wikiView;
      return hasHistory || Boolean(failure && pageState);
    },
  }))
  .actions(self => {
    const {navigator, wikiBridge, wikiOrigins} = getEnv(self);

    /** Returns the title if the wiki can show `url` with no document load. */
    function findRoutableTitle(url) {
      const {hooks, project} = self.wikiView.pageState ?? {};
      const location = parseWikiUrl(url, wikiOrigins);
      const isRoutable =
        hooks === 'ready' &&
        location?.kind === 'page' &&
        location.project.toLowerCase() === project?.toLowerCase() &&
        !parseUrl(url).hash;
      return isRoutable ? location.title : null;
    }

    async function routeToPage(title, url) {
      const {navigationCount, wikiView} = self;
      try {
        // The wiki's service worker can answer from its cache, so a second
        // request tells whether the wiki is reachable.
        await Promise.all([
          wikiBridge.sendRequest('openPage', {title}),
          wikiBridge.sendRequest('getUser'),
        ]);
      } catch ({code}) {
        const isLatest = navigationCount === self.navigationCount;
        if (isLatest && code !== 'documentEnded') {
          wikiView.setFailure({code, url});
        }
        // Retry would otherwise ask the same unresponsive document again.
        if (isLatest && code === 'timeout') {
          getRoot(self).wikiRecovery.checkBridge();
        }
      }
    }

    function loadDocument(url) {
      const {wikiView} = self;
      if (wikiView.pageState) {
        wikiView.setLoadingUrl(url);
        // An unresponsive document would ignore `loadUrl` with no error.
        getRoot(self).wikiRecovery.checkBridge();
        wikiBridge.loadUrl(url);
      } else {
        wikiView.mountWebView(url);
      }
    }

    // Android loads a refused URL anyway if the refusal takes over 250 ms.
    function reloadDocument() {
      const {url, mountWebView} = self.wikiView;
      if (getRoot(self).webLinks.isBodyUrl(url)) {
        mountWebView(url);
      } else {
        wikiBridge.reloadDocument();
      }
    }

    return {
      /** Resolves true if the page's edits are saved or the user discards them. */
      confirmNavigation: flow(function* () {
        try {
          const options = {timeoutMs: SAVE_TIMEOUT_MS};
          yield wikiBridge.sendRequest('waitForSave', {}, options);
          return true;
        } catch ({code}) {
          if (code !== 'timeout') {
            return true;
          }
        }
        return yield getRoot(self).dialogs.askConfirmation('unsavedEdits');
      }),

      /** Shows `url` in the editor. Resolves false if the user chose to stay. */
      openUrl: flow(function* (url, exactTitle) {
        const {wikiView} = self;
        navigator.showEditor();
        const needsSave = findRoutableTitle(url)
          ? wikiView.mayHaveUnsavedEdits
          : wikiView.pageState !== null;
        if (needsSave && !(yield self.confirmNavigation())) {
          return false;
        }
        self.navigationCount++;
        wikiView.setFailure(null);
        const title = findRoutableTitle(url);
        if (title && !wikiView.loadingUrl) {
          yield routeToPage(exactTitle ?? title, url);
        } else {
          loadDocument(url);
        }
        return true;
      }),

      /** Without `title`, opens the project's page list. */
      openPage({project, title}) {
        const {origin} = self.wikiView;
        getRoot(self).pageTracker.setRequestedPage({project, title});
        return self.openUrl(buildPageUrl({origin, project, title}), title);
      },

      /** Loads the chosen project behind whichever screen is open. */
      loadHomePage() {
        const {origin, mountWebView} = self.wikiView;
        const project = getRoot(self).settings.projectName;
        mountWebView(buildPageUrl({origin, project}));
      },

      openLoginPage() {
        return self.openUrl(`${self.wikiView.origin}/login`);
      },

      reloadPage: flow(function* () {
        const {wikiView} = self;
        wikiView.setPullProgress({progress: 0});
        if (wikiView.failure) {
          yield self.openUrl(wikiView.failure.url);
        } else if (yield self.confirmNavigation()) {
          wikiView.setShowsSettingsBanner(false);
          reloadDocument();
        }
      }),

      goBack: flow(function* () {
        const {wikiView} = self;
        const {failure, pageState, mayHaveUnsavedEdits} = wikiView;
        wikiView.setFailure(null);
        // A load that failed on iOS leaves the previous page behind the error.
        if (failure && pageState && pageState.layout !== 'error-page') {
          return;
        }
        if (!mayHaveUnsavedEdits || (yield self.confirmNavigation())) {
          self.navigationCount++;
          wikiBridge.goBack();
        }
      }),

      changeUserAgent: flow(function* (userAgent) {
        const {settings} = getRoot(self);
        if (
          userAgent !== settings.userAgent &&
          (yield self.confirmNavigation())
        ) {
          settings.updateSettings({userAgent});
          self.wikiView.mountWebView(self.wikiView.url);
        }
      }),

      /** Resolves once `isReached()` holds. Rejects if the load fails first. */
      waitForLoad: flow(function* (isReached) {
        const {wikiView} = self;
        const hasEnded = () =>
          wikiView.failure !== null || getRoot(self).status === 'stopped';
        yield when(() => isReached() || hasEnded(), {
          timeout: LOAD_TIMEOUT_MS,
        }).catch(() => {});
        if (!isReached()) {
          const code = wikiView.failure?.code ?? 'notLoaded';
          throw new AppError(code, 'The expected wiki document did not load');
        }
      }),

      /** Sends a request that any wiki document can answer, loading one first. */
      queryWiki: flow(function* (type, payload, options) {
        const {wikiView} = self;
        if (wikiView.failure && !wikiView.pageState) {
          wikiView.mountWebView(wikiView.failure.url);
        }
        yield self.waitForLoad(() => wikiView.pageState !== null);
        return yield wikiBridge.sendRequest(type, payload, options);
      }),

      startSubscriptions() {
        return [wikiBridge.addListener('pullReleased', self.reloadPage)];
      },
    };
  });
