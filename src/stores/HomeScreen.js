import {compareStructural, reaction} from 'mobx';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import {t} from '../locales';
import {buildAppLink} from '../utils/app_link';

const WIDGET_PIN_COUNT = 8;
const QUICK_ACTION_SOURCE_COUNT = 4;
const QUICK_ACTION_PIN_COUNT = 2;

/** Keeps the widget and the app icon's quick actions equal to the Pinboard. */
export const HomeScreen = types
  .model('HomeScreen')
  .views(self => ({
    get widgetPins() {
      return getRoot(self)
        .pins.records.slice(0, WIDGET_PIN_COUNT)
        .map(pin => ({title: pin.title, url: pin.appLink}));
    },
    get quickActionSources() {
      return getRoot(self).pins.records.slice(0, QUICK_ACTION_SOURCE_COUNT);
    },
    get quickActions() {
      const pinActions = self.quickActionSources
        .filter(pin => pin.isQuickAction)
        .slice(0, QUICK_ACTION_PIN_COUNT)
        .map(pin => ({title: pin.title, url: pin.appLink, icon: 'pin'}));
      return [
        {
          title: t('newPage.title'),
          url: buildAppLink({action: 'new'}),
          icon: 'newPage',
        },
        {
          title: t('pinboard.title'),
          url: buildAppLink({action: 'pinboard'}),
          icon: 'pinboard',
        },
        ...pinActions,
      ];
    },
  }))
  .actions(self => ({
    startSubscriptions() {
      const {nativeApi, quickActionsApi, systemApi} = getEnv(self);
      const options = {equals: compareStructural, fireImmediately: true};
      const reportFailure = () =>
        getRoot(self).toasts.showMessage(t('errors.widgetFailed'));
      return [
        reaction(
          () => self.widgetPins,
          pins => nativeApi.setWidgetPins(pins).catch(reportFailure),
          options,
        ),
        reaction(
          () => self.quickActions,
          items => quickActionsApi.setItems(items),
          options,
        ),
        // Android ignores a change that is made while the app has no activity.
        systemApi.addAppStateListener('active', () =>
          quickActionsApi.setItems(self.quickActions),
        ),
      ];
    },
  }));
