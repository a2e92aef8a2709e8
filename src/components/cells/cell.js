import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../utils/theme';
import {Touchable} from '../buttons/touchable';
import {Icon} from '../icons/icon';
import {AppText} from '../text/app_text';
import {GlyphText} from '../text/glyph_text';

/** A row of a section. It is a button if it has `onPress`; `children` end the row. */
export function Cell({
  icon,
  glyph,
  title,
  titleColor,
  subtitle,
  value,
  style,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} /> : null}
      {glyph ? <GlyphText color="accent">{glyph}</GlyphText> : null}
      <View style={styles.titles}>
        <AppText color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value === undefined ? null : (
        <AppText color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  titles: {flex: 1, gap: 1, paddingVertical: 9},
  value: {maxWidth: '45%'},
});
