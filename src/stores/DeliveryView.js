import {when} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {AppError} from '../utils/app_error';
import {buildPageUrl, parseWikiUrl} from '../utils/wiki_url';

const LOAD_TIMEOUT_MS = 30000;

/** The hidden web view in which notes are written, mounted only while it has work. */
export const DeliveryView = types
  .model('DeliveryView')
  .volatile(() => ({
    // `{key, uri}`, or null while no web view is mounted.
    source: null,
    mountCount: 0,
    pageState: null,
    // Why the last web view was closed.
    closeCode: null,
  }))
  .views(self => ({
    get bridge() {
      return getEnv(self).deliveryBridge;
    },
    /** Embedded videos and sign-in providers are never loaded in this view. */
    shouldStartLoad({url}) {
      return parseWikiUrl(url, getEnv(self).wikiOrigins) !== null;
    },
  }))
  .actions(self => ({
    /** Loads the page unless the view already has it. */
    openView(page) {
      const {origin} = getRoot(self).wikiView;
      const uri = buildPageUrl({origin, ...page});
      if (self.source?.uri !== uri) {
        self.closeView();
        self.source = {key: ++self.mountCount, uri};
      }
    },
    closeView(code = 'documentEnded') {
      self.bridge.disconnectDocument();
      self.source = null;
      self.pageState = null;
      self.closeCode = code;
    },
    setPageState(pageState) {
      self.pageState = pageState;
    },
    /** Resolves with the first page state that `isExpected` accepts. */
    waitForState: flow(function* (isExpected) {
      const isReached = () =>
        self.pageState !== null && isExpected(self.pageState);
      yield when(() => isReached() || !self.source, {
        timeout: LOAD_TIMEOUT_MS,
      }).catch(() => self.closeView('timeout'));
      if (!isReached()) {
        throw new AppError(self.closeCode, 'The hidden wiki page did not load');
      }
      return self.pageState;
    }),
    startSubscriptions() {
      return [self.bridge.addListener('stateChanged', self.setPageState)];
    },
  }));
