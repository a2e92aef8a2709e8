import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {CORNER_RADIUS, SCREEN_MARGIN} from '../../utils/theme';
import {createStyleHook} from '../hooks/use_theme';
import {AlertText} from '../text/alert_text';
import {AppText} from '../text/app_text';
import {Separator} from './separator';

/** An inset group of rows, with a heading above and an error or a hint below. */
export function Section({title, hint, error, children}) {
  const styles = useStyles();
  const captionProps = {variant: 'caption', style: styles.caption};
  return (
    <View style={styles.section}>
      {title ? (
        <AppText role="heading" color="secondaryText" {...captionProps}>
          {title}
        </AppText>
      ) : null}
      <View style={[styles.group, error && styles.invalid]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Separator /> : null}
            {row}
          </Fragment>
        ))}
      </View>
      {error ? (
        <AlertText color="danger" {...captionProps}>
          {error}
        </AlertText>
      ) : null}
      {hint && !error ? (
        <AppText color="secondaryText" {...captionProps}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  section: {gap: 6},
  caption: {paddingHorizontal: SCREEN_MARGIN},
  group: {
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  invalid: {borderWidth: 1, borderColor: colors.danger},
}));
