import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {t} from '../locales';
import {buildAppLink, convertWikiUrl} from '../utils/app_link';
import {truncateText} from '../utils/characters';
import {isWebUrl, parseUrl, parseWikiUrl} from '../utils/wiki_url';

const UNCONFIRMED_SCHEME = /^(https?|mailto|tel):/i;
// These have a meaning only inside the web view that made them.
const INTERNAL_SCHEME = /^(about|blob|data|javascript):/i;

/** Decides whether a link in the web view stays, opens a page, or leaves the app. */
export const WebLinks = types
  .model('WebLinks')
  .views(self => ({
    /** The wiki appends a URL's `body` to the page on every load. */
    isBodyUrl(url) {
      return convertWikiUrl(url, getEnv(self).wikiOrigins)?.action === 'note';
    },
  }))
  .actions(self => {
    const {systemApi, wikiBridge, wikiOrigins} = getEnv(self);

    // Android reports no `navigationType`, and iOS reports a redirect with the
    // type of the navigation that caused it.
    function isRedirectOrSignIn(navigationType = 'click') {
      const {loadingUrl, location} = getRoot(self).wikiView;
      return (
        navigationType !== 'click' ||
        loadingUrl !== null ||
        location === null ||
        location.kind === 'login'
      );
    }

    return {
      openInSystem: flow(function* (url) {
        const isConfirmed =
          UNCONFIRMED_SCHEME.test(url) ||
          (yield getRoot(self).dialogs.askConfirmation('openOtherApp', {
            url: truncateText(url, 200),
            isDestructive: false,
          }));
        if (isConfirmed) {
          yield systemApi
            .openUrl(url)
            .catch(() => getRoot(self).toasts.showMessage(t('links.noApp')));
        }
      }),

      followLink(url, {opensWikiInApp = false} = {}) {
        const {appLinks, settings, wikiNavigation, wikiView} = getRoot(self);
        const location = parseWikiUrl(url, wikiOrigins);
        if (INTERNAL_SCHEME.test(url)) {
          return;
        }
        const staysInApp =
          opensWikiInApp || settings.rewriteLinks || location?.kind === 'login';
        if (!location || !staysInApp) {
          self.openInSystem(url);
          return;
        }
        const link = convertWikiUrl(url, wikiOrigins);
        const {pathname, search, hash} = parseUrl(url);
        // An app link cannot carry the line id in `hash`.
        if (link && (link.action === 'note' || !hash)) {
          appLinks.receiveUrl(buildAppLink(link));
        } else {
          wikiNavigation.openUrl(wikiView.origin + pathname + search + hash);
        }
      },

      /** The web view's `onShouldStartLoadWithRequest`. It must be synchronous. */
      shouldStartLoad({url, isTopFrame, navigationType}) {
        // Android omits `isTopFrame`, and never asks about an http(s) iframe.
        if (isTopFrame === false) {
          return isWebUrl(url) || INTERNAL_SCHEME.test(url);
        }
        const isAllowed = parseWikiUrl(url, wikiOrigins)
          ? !self.isBodyUrl(url)
          : isWebUrl(url) && isRedirectOrSignIn(navigationType);
        if (isAllowed) {
          getRoot(self).wikiView.setLoadingUrl(url);
        } else {
          self.followLink(url);
        }
        return isAllowed;
      },

      startSubscriptions() {
        return [
          wikiBridge.addListener('linkPressed', ({url, isWikiNotation}) =>
            self.followLink(String(url), {opensWikiInApp: isWikiNotation}),
          ),
        ];
      },
    };
  });
