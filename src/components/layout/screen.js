import {StyleSheet, View} from 'react-native';
import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../hooks/use_theme';
import {ActionToasts} from '../toasts/action_toasts';

// `KeyboardAvoidingView` must measure its position, which fails for a screen that
// mounts covered or before the app is active. A screen ends at the window's
// bottom edge, so the keyboard's height is enough.
function KeyboardSpacer() {
  const {bottom} = useSafeAreaInsets();
  const {height: translation} = useReanimatedKeyboardAnimation();
  // The keyboard covers the bottom inset.
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, -translation.value - bottom),
  }));
  return <Animated.View style={style} />;
}

/**
 * The frame of every screen: its content, the toasts above that, and an optional
 * `footer`. With `avoidsKeyboard` the frame shrinks to the area above the keyboard.
 */
export function Screen({avoidsKeyboard, footer, children}) {
  const styles = useStyles();
  const {bottom, left, right} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <View style={styles.content}>
        {children}
        <ActionToasts bottomInset={footer ? 0 : bottom} />
      </View>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottom}]}>{footer}</View>
      ) : null}
      {avoidsKeyboard ? <KeyboardSpacer /> : null}
    </View>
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
