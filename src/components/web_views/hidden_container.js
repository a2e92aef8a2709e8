import {Platform, StyleSheet, View} from 'react-native';

/**
 * Holds a hidden web view. Mount it outside the navigator: iOS
 * suspends a web view that is not in a window.
 *
 * Never set `incognito` on the web view. On Android that deletes the cookies of
 * every web view, which signs the user out of the wiki.
 */
export function HiddenContainer({children}) {
  return (
    <View aria-hidden pointerEvents="none" style={styles.container}>
      {children}
    </View>
  );
}

// `display: 'none'` or an empty frame can keep iOS from loading the document.
// Android loads it at any size, and gives no keyboard focus to an empty view.
const SIZE = Platform.OS === 'ios' ? 1 : 0;

const styles = StyleSheet.create({
  container: {position: 'absolute', width: SIZE, height: SIZE, opacity: 0},
});
