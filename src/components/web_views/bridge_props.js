import {Platform} from 'react-native';
import {getUserAgent} from '../../utils/user_agent';

// The library matches this list by prefix and opens the rest in the browser, so
// everything passes here and `onShouldStartLoadWithRequest` decides.
export const ALL_ORIGINS = ['*'];

/** Returns the props that connect a `WebView` to the `WikiBridge` `bridge`. */
export function getBridgeProps(bridge, userAgentName) {
  return {
    ref: bridge.setWebView,
    onMessage: bridge.handleMessage,
    // On Android the early injection can be lost, so the script is sent twice.
    injectedJavaScriptBeforeContentLoaded: bridge.startSource,
    injectedJavaScript: bridge.startSource,
    originWhitelist: ALL_ORIGINS,
    mediaCapturePermissionGrantType: 'deny',
    userAgent: getUserAgent(userAgentName, Platform.OS),
  };
}
