import {reaction} from 'mobx';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import {t} from '../locales';
import {isWebUrl, parseUrl, parseWikiUrl} from '../utils/wiki_url';

/** What the editor's web view shows, as reported by it and by the bridge. */
export const WikiView = types
  .model('WikiView')
  .volatile(self => ({
    // `{key, uri}`. A new key replaces the web view, and null mounts none.
    source: null,
    // The wiki origin that holds the session.
    origin: getEnv(self).wikiOrigins[0],
    url: null,
    // The target of a document load, until that document appears.
    loadingUrl: null,
    // The bridge's last `stateChanged` payload, or null with no wiki document.
    pageState: null,
    // `{code, url}` while the offline state is shown.
    failure: null,
    hasHistory: false,
    hasLoadedDocument: false,
    loadProgress: 1,
    pullProgress: 0,
    showsSettingsBanner: false,
  }))
  .views(self => ({
    get location() {
      return parseWikiUrl(self.url, getEnv(self).wikiOrigins);
    },
    get externalHost() {
      return isWebUrl(self.url) && !self.location
        ? parseUrl(self.url).host
        : null;
    },
    /** `{title, subtitle}` for the top bar. */
    get heading() {
      const {kind, project, title} = self.page ?? self.location ?? {};
      if (kind === 'settings' || kind === 'login') {
        return {title: t(`editor.${kind}Heading`)};
      }
      return title
        ? {title, subtitle: project}
        : {title: self.externalHost ?? project ?? t('common.appName')};
    },
    get bridge() {
      return getEnv(self).wikiBridge;
    },
    get documentId() {
      return self.pageState?.documentId ?? null;
    },
    get hasFocus() {
      return self.pageState?.hasFocus === true;
    },
    get hasMissingHooks() {
      return self.pageState?.hooks === 'missing';
    },
    get mayHaveUnsavedEdits() {
      return self.hasFocus || self.pageState?.isSaving === true;
    },
    /**
     * `{documentId, pageId, project, title}`, or null. Without hooks `pageId` is
     * null.
     */
    get page() {
      const {documentId, pageId, project, title} = self.pageState ?? {};
      if (self.failure) {
        return null;
      }
      if (pageId && project) {
        return {documentId, pageId, project, title};
      }
      return self.hasMissingHooks && self.location?.kind === 'page'
        ? {
            documentId,
            pageId: null,
            project: self.location.project,
            title: self.location.title,
          }
        : null;
    },
  }))
  .actions(self => {
    const {wikiBridge} = getEnv(self);
    return {
      /** Replaces the web view with a new one that loads `requestedUrl`. */
      mountWebView(requestedUrl) {
        const url = getRoot(self).webLinks.isBodyUrl(requestedUrl)
          ? requestedUrl.split('?')[0]
          : requestedUrl;
        wikiBridge.disconnectDocument();
        self.source = {key: (self.source?.key ?? 0) + 1, uri: url};
        self.url = url;
        self.loadingUrl = url;
        self.failure = null;
        self.hasHistory = false;
        self.loadProgress = 0;
      },
      unmountWebView() {
        wikiBridge.disconnectDocument();
        self.source = null;
        self.loadingUrl = null;
        self.hasHistory = false;
        self.loadProgress = 1;
      },
      setPageState(pageState) {
        if (pageState && !self.pageState) {
          self.loadingUrl = null;
        }
        self.pageState = pageState;
        self.pullProgress = 0;
        if (pageState) {
          self.url = pageState.url;
          self.origin = parseUrl(pageState.url).origin;
        }
      },
      setFailure(failure) {
        self.failure = failure;
      },
      setLoadingUrl(url) {
        // A jump to a fragment of the current document loads nothing.
        const [documentUrl, fragment] = url.split('#');
        if (fragment === undefined || documentUrl !== self.url?.split('#')[0]) {
          self.loadingUrl = url;
        }
      },
      setLoadProgress(progress) {
        self.loadProgress = progress;
      },
      setPullProgress({progress}) {
        self.pullProgress = progress;
      },
      setShowsSettingsBanner(isShown) {
        self.showsSettingsBanner = isShown;
      },
      handleNavigationState({url, canGoBack, navigationType}) {
        self.hasHistory = canGoBack;
        // While a wiki document is connected, its own report is the newer one.
        if (!self.pageState && isWebUrl(url)) {
          self.url = url;
        }
        // iOS performs a pull to reload without asking the app.
        if (navigationType === 'reload') {
          self.showsSettingsBanner = false;
        }
      },
      handleLoadEnd({url}) {
        self.hasLoadedDocument = true;
        self.loadingUrl = null;
        if (isWebUrl(url) && !parseWikiUrl(url, getEnv(self).wikiOrigins)) {
          wikiBridge.disconnectDocument();
          self.url = url;
        }
      },
      handleLoadError({url}) {
        // iOS reports the URL of the document that is still shown.
        const failedUrl = self.loadingUrl ?? (isWebUrl(url) ? url : self.url);
        self.failure = {code: 'offline', url: failedUrl};
        self.loadProgress = 1;
      },
      handleHttpError({url, statusCode}) {
        if (statusCode >= 500) {
          self.failure = {code: 'serverError', url};
        }
      },
      /** Sends a request that has no meaning once its document has ended. */
      notifyPage(type, payload) {
        return wikiBridge.sendRequest(type, payload).catch(() => {});
      },
      startSubscriptions() {
        return [
          wikiBridge.addListener('stateChanged', self.setPageState),
          wikiBridge.addListener('pullChanged', self.setPullProgress),
          reaction(
            () => self.location?.kind === 'settings' && self.documentId,
            isInSettings => isInSettings && self.setShowsSettingsBanner(true),
          ),
          () => wikiBridge.disconnectDocument(),
        ];
      },
    };
  });
