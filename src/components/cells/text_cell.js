import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../utils/theme';
import {AppText} from '../text/app_text';

/** A row that holds a paragraph. */
export function TextCell(props) {
  return <AppText variant="secondary" style={styles.text} {...props} />;
}

const styles = StyleSheet.create({
  text: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12},
});
