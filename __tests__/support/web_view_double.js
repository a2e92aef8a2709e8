import {
  createElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {BrowserTab} from './BrowserTab';
import {device} from './device';

/**
 * react-native-webview's component, backed by a Chromium tab. In a test that
 * starts no browser it never finishes loading.
 */
export function WebView({ref, ...props}) {
  const propsRef = useRef(props);
  propsRef.current = props;
  const [tab] = useState(() => new BrowserTab(propsRef));
  useImperativeHandle(ref, () => tab, [tab]);
  useEffect(() => {
    const {browserContext, webViews} = device;
    webViews.push(tab);
    if (browserContext) {
      tab.openTab(browserContext);
    }
    return () => {
      webViews.splice(webViews.indexOf(tab), 1);
      tab.closeTab();
    };
  }, [tab]);
  return createElement('WebView', {style: props.style});
}
