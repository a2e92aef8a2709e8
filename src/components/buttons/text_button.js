import {ActivityIndicator} from 'react-native';
import {CORNER_RADIUS} from '../../utils/theme';
import {createStyleHook, useColors} from '../hooks/use_theme';
import {AppText} from '../text/app_text';
import {Touchable} from './touchable';

/** `isPrimary` draws the filled button of a screen's main action. */
export function TextButton({label, isPrimary, isBusy, disabled, onPress}) {
  const styles = useStyles();
  const colors = useColors();
  const color = isPrimary ? 'surface' : 'accent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={isPrimary ? styles.primary : styles.plain}>
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <AppText
          variant="headline"
          color={color}
          maxFontSizeMultiplier={1.5}
          style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  plain: {paddingHorizontal: 8},
  primary: {
    minHeight: 50,
    minWidth: 160,
    paddingHorizontal: 24,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.accent,
  },
  label: {textAlign: 'center'},
}));
