import {View} from 'react-native';
import {CORNER_RADIUS, SCREEN_MARGIN} from '../../utils/theme';
import {createStyleHook} from '../hooks/use_theme';
import {Icon} from '../icons/icon';
import {AppText} from '../text/app_text';

/** A tinted message. `children` are its buttons; `isBanner` spans the screen. */
export function Notice({icon = 'info', message, isBanner, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.notice, !isBanner && styles.inset]}>
      <Icon name={icon} size={18} />
      <AppText
        variant="caption"
        // A banner does not scroll, so it must leave room for the page.
        maxFontSizeMultiplier={isBanner ? 1.5 : undefined}
        style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    backgroundColor: colors.accentSurface,
  },
  inset: {borderRadius: CORNER_RADIUS},
  message: {flex: 1, padding: 10},
}));
