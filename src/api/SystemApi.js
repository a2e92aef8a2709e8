import {Alert, AppState, Linking, Platform, Share} from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import Toast from 'react-native-simple-toast';

const ANDROID_TOAST_COLUMN_COUNT = 60;
const WIDE_CHARACTER = /[\u3000-\uffff]/g;

/** The services of the OS that React Native and its libraries expose. */
export class SystemApi {
  readClipboard() {
    return Clipboard.getString();
  }

  writeClipboard(text) {
    Clipboard.setString(text);
  }

  /** Android 12 and later cut a toast after two lines. */
  canShowToast(message) {
    const columnCount = message.replace(WIDE_CHARACTER, '  ').length;
    return Platform.OS === 'ios' || columnCount <= ANDROID_TOAST_COLUMN_COUNT;
  }

  showToast(message) {
    // iOS has no window for a toast during launch or a system prompt.
    if (['inactive', 'background'].includes(AppState.currentState)) {
      const removeListener = this.addAppStateListener('active', () => {
        removeListener();
        this.showToast(message);
      });
      return;
    }
    // The keyboard would cover a toast at the bottom edge.
    Toast.showWithGravity(message, Toast.LONG, Toast.CENTER);
  }

  /** Resolves true if the user presses `confirmLabel`. */
  askConfirmation({title, message, confirmLabel, cancelLabel, isDestructive}) {
    return new Promise(resolve => {
      const buttons = [
        {text: cancelLabel, style: 'cancel', onPress: () => resolve(false)},
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ];
      Alert.alert(title, message, buttons, {
        cancelable: true,
        onDismiss: () => resolve(false),
      });
    });
  }

  shareUrl(url) {
    // Android ignores the `url` field.
    return Share.share(Platform.OS === 'ios' ? {url} : {message: url});
  }

  openUrl(url) {
    return Linking.openURL(url);
  }

  openSettings() {
    return Linking.openSettings();
  }

  getInitialUrl() {
    return Linking.getInitialURL();
  }

  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  }

  /** Calls `listener` when the app enters `appState`: active or background. */
  addAppStateListener(appState, listener) {
    const subscription = AppState.addEventListener('change', nextState => {
      if (nextState === appState) {
        listener();
      }
    });
    return () => subscription.remove();
  }
}
