import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../locales';
import {Cell} from '../cells/cell';
import {TextCell} from '../cells/text_cell';
import {useStore} from '../hooks/use_store';
import {Separator} from '../layout/separator';

// The list's default would keep an old row in view when the results change.
const SCROLL_ANCHORING_DISABLED = {disabled: true};

function renderRow({item: {message, ...cellProps}}) {
  return message ? (
    <TextCell color="secondaryText">{message}</TextCell>
  ) : (
    <Cell {...cellProps} />
  );
}

export const SearchResults = observer(function SearchResults() {
  const {dailyPage, search, wikiNavigation} = useStore();
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  const {query, matches, recentPages} = search;

  function buildPageRows(pages, icon, emptyMessage) {
    if (pages.length === 0) {
      return search.isLoading ? [] : [{message: emptyMessage}];
    }
    return pages.map(({project, title}) => ({
      icon,
      title,
      subtitle: project === search.project ? undefined : `/${project}`,
      onPress: () => wikiNavigation.openPage({project, title}),
    }));
  }

  const todayRow = {
    icon: 'date',
    title: t('daily.title'),
    subtitle: dailyPage.getTarget().title,
    onPress: () => dailyPage.openToday(),
  };
  const createRow = {
    icon: 'newPage',
    title: t('search.createPage'),
    titleColor: 'accent',
    subtitle: query,
    onPress: () => navigation.navigate('NewPage', {title: query}),
  };
  const textSearchRow = {
    icon: 'findInPage',
    title: t('search.searchText'),
    titleColor: 'accent',
    onPress: () => search.openTextSearch(),
  };
  const rows = query
    ? [
        ...buildPageRows(matches, 'page', t('search.noMatches')),
        ...(search.canCreatePage ? [createRow] : []),
        textSearchRow,
      ]
    : [
        todayRow,
        ...buildPageRows(recentPages, 'recent', t('search.noRecentPages')),
      ];

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={SCROLL_ANCHORING_DISABLED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingBottom: bottom}}
    />
  );
});
