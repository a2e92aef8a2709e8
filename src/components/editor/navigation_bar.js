import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {t} from '../../locales';
import {MAX_COLUMN_WIDTH} from '../../utils/theme';
import {Touchable} from '../buttons/touchable';
import {createStyleHook} from '../hooks/use_theme';
import {Icon} from '../icons/icon';
import {AppText} from '../text/app_text';

const DESTINATIONS = [
  {screenName: 'Pinboard', icon: 'pin', labelKey: 'pinboard.title'},
  {screenName: 'NewPage', icon: 'newPage', labelKey: 'newPage.title'},
  {screenName: 'Settings', icon: 'settings', labelKey: 'settings.title'},
];

export function NavigationBar() {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {DESTINATIONS.map(({screenName, icon, labelKey}) => (
        <Touchable
          key={screenName}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(screenName)}
          style={styles.destination}>
          <Icon name={icon} size={24} />
          <AppText
            variant="tabLabel"
            color="secondaryText"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}>
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
  },
  destination: {flex: 1, minHeight: 52, gap: 3, paddingTop: 4},
}));
