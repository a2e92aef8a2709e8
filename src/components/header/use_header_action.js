import {useLayoutEffect, useRef} from 'react';
import {useNavigation} from '@react-navigation/native';
import {ActionButton} from './action_button';

/**
 * Shows the screen's main action in its native header. The header is not
 * updated when only `onPress` changes, which it does on each keystroke of a form.
 */
export function useHeaderAction({label, icon, isBusy, disabled, onPress}) {
  const navigation = useNavigation();
  const onPressRef = useRef(onPress);
  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });
  useLayoutEffect(() => {
    const button = (
      <ActionButton
        label={label}
        icon={icon}
        isBusy={isBusy}
        disabled={disabled}
        // A screen that is closing can still receive the second of two taps.
        onPress={() => navigation.isFocused() && onPressRef.current()}
      />
    );
    navigation.setOptions({headerRight: () => button});
  }, [navigation, label, icon, isBusy, disabled]);
}
