import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** Gives Android's back button to `onPress`, unless that is null. */
export function useBackButton(onPress) {
  useEffect(() => {
    if (!onPress) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}
