import {useSyncExternalStore} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';
import {SANDBOX_HTML} from '../../api/sandbox_source';

const SOURCE = {html: SANDBOX_HTML};

// The library opens a URL outside this list in the system browser.
const ALL_ORIGINS = ['*'];

// iOS also asks about the initial load of `SOURCE`.
function isSandboxDocument({url}) {
  return url === 'about:blank';
}

/**
 * The hidden web view of a `ScriptRunner`. Mount it outside the navigator: iOS
 * suspends a web view that is not in a window.
 *
 * Never set `incognito` here. On Android it deletes the cookies of every web
 * view, which signs the user out of the wiki.
 */
export function ScriptWebView({runner}) {
  const connection = useSyncExternalStore(
    runner.addConnectionListener,
    runner.getConnection,
  );
  if (!connection) {
    return null;
  }
  return (
    <View
      style={styles.container}
      pointerEvents="none"
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants">
      <WebView
        key={connection.key}
        ref={connection.setWebView}
        source={SOURCE}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isSandboxDocument}
        onMessage={event => connection.receiveMessage(event.nativeEvent.data)}
        onError={connection.close}
        onContentProcessDidTerminate={connection.close}
        onRenderProcessGone={connection.close}
        // iOS ignores a tap on the status bar while two views can scroll to top.
        scrollEnabled={false}
      />
    </View>
  );
}

// `display: 'none'` or an empty frame can keep iOS from loading the document.
// Android loads it at any size, and gives no keyboard focus to an empty view.
const SIZE = Platform.OS === 'ios' ? 1 : 0;

const styles = StyleSheet.create({
  container: {position: 'absolute', width: SIZE, height: SIZE, opacity: 0},
});
