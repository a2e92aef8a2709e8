import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {t} from '../../locales';
import {TOUCH_TARGET_SIZE} from '../../utils/theme';
import {MenuButton} from '../buttons/menu_button';
import {useStore} from '../hooks/use_store';
import {Icon} from '../icons/icon';
import {AppText} from '../text/app_text';

// A native header does not shrink a custom title to fit between its buttons.
const HEADER_BUTTONS_WIDTH = 200;
const MAX_FONT_SCALE = 1.15;

/** The page's title, which opens the project switcher. */
export const EditorTitle = observer(function EditorTitle() {
  const {guide, session, settings, wikiView} = useStore();
  const navigation = useNavigation();
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  const {title, subtitle} = wikiView.heading;

  const titleText = (
    <AppText
      variant="headline"
      numberOfLines={1}
      // The end of a host name identifies the site.
      ellipsizeMode={wikiView.externalHost ? 'head' : 'tail'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.shrinking}>
      {title}
    </AppText>
  );
  if (guide.isActive) {
    return <View style={{maxWidth}}>{titleText}</View>;
  }

  const items = [
    ...session.projects.map(({name, displayName}) => ({
      label: displayName,
      isChecked: name === settings.projectName,
      onPress: () => session.switchProject(name),
    })),
    {label: t('project.other'), onPress: () => navigation.navigate('Project')},
  ];
  return (
    <MenuButton
      label={t('project.switchLabel', {title})}
      menuTitle={t('project.switch')}
      items={items}
      style={[styles.button, {maxWidth}]}>
      <View style={styles.titleRow}>
        {titleText}
        <Icon name="caretDown" size={13} color="secondaryText" />
      </View>
      {subtitle ? (
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </AppText>
      ) : null}
    </MenuButton>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
  },
  shrinking: {flexShrink: 1},
});
