import {reaction} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

const PING_TIMEOUT_MS = 5000;
const MIN_RECOVERY_INTERVAL_MS = 5000;

/** Handles failures of the editor's web view that no document load reports. */
export const WikiRecovery = types.model('WikiRecovery').actions(self => {
  const {systemApi, wikiBridge} = getEnv(self);
  let lastRecoveryTime = 0;

  return {
    /** Restores the current page after the OS ended the content process. */
    recoverPage() {
      const {wikiView} = getRoot(self);
      const url = wikiView.failure?.url ?? wikiView.loadingUrl ?? wikiView.url;
      // A page that ends the process as it loads must not reload for ever.
      if (Date.now() - lastRecoveryTime < MIN_RECOVERY_INTERVAL_MS) {
        wikiView.unmountWebView();
        wikiView.setFailure({code: 'processEnded', url});
      } else {
        wikiView.mountWebView(url);
      }
      lastRecoveryTime = Date.now();
    },

    /** iOS can end the content process in the background with no event. */
    checkBridge: flow(function* () {
      const {wikiNavigation, wikiView} = getRoot(self);
      try {
        const options = {timeoutMs: PING_TIMEOUT_MS};
        yield wikiBridge.sendRequest('getState', {}, options);
      } catch ({code}) {
        if (
          code === 'timeout' &&
          (!wikiView.mayHaveUnsavedEdits ||
            (yield wikiNavigation.confirmNavigation()))
        ) {
          self.recoverPage();
        }
      }
    }),

    /** Shows the offline state if the wiki's own error page means that. */
    checkErrorPage: flow(function* (url) {
      const {wikiView} = getRoot(self);
      try {
        yield wikiBridge.sendRequest('getUser');
      } catch ({code}) {
        if (code === 'offline' && wikiView.url === url && !wikiView.failure) {
          wikiView.setFailure({code, url});
        }
      }
    }),

    startSubscriptions() {
      const {wikiView} = getRoot(self);
      return [
        systemApi.addAppStateListener('active', self.checkBridge),
        reaction(
          () => wikiView.pageState?.layout === 'error-page' && wikiView.url,
          errorPageUrl => errorPageUrl && self.checkErrorPage(errorPageUrl),
        ),
      ];
    },
  };
});
