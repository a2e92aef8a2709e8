import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../utils/theme';
import {Screen} from '../layout/screen';
import {ScrollColumn} from '../layout/scroll_column';
import {AlertText} from '../text/alert_text';

/** A screen of sections. `error` is a failure that belongs to no single field. */
export function FormLayout({error, children}) {
  return (
    <Screen>
      <ScrollColumn>
        {error ? (
          <AlertText variant="secondary" color="danger" style={styles.error}>
            {error}
          </AlertText>
        ) : null}
        {children}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({error: {paddingHorizontal: SCREEN_MARGIN}});
