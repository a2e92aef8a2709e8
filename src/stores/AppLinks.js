import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {t} from '../locales';
import {parseAppLink} from '../utils/app_link';

/**
 * The one handler of `kaishi://` links, which is how the widget, quick actions,
 * on-device search and other apps enter the app.
 */
export const AppLinks = types
  .model('AppLinks')
  .volatile(() => ({pendingUrls: []}))
  .actions(self => {
    const {navigator, quickActionsApi, systemApi} = getEnv(self);

    function openLink({action, ...parameters}) {
      const {dailyPage, draft, pins, settings, wikiNavigation} = getRoot(self);
      const handlers = {
        open: ({project = settings.projectName, page}) =>
          wikiNavigation.openPage({project, title: page?.trim()}),
        pin: ({id}) => pins.openPin(id),
        new: ({title}) => navigator.showScreen('NewPage', {title}),
        pinboard: () => navigator.showScreen('Pinboard'),
        search: ({query}) => navigator.showScreen('Search', {query}),
        note: draft.openFromLink,
        today: dailyPage.openToday,
      };
      handlers[action](parameters);
    }

    return {
      receiveUrl(url) {
        self.pendingUrls = [...self.pendingUrls, url];
        self.openPendingUrls();
      },
      /** Links wait until storage has loaded and the guide is complete. */
      openPendingUrls() {
        const {guide, status, toasts} = getRoot(self);
        if (status !== 'ready' || guide.isActive) {
          return;
        }
        const links = self.pendingUrls.map(parseAppLink);
        self.pendingUrls = [];
        for (const link of links) {
          if (link) {
            openLink(link);
          } else {
            toasts.showMessage(t('links.invalid'));
          }
        }
      },
      receiveLaunchUrls: flow(function* () {
        const results = yield Promise.allSettled([
          systemApi.getInitialUrl(),
          quickActionsApi.getInitialUrl(),
        ]);
        results.forEach(({value}) => value && self.receiveUrl(value));
      }),
      startSubscriptions() {
        return [
          systemApi.addUrlListener(self.receiveUrl),
          quickActionsApi.addUrlListener(self.receiveUrl),
        ];
      },
    };
  });
