import {ScrollView, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {t} from '../../locales';
import {getCommand} from '../../stores/commands';
import {useStore} from '../hooks/use_store';
import {createStyleHook} from '../hooks/use_theme';
import {AppText} from '../text/app_text';
import {ToolbarButton} from './toolbar_button';
import {useBlurOnKeyboardHide} from './use_blur_on_keyboard_hide';

export const Toolbar = observer(function Toolbar() {
  const {toolButtons, wikiView} = useStore();
  const styles = useStyles();
  useBlurOnKeyboardHide(wikiView);
  return (
    <View role="toolbar" style={styles.toolbar}>
      {wikiView.hasMissingHooks ? (
        <AppText variant="caption" color="secondaryText" style={styles.message}>
          {t('errors.hooksMissing')}
        </AppText>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.buttons}>
          {toolButtons.buttons
            .filter(button => button.enabled)
            .map(button => (
              <ToolbarButton key={button.id} button={button} />
            ))}
        </ScrollView>
      )}
      <View style={[styles.buttons, styles.fixedEnd]}>
        <ToolbarButton button={getCommand('hideKeyboard')} />
      </View>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  toolbar: {flexDirection: 'row', alignItems: 'center'},
  message: {flex: 1, paddingHorizontal: 12, paddingVertical: 4},
  buttons: {paddingHorizontal: 4, paddingVertical: 2},
  fixedEnd: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
