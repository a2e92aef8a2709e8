import {StyleSheet, View} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {BottomBar} from '../../components/editor/bottom_bar';
import {EditorBanner} from '../../components/editor/editor_banner';
import {FailureView} from '../../components/editor/failure_view';
import {LoadIndicators} from '../../components/editor/load_indicators';
import {useBackButton} from '../../components/hooks/use_back_button';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {WikiWebView} from '../../components/web_views/wiki_web_view';

/** Returns null when Android's back button should leave the app. */
function getBackAction({find, guide, wikiNavigation}) {
  if (find.isOpen) {
    return find.closeFind;
  }
  if (wikiNavigation.canGoBack) {
    return wikiNavigation.goBack;
  }
  return guide.isActive ? guide.resumeGuide : null;
}

export const EditorScreen = observer(function EditorScreen() {
  const store = useStore();
  useBackButton(useIsFocused() ? getBackAction(store) : null);
  return (
    <Screen avoidsKeyboard footer={<BottomBar />}>
      <EditorBanner />
      <View style={styles.page}>
        <WikiWebView />
        <FailureView />
        <LoadIndicators />
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({page: {flex: 1}});
