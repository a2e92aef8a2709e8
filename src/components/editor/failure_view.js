import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {describeError, t} from '../../locales';
import {useStore} from '../hooks/use_store';
import {useColors} from '../hooks/use_theme';
import {MessageView} from '../layout/message_view';

/** Covers the web view, which stays mounted because it may hold unsaved edits. */
export const FailureView = observer(function FailureView() {
  const {wikiNavigation, wikiView} = useStore();
  const {background} = useColors();
  const {failure} = wikiView;
  if (!failure) {
    return null;
  }
  const actionProps =
    failure.code === 'signedOut'
      ? {
          actionLabel: t('common.signIn'),
          onAction: wikiNavigation.openLoginPage,
        }
      : {actionLabel: t('common.retry'), onAction: wikiNavigation.reloadPage};
  return (
    <View style={[StyleSheet.absoluteFill, {backgroundColor: background}]}>
      <MessageView
        icon={failure.code === 'offline' ? 'offline' : 'warning'}
        title={t('editor.failureTitle')}
        message={`${describeError(failure)}\n\n${t('editor.failureHint')}`}
        {...actionProps}
      />
    </View>
  );
});
