import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_COLUMN_WIDTH, SCREEN_MARGIN} from '../../utils/theme';

/** Returns the content style of a scroll view that holds sections. */
export function useColumnStyle() {
  const {bottom} = useSafeAreaInsets();
  return [styles.column, {paddingBottom: bottom + 2 * SCREEN_MARGIN}];
}

/** A column of sections that keeps the focused field above the keyboard. */
export function ScrollColumn({children}) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={64}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={useColumnStyle()}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    padding: SCREEN_MARGIN,
    gap: 24,
  },
});
