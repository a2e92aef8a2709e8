import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Touchable} from '../buttons/touchable';
import {createStyleHook} from '../hooks/use_theme';
import {Icon} from '../icons/icon';
import {AppText} from '../text/app_text';

/** `badge` is `{count, text}`, where `text` is what a screen reader says. */
export function NavigationButton({screenName, icon, label, badge}) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={badge?.text}
      onPress={() => navigation.navigate(screenName)}
      style={styles.button}>
      <View>
        <Icon name={icon} size={24} />
        {badge ? (
          <View style={styles.badge}>
            <AppText
              variant="tabLabel"
              color="surface"
              allowFontScaling={false}>
              {Math.min(badge.count, 99)}
            </AppText>
          </View>
        ) : null}
      </View>
      <AppText
        variant="tabLabel"
        color="secondaryText"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {flex: 1, minHeight: 54, gap: 3, paddingTop: 6},
  badge: {
    position: 'absolute',
    top: -5,
    right: -10,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: colors.danger,
  },
}));
