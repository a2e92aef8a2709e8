import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {t} from '../../locales';
import {MAX_COLUMN_WIDTH} from '../../utils/theme';
import {useStore} from '../hooks/use_store';
import {NavigationButton} from './navigation_button';

export const NavigationBar = observer(function NavigationBar() {
  const noteCount = useStore().outbox.recordsById.size;
  return (
    <View style={styles.bar}>
      <NavigationButton
        screenName="Pinboard"
        icon="pin"
        label={t('pinboard.title')}
      />
      <NavigationButton
        screenName="Search"
        icon="search"
        label={t('search.title')}
      />
      <NavigationButton
        screenName="QuickNote"
        icon="quickNote"
        label={t('notes.title')}
        badge={
          noteCount > 0
            ? {count: noteCount, text: t('notes.waitingCount', {noteCount})}
            : null
        }
      />
      <NavigationButton
        screenName="NewPage"
        icon="newPage"
        label={t('newPage.title')}
      />
      <NavigationButton
        screenName="Settings"
        icon="settings"
        label={t('settings.title')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
  },
});
