import {DeviceEventEmitter, Platform} from 'react-native';
import QuickActions from 'react-native-quick-actions';

// Each value names an image set on iOS and a drawable on Android.
const ICON_RESOURCES = {
  newPage: 'shortcut_new_page',
  pinboard: 'shortcut_pinboard',
  pin: 'shortcut_pin',
};

/**
 * The menu on the app's home-screen icon. On iOS the SceneDelegate delivers
 * the selected item's URL through `Linking`, so this class reports none there.
 */
export class QuickActionsApi {
  /** `items` is `[{title, url, icon}]`; `icon` is a key of `ICON_RESOURCES`. */
  setItems(items) {
    // On Android, `setShortcutItems` ignores an empty array.
    if (items.length === 0) {
      QuickActions.clearShortcutItems();
      return;
    }
    QuickActions.setShortcutItems(
      items.map(({title, url, icon}) => ({
        type: url,
        title,
        icon: ICON_RESOURCES[icon],
        userInfo: {url},
      })),
    );
  }

  /** Resolves to the URL of the item that launched the app, or `null`. */
  async getInitialUrl() {
    if (Platform.OS !== 'android') {
      return null;
    }
    const item = await QuickActions.popInitialAction();
    return item?.userInfo.url ?? null;
  }

  /** Returns a function that removes `listener`. */
  addUrlListener(listener) {
    const subscription = DeviceEventEmitter.addListener(
      'quickActionShortcut',
      item => listener(item.userInfo.url),
    );
    return () => subscription.remove();
  }
}
