import {useSyncExternalStore} from 'react';
import {WebView} from 'react-native-webview';
import {SANDBOX_HTML} from '../../api/sandbox_source';
import {COMMON_PROPS} from './web_view_props';
import {HiddenContainer} from './hidden_container';

const SOURCE = {html: SANDBOX_HTML};

// iOS also asks about the initial load of `SOURCE`.
function isSandboxDocument({url}) {
  return url === 'about:blank';
}

/** The hidden web view of a `ScriptRunner`, mounted on its first run. */
export function ScriptWebView({runner}) {
  const connection = useSyncExternalStore(
    runner.addConnectionListener,
    runner.getConnection,
  );
  if (!connection) {
    return null;
  }
  return (
    <HiddenContainer>
      <WebView
        key={connection.key}
        ref={connection.setWebView}
        source={SOURCE}
        {...COMMON_PROPS}
        onShouldStartLoadWithRequest={isSandboxDocument}
        onMessage={event => connection.receiveMessage(event.nativeEvent.data)}
        onError={connection.closeConnection}
        onContentProcessDidTerminate={connection.closeConnection}
        onRenderProcessGone={connection.closeConnection}
        // iOS ignores a tap on the status bar while two views can scroll to top.
        scrollEnabled={false}
      />
    </HiddenContainer>
  );
}
