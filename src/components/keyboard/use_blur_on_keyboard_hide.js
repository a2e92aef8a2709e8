import {useEffect} from 'react';
import {Keyboard, Platform} from 'react-native';

// A rotation or a change of keyboard hides it for less than this.
const BLUR_DELAY_MS = 500;

/** Android's back button hides the keyboard but leaves the editor focused. */
export function useBlurOnKeyboardHide(wikiView) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    let timer;
    const cancelBlur = () => clearTimeout(timer);
    function scheduleBlur() {
      cancelBlur();
      timer = setTimeout(
        () => wikiView.notifyPage('blurEditor'),
        BLUR_DELAY_MS,
      );
    }
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', scheduleBlur),
      Keyboard.addListener('keyboardDidShow', cancelBlur),
    ];
    return () => {
      cancelBlur();
      subscriptions.forEach(subscription => subscription.remove());
    };
  }, [wikiView]);
}
