import {View} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {CORNER_RADIUS, MAX_COLUMN_WIDTH} from '../../utils/theme';
import {TextButton} from '../buttons/text_button';
import {useStore} from '../hooks/use_store';
import {createStyleHook} from '../hooks/use_theme';
import {ProgressBar} from '../layout/progress_bar';
import {AlertText} from '../text/alert_text';

/** Each screen draws the toasts, because a native modal covers the app's root. */
export const ActionToasts = observer(function ActionToasts({bottomInset}) {
  const {toasts} = useStore();
  const styles = useStyles();
  if (!useIsFocused()) {
    return null;
  }
  return (
    <View
      pointerEvents="box-none"
      style={[styles.stack, {bottom: bottomInset}]}>
      {toasts.actionToasts.map(({id, message, actions, progress}) => (
        <View key={id} style={styles.toast}>
          <View style={styles.row}>
            <AlertText variant="secondary" style={styles.message}>
              {message}
            </AlertText>
            <View style={styles.actions}>
              {actions.map(action => (
                <TextButton
                  key={action.label}
                  label={action.label}
                  onPress={() => toasts.runToastAction(id, action)}
                />
              ))}
            </View>
          </View>
          {progress === undefined ? null : (
            <ProgressBar label={message} progress={progress} />
          )}
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  stack: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: 8,
    padding: 12,
  },
  toast: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)',
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  message: {flexShrink: 1, paddingHorizontal: 8, paddingVertical: 10},
  actions: {flexDirection: 'row', gap: 4, marginLeft: 'auto'},
}));
