import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {findTitleError, getPageKey} from '../utils/page_title';
import {createTitleIndex, searchTitleIndex} from '../utils/title_search';
import {buildTextSearchUrl} from '../utils/wiki_url';

const RESULT_LIMIT = 100;
const LOAD_TIMEOUT_MS = 120000;

function removeDuplicatePages(pages) {
  return [...new Map(pages.map(page => [getPageKey(page), page])).values()];
}

function createPageSearch(pages) {
  const titleIndex = createTitleIndex(
    pages.map(page => page.searchText ?? page.title),
  );
  return query =>
    searchTitleIndex(titleIndex, query, RESULT_LIMIT).map(
      index => pages[index],
    );
}

/** Finds pages, `{project, title}`, by their titles. */
export const Search = types
  .model('Search')
  .volatile(() => ({
    project: null,
    query: '',
    matches: [],
    isLoading: false,
    // Why the project's titles are unavailable, or null.
    loadError: null,
  }))
  .views(self => ({
    get recentPages() {
      return getRoot(self).pageIndex.recentPages.slice(0, RESULT_LIMIT);
    },
    get canCreatePage() {
      const page = {project: self.project, title: self.query};
      return (
        !findTitleError(self.query) &&
        !self.matches.some(match => getPageKey(match) === getPageKey(page))
      );
    },
  }))
  .actions(self => {
    const {wikiBridge} = getEnv(self);
    let searchDevicePages = null;
    let requestCount = 0;
    let typedQuery = '';

    function searchPinsAndRecentPages(query) {
      const {pageIndex, pins} = getRoot(self);
      searchDevicePages ??= createPageSearch([
        ...pins.records
          .filter(pin => pin.kind === 'page')
          .flatMap(({project, target, title}) => [
            {project, title: target},
            {project, title: target, searchText: title},
          ]),
        ...pageIndex.recentPages,
      ]);
      return removeDuplicatePages(searchDevicePages(query));
    }

    async function searchProject(query) {
      const {project} = self;
      const titles = await wikiBridge.sendRequest('searchTitles', {
        project,
        query,
        limit: RESULT_LIMIT,
      });
      // The user's latest pages rank first, and can be newer than the title list.
      const candidates = removeDuplicatePages([
        ...self.recentPages.filter(page => page.project === project),
        ...titles.map(title => ({project, title})),
      ]);
      return createPageSearch(candidates)(query);
    }

    return {
      openSearch: flow(function* (query) {
        const {pageIndex, session, wikiNavigation} = getRoot(self);
        const project = session.activeProject;
        typedQuery = query.trim();
        Object.assign(self, {
          project,
          query: typedQuery,
          matches: [],
          isLoading: true,
          loadError: null,
        });
        yield pageIndex.loadPages();
        searchDevicePages = null;
        self.setQuery(typedQuery);
        try {
          yield wikiNavigation.queryWiki(
            'loadTitles',
            {project},
            {timeoutMs: LOAD_TIMEOUT_MS},
          );
        } catch (error) {
          self.loadError = error;
        }
        yield self.setQuery(typedQuery);
        self.isLoading = false;
      }),

      setQuery: flow(function* (text) {
        const query = text.trim();
        const requestNumber = ++requestCount;
        typedQuery = query;
        // `query` changes with `matches`, so that a keystroke costs one render.
        // The exception is a page that is busy with the titles and replies late.
        if (self.isLoading) {
          self.query = query;
        }
        const matches = query
          ? yield searchProject(query).catch(() =>
              searchPinsAndRecentPages(query),
            )
          : [];
        if (requestNumber === requestCount) {
          Object.assign(self, {query, matches});
        }
      }),

      openTextSearch() {
        const {wikiNavigation, wikiView} = getRoot(self);
        const {origin} = wikiView;
        wikiNavigation.openUrl(
          buildTextSearchUrl({
            origin,
            project: self.project,
            query: typedQuery,
          }),
        );
      },
    };
  });
