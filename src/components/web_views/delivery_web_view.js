import {observer} from 'mobx-react';
import {WebView} from 'react-native-webview';
import {useStore} from '../hooks/use_store';
import {getBridgeProps} from './bridge_props';
import {HiddenContainer} from './hidden_container';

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
