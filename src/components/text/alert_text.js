import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {AppText} from './app_text';

/** Text that screen readers announce when it appears or changes. */
export function AlertText({children, ...props}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <AppText role="alert" {...props}>
      {children}
    </AppText>
  );
}
