import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../utils/theme';

/** The base of every control: thumb-sized, with pressed and disabled looks. */
export function Touchable({style, disabled, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.5},
  disabled: {opacity: 0.38},
});
