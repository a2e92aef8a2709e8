import {useLayoutEffect} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {SearchField} from '../../components/forms/search_field';
import {useStore} from '../../components/hooks/use_store';
import {Notice} from '../../components/layout/notice';
import {Screen} from '../../components/layout/screen';
import {SearchResults} from '../../components/lists/search_results';
import {describeError, t} from '../../locales';
import {MAX_COLUMN_WIDTH, SCREEN_MARGIN} from '../../utils/theme';

export const SearchScreen = observer(function SearchScreen({route}) {
  const {search, session} = useStore();
  const initialQuery = route.params?.query ?? '';
  useLayoutEffect(() => {
    search.openSearch(initialQuery);
  }, [search, initialQuery]);

  return (
    <Screen avoidsKeyboard>
      <View style={styles.column}>
        <View style={styles.fieldRow}>
          <SearchField
            key={initialQuery}
            label={t('search.field', {project: session.activeProject})}
            defaultValue={initialQuery}
            onChangeText={text => search.setQuery(text)}>
            {search.isLoading ? (
              <ActivityIndicator accessibilityLabel={t('common.loading')} />
            ) : null}
          </SearchField>
        </View>
        {search.loadError ? (
          <Notice
            isBanner
            icon="offline"
            message={t('search.deviceOnly', {
              cause: describeError(search.loadError),
            })}
          />
        ) : null}
        <SearchResults />
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
  },
  fieldRow: {
    flexDirection: 'row',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
});
