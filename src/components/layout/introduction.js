import {View} from 'react-native';
import {createStyleHook} from '../hooks/use_theme';
import {Icon} from '../icons/icon';
import {AppText} from '../text/app_text';

/** A centred icon, heading and paragraph. */
export function Introduction({icon, title, titleVariant = 'title', message}) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={34} />
      </View>
      <AppText role="heading" variant={titleVariant} style={styles.centered}>
        {title}
      </AppText>
      <AppText
        variant="secondary"
        color="secondaryText"
        style={styles.centered}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  column: {alignItems: 'center', alignSelf: 'center', maxWidth: 420, gap: 8},
  iconCircle: {
    padding: 21,
    marginBottom: 8,
    borderRadius: 38,
    backgroundColor: colors.accentSurface,
  },
  centered: {textAlign: 'center'},
}));
