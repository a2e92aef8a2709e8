import {observer} from 'mobx-react';
import {WebView} from 'react-native-webview';
import {useStore} from '../hooks/use_store';
import {getBridgeProps} from './web_view_props';
import {HiddenContainer} from './hidden_container';

// On iOS the editor's `keyboardDisplayRequiresUserAction` applies to every web
// view, so a hidden page that focuses itself would take the keyboard.
const DISABLE_FOCUS_SOURCE = 'HTMLElement.prototype.focus = () => {};';

export const DeliveryWebView = observer(function DeliveryWebView() {
  const {deliveryView, settings} = useStore();
  const {source, bridge, closeView} = deliveryView;
  if (!source) {
    return null;
  }
  return (
    <HiddenContainer>
      <WebView
        key={source.key}
        {...getBridgeProps(bridge, settings.userAgent)}
        injectedJavaScriptBeforeContentLoaded={
          DISABLE_FOCUS_SOURCE + bridge.startSource
        }
        source={{uri: source.uri}}
        // iOS ignores a tap on the status bar while two views can scroll to top.
        scrollEnabled={false}
        onShouldStartLoadWithRequest={deliveryView.shouldStartLoad}
        onError={() => closeView('offline')}
        onContentProcessDidTerminate={() => closeView('processEnded')}
        onRenderProcessGone={() => closeView('processEnded')}
      />
    </HiddenContainer>
  );
});
