import {StyleSheet} from 'react-native';
import {AppText} from './app_text';

/** A custom button's one or two characters, drawn in place of an icon. */
export function GlyphText(props) {
  return (
    <AppText
      aria-hidden
      variant="headline"
      allowFontScaling={false}
      style={styles.glyph}
      {...props}
    />
  );
}

const styles = StyleSheet.create({glyph: {minWidth: 22, textAlign: 'center'}});
