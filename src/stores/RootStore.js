import {flow, types} from 'mobx-state-tree';
import {AppLinks} from './AppLinks';
import {Backup} from './Backup';
import {DailyPage} from './DailyPage';
import {DeliveryView} from './DeliveryView';
import {Dialogs} from './Dialogs';
import {Draft} from './Draft';
import {Editor} from './Editor';
import {Find} from './Find';
import {Guide} from './Guide';
import {HomeScreen} from './HomeScreen';
import {ImageUploads} from './ImageUploads';
import {Images} from './Images';
import {MenuItems} from './MenuItems';
import {NewPage} from './NewPage';
import {NoteDelivery} from './NoteDelivery';
import {Outbox} from './Outbox';
import {PageIndex} from './PageIndex';
import {PageMenu} from './PageMenu';
import {PageTracker} from './PageTracker';
import {Persistence} from './Persistence';
import {Phrases} from './Phrases';
import {Pins} from './Pins';
import {Scripts} from './Scripts';
import {Search} from './Search';
import {Session} from './Session';
import {Settings} from './Settings';
import {Snippets} from './Snippets';
import {Templates} from './Templates';
import {Toasts} from './Toasts';
import {ToolButtons} from './ToolButtons';
import {WebLinks} from './WebLinks';
import {WikiNavigation} from './WikiNavigation';
import {WikiRecovery} from './WikiRecovery';
import {WikiView} from './WikiView';

// A store may have `startSubscriptions()`, which runs once storage has loaded
// and returns the functions that end its subscriptions.
const STORES = {
  backup: Backup,
  dailyPage: DailyPage,
  deliveryView: DeliveryView,
  dialogs: Dialogs,
  draft: Draft,
  editor: Editor,
  find: Find,
  guide: Guide,
  homeScreen: HomeScreen,
  imageUploads: ImageUploads,
  images: Images,
  menuItems: MenuItems,
  newPage: NewPage,
  noteDelivery: NoteDelivery,
  outbox: Outbox,
  pageIndex: PageIndex,
  pageMenu: PageMenu,
  pageTracker: PageTracker,
  persistence: Persistence,
  phrases: Phrases,
  pins: Pins,
  scripts: Scripts,
  search: Search,
  session: Session,
  settings: Settings,
  snippets: Snippets,
  templates: Templates,
  toasts: Toasts,
  toolButtons: ToolButtons,
  webLinks: WebLinks,
  wikiNavigation: WikiNavigation,
  wikiRecovery: WikiRecovery,
  wikiView: WikiView,
};

const properties = Object.fromEntries(
  Object.entries({...STORES, appLinks: AppLinks}).map(([name, Store]) => [
    name,
    types.optional(Store, {}),
  ]),
);

/** Create it with `createServices()` as the environment. */
export const RootStore = types
  .model('RootStore', properties)
  .volatile(() => ({
    // 'loading', 'ready', 'failed' (storage cannot be opened) or 'stopped'.
    status: 'loading',
  }))
  .actions(self => {
    const disposers = [];
    let launchUrlsPromise = null;

    function startStores(isFreshInstall) {
      for (const name of Object.keys(STORES)) {
        disposers.push(...(self[name].startSubscriptions?.() ?? []));
      }
      if (isFreshInstall) {
        self.templates.addInitialRecords();
        self.phrases.addInitialRecords();
      }
      self.toolButtons.addMissingBuiltins();
    }

    return {
      startApp() {
        // A link can arrive while storage loads.
        disposers.push(...self.appLinks.startSubscriptions());
        launchUrlsPromise = self.appLinks.receiveLaunchUrls();
        return self.loadApp();
      },

      loadApp: flow(function* () {
        self.status = 'loading';
        let isFreshInstall;
        try {
          isFreshInstall = yield self.persistence.loadRecords();
        } catch {
          self.status = 'failed';
          return;
        }
        yield launchUrlsPromise;
        if (self.status === 'stopped') {
          return;
        }
        startStores(isFreshInstall);
        self.status = 'ready';
        // A launch link goes first, so that its page is the only one loaded.
        self.appLinks.openPendingUrls();
        if (!self.guide.isActive && !self.wikiView.source) {
          self.wikiNavigation.loadHomePage();
        }
      }),

      stopApp() {
        self.status = 'stopped';
        disposers.splice(0).forEach(dispose => dispose());
      },
    };
  });
