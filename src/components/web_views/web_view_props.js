import {Platform} from 'react-native';
import {getUserAgent} from '../../utils/user_agent';

/** The props of every `WebView` in the app. */
export const COMMON_PROPS = {
  // The library matches this list by prefix and opens the rest in the browser,
  // so everything passes here and `onShouldStartLoadWithRequest` decides.
  originWhitelist: ['*'],
  mediaCapturePermissionGrantType: 'deny',
  // iOS would restore the status bar's style from before a theme change.
  autoManageStatusBarEnabled: false,
  // iOS would rewrite phone numbers in the editor's DOM as links.
  dataDetectorTypes: ['none'],
};

/** Returns the props that connect a `WebView` to the `WikiBridge` `bridge`. */
export function getBridgeProps(bridge, userAgentName) {
  return {
    ...COMMON_PROPS,
    ref: bridge.setWebView,
    onMessage: bridge.handleMessage,
    // On Android the early injection can be lost, so the script is sent twice.
    injectedJavaScriptBeforeContentLoaded: bridge.startSource,
    injectedJavaScript: bridge.startSource,
    userAgent: getUserAgent(userAgentName, Platform.OS),
  };
}
