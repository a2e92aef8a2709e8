import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../hooks/use_theme';
import {ActionToasts} from '../toasts/action_toasts';

/**
 * The frame of every screen: its content, the toasts above that, and an optional
 * `footer`. With `avoidsKeyboard` the frame shrinks to the area above the keyboard.
 */
export function Screen({avoidsKeyboard = false, footer, children}) {
  const styles = useStyles();
  const {bottom, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      automaticOffset
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <View style={styles.content}>
        {children}
        <ActionToasts bottomInset={footer ? 0 : bottom} />
      </View>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottom}]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
