import {reaction} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {t} from '../locales';
import {buildAppLink} from '../utils/app_link';
import {getPageKey} from '../utils/page_title';
import {createSerialQueue} from '../utils/serial_queue';
import {IndexedPage} from './models/IndexedPage';
import {createTimestamp} from './models/field_types';

const MAX_PAGE_COUNT = 2000;
const KEY_PREFIX = 'indexedPages/';

function buildSearchEntry({project, title}) {
  const url = buildAppLink({action: 'open', project, page: title});
  return {url, title, project};
}

/** The titles of recently opened pages, mirrored into the OS's search index. */
export const PageIndex = types
  .model('PageIndex')
  // Each change replaces the `Map`. An observable entry for each page would
  // make every load and sort many times slower.
  .volatile(() => ({pagesByKey: new Map()}))
  .views(self => ({
    /** Returns the pages in ascending order of the timestamp `fieldName`. */
    sortPages(fieldName) {
      return [...self.pagesByKey.values()].sort((left, right) =>
        left[fieldName] < right[fieldName] ? -1 : 1,
      );
    },
    get recentPages() {
      return self.sortPages('lastOpenedAt').reverse();
    },
    findPage(page) {
      return self.pagesByKey.get(getPageKey(page));
    },
  }))
  .actions(self => {
    const {nativeApi, pageIndexStorage} = getEnv(self);
    const enqueueUpdate = createSerialQueue();
    let loadPromise = null;

    function reportFailure() {
      getRoot(self).toasts.showMessage(t('errors.indexFailed'));
    }

    function updateSystemIndex(applyUpdate) {
      enqueueUpdate(applyUpdate).catch(reportFailure);
    }

    function addToSystemIndex(pages) {
      if (getRoot(self).settings.indexSpotlight) {
        updateSystemIndex(() =>
          nativeApi.indexPages(pages.map(buildSearchEntry)),
        );
      }
    }

    async function readPages() {
      const {entries, unreadableCount} = await pageIndexStorage.readEntries(
        (key, value) => key.startsWith(KEY_PREFIX) && IndexedPage.is(value),
      );
      self.setPages(
        entries.map(([key, page]) => [key.slice(KEY_PREFIX.length), page]),
      );
      getRoot(self).persistence.reportUnreadable(unreadableCount);
    }

    /** Stores `indexedPage` under the key of `page`. Null deletes the key. */
    function writePage(page, indexedPage) {
      const key = getPageKey(page);
      const pagesByKey = new Map(self.pagesByKey);
      if (indexedPage) {
        pagesByKey.set(key, indexedPage);
      } else {
        pagesByKey.delete(key);
      }
      self.pagesByKey = pagesByKey;
      pageIndexStorage.stageValue(KEY_PREFIX + key, indexedPage);
      pageIndexStorage.flushValues().catch(reportFailure);
    }

    return {
      setPages(entries) {
        self.pagesByKey = new Map(entries);
      },
      /** Reads the stored pages on first use, which is after start-up. */
      loadPages() {
        loadPromise ??= readPages().catch(reportFailure);
        return loadPromise;
      },
      putPage(indexedPage) {
        const {title, project} = self.findPage(indexedPage) ?? indexedPage;
        // The OS identifies an entry by its URL, in which case matters.
        if (title !== indexedPage.title || project !== indexedPage.project) {
          self.removePage(indexedPage);
        }
        writePage(indexedPage, indexedPage);
        addToSystemIndex([indexedPage]);
      },
      recordOpening({project, title}) {
        const now = createTimestamp();
        self.putPage({project, title, lastOpenedAt: now, lastCheckedAt: now});
        if (self.pagesByKey.size > MAX_PAGE_COUNT) {
          self.recentPages.slice(MAX_PAGE_COUNT).forEach(self.removePage);
        }
      },
      recordCheck(page) {
        const indexedPage = self.findPage(page);
        if (indexedPage) {
          writePage(page, {
            ...indexedPage,
            lastCheckedAt: createTimestamp(),
          });
        }
      },
      removePage(page) {
        const indexedPage = self.findPage(page);
        if (indexedPage) {
          writePage(page, null);
          const {url} = buildSearchEntry(indexedPage);
          updateSystemIndex(() => nativeApi.removeIndexedPages([url]));
        }
      },
      renamePage(page, newTitle) {
        const indexedPage = self.findPage(page);
        if (indexedPage) {
          self.removePage(page);
          const renamedPage = {...indexedPage, title: newTitle};
          self.putPage(self.findPage(renamedPage) ?? renamedPage);
        }
      },
      clearPages: flow(function* () {
        yield self.loadPages();
        self.setPages([]);
        yield enqueueUpdate(() => nativeApi.removeAllIndexedPages());
        yield pageIndexStorage.clearValues();
      }),
      applyIndexSetting: flow(function* (isEnabled) {
        yield self.loadPages();
        if (isEnabled) {
          addToSystemIndex(self.recentPages);
        } else {
          updateSystemIndex(() => nativeApi.removeAllIndexedPages());
        }
      }),
      startSubscriptions() {
        const {settings} = getRoot(self);
        return [
          reaction(() => settings.indexSpotlight, self.applyIndexSetting),
        ];
      },
    };
  });
