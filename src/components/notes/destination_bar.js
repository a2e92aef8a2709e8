import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {t} from '../../locales';
import {SCREEN_MARGIN} from '../../utils/theme';
import {IconButton} from '../buttons/icon_button';
import {TextButton} from '../buttons/text_button';
import {Cell} from '../cells/cell';
import {useStore} from '../hooks/use_store';
import {AlertText} from '../text/alert_text';

/** The draft's error and destination, and the way to the waiting notes. */
export const DestinationBar = observer(function DestinationBar() {
  const {draft, outbox} = useStore();
  const navigation = useNavigation();
  const {project, title} = draft.getDestination();
  const noteCount = outbox.recordsById.size;
  return (
    <View>
      {draft.error ? (
        <AlertText variant="caption" color="danger" style={styles.error}>
          {draft.error}
        </AlertText>
      ) : null}
      <Cell
        icon="page"
        title={title}
        subtitle={t('notes.destination', {project})}
        style={styles.cell}>
        {draft.hasOwnDestination ? (
          <IconButton
            icon="close"
            label={t('notes.useToday')}
            onPress={() => draft.setDestination({})}
          />
        ) : null}
        {noteCount > 0 ? (
          <TextButton
            label={t('notes.waitingCount', {noteCount})}
            onPress={() => navigation.navigate('Outbox')}
          />
        ) : null}
      </Cell>
    </View>
  );
});

const styles = StyleSheet.create({
  error: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
  cell: {paddingRight: 8},
});
