import {Platform, View} from 'react-native';
import {observer} from 'mobx-react';
import {WebView} from 'react-native-webview';
import {useStore} from '../hooks/use_store';
import {createStyleHook} from '../hooks/use_theme';
import {getBridgeProps} from './web_view_props';

// The library's own loading view is opaque white in both themes.
function renderNothing() {
  return null;
}

export const WikiWebView = observer(function WikiWebView() {
  const {settings, webLinks, wikiRecovery, wikiView} = useStore();
  const styles = useStyles();
  const {source} = wikiView;
  if (!source) {
    return null;
  }

  function handleError(event) {
    // This replaces the library's error view with `FailureView`.
    event.preventDefault();
    wikiView.handleLoadError(event.nativeEvent);
    // Android has replaced the document with an error page; iOS keeps it.
    if (Platform.OS === 'android') {
      wikiView.bridge.disconnectDocument();
    }
  }

  function handleProgress({nativeEvent: {progress}}) {
    wikiView.setLoadProgress(progress);
    // This is Android's only event at the end of a load that became a download.
    if (Platform.OS === 'android' && progress === 1 && wikiView.pageState) {
      wikiView.handleLoadEnd({url: wikiView.url});
    }
  }

  // iOS has cancelled the load, and reports no end for it.
  function handleDownload({nativeEvent}) {
    wikiView.handleLoadEnd({url: wikiView.url});
    webLinks.openInSystem(nativeEvent.downloadUrl);
  }

  return (
    <View aria-hidden={wikiView.failure !== null} style={styles.container}>
      <WebView
        key={source.key}
        {...getBridgeProps(wikiView.bridge, settings.userAgent)}
        source={{uri: source.uri}}
        style={wikiView.hasLoadedDocument ? null : styles.beforeFirstLoad}
        renderLoading={renderNothing}
        pullToRefreshEnabled={!wikiView.mayHaveUnsavedEdits}
        hideKeyboardAccessoryView
        // `Screen` already shrinks the view for the keyboard.
        removeIosKeyboardObserver
        keyboardDisplayRequiresUserAction={false}
        decelerationRate="normal"
        allowsInlineMediaPlayback
        allowsFullscreenVideo
        // A preview loads the link, and the wiki writes a link's `body` on load.
        allowsLinkPreview={false}
        onShouldStartLoadWithRequest={webLinks.shouldStartLoad}
        onOpenWindow={event => webLinks.followLink(event.nativeEvent.targetUrl)}
        onFileDownload={handleDownload}
        onNavigationStateChange={wikiView.handleNavigationState}
        onLoadProgress={handleProgress}
        onLoadEnd={event => wikiView.handleLoadEnd(event.nativeEvent)}
        onError={handleError}
        onHttpError={event => wikiView.handleHttpError(event.nativeEvent)}
        onContentProcessDidTerminate={() => wikiRecovery.recoverPage()}
        onRenderProcessGone={() => wikiRecovery.recoverPage()}
      />
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  container: {flex: 1},
  // A page with no background of its own needs the default white afterwards.
  beforeFirstLoad: {backgroundColor: colors.background},
}));
