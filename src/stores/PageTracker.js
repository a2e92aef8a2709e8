import {compareStructural, reaction} from 'mobx';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import {getPageKey} from '../utils/page_title';
import {createSerialQueue} from '../utils/serial_queue';

const CHECK_BATCH_SIZE = 20;
const CHECK_INTERVAL_MS = 60 * 60 * 1000;
const RECHECK_AGE_MS = 24 * CHECK_INTERVAL_MS;

/**
 * Keeps the page index and the pins synchronized with the wiki, which announces
 * neither a rename nor a deletion.
 */
export const PageTracker = types.model('PageTracker').actions(self => {
  const {wikiBridge} = getEnv(self);
  const enqueueTask = createSerialQueue();
  // The open page, under the last title that the wiki confirmed.
  let trackedPage = null;
  // The page that the app last asked the wiki to show.
  let requestedPage = null;
  let lastBatchTime = 0;

  /** Resolves null when the answer is unknown, which must change nothing. */
  function fetchStatus({project, title}) {
    return wikiBridge
      .sendRequest('getPageStatus', {project, title, followsRename: true})
      .catch(() => null);
  }

  function applyRename(page, newTitle) {
    const {pageIndex, pins} = getRoot(self);
    pageIndex.renamePage(page, newTitle);
    pins.renamePage(page, newTitle);
  }

  async function checkPage(page) {
    const {pageIndex, pins} = getRoot(self);
    if (!pageIndex.findPage(page) && !pins.findPagePin(page)) {
      return;
    }
    const status = await fetchStatus(page);
    if (status?.exists === false) {
      pageIndex.removePage(page);
    } else if (status && status.title !== page.title) {
      applyRename(page, status.title);
    }
  }

  async function trackSamePage(page) {
    if (page.title !== trackedPage.title) {
      // A title that is still being typed can be another page's.
      const status = await fetchStatus(page);
      if (status?.id !== page.pageId) {
        return;
      }
      applyRename(trackedPage, status.title);
      trackedPage = {...page, title: status.title};
    }
    await recordPage({...trackedPage, isPersistent: page.isPersistent});
  }

  async function recordPage(page) {
    if (page.isPersistent) {
      getRoot(self).pageIndex.recordOpening(page);
    } else {
      await checkPage(page);
    }
  }

  // The wiki shows a renamed page when it is asked for the old title.
  async function checkRedirect(shownPage) {
    const page = requestedPage;
    requestedPage = null;
    if (page?.title && getPageKey(page) !== getPageKey(shownPage)) {
      await checkPage(page);
    }
  }

  async function trackPage(page) {
    await getRoot(self).pageIndex.loadPages();
    if (page && page.pageId === trackedPage?.pageId) {
      await trackSamePage(page);
      return;
    }
    const previousPage = trackedPage;
    trackedPage = page;
    await Promise.all([
      page && recordPage(page),
      page && checkRedirect(page),
      // A page that was just left may have been deleted.
      previousPage && checkPage(previousPage),
    ]);
  }

  async function checkOldestPages() {
    if (Date.now() - lastBatchTime < CHECK_INTERVAL_MS) {
      return;
    }
    lastBatchTime = Date.now();
    const {pageIndex} = getRoot(self);
    await pageIndex.loadPages();
    const pages = pageIndex
      .sortPages('lastCheckedAt')
      .slice(0, CHECK_BATCH_SIZE)
      .filter(
        page => Date.now() - Date.parse(page.lastCheckedAt) > RECHECK_AGE_MS,
      );
    for (const page of pages) {
      // A page with no answer also moves to the end, so that it blocks no other.
      pageIndex.recordCheck(page);
      await checkPage(page);
    }
  }

  /** Returns undefined while no document can answer, and null off a page. */
  function getOpenPage() {
    const {pageState} = getRoot(self).wikiView;
    if (pageState?.hooks !== 'ready') {
      return undefined;
    }
    const {pageId, project, title, isPersistent} = pageState;
    return pageId && project && title
      ? {pageId, project, title, isPersistent}
      : null;
  }

  return {
    setRequestedPage(page) {
      requestedPage = page;
    },
    startSubscriptions() {
      return [
        reaction(
          getOpenPage,
          page => page !== undefined && enqueueTask(() => trackPage(page)),
          {equals: compareStructural},
        ),
        // The account is read again on each document load and each foreground.
        reaction(
          () => getRoot(self).session.user,
          user => user && checkOldestPages(),
        ),
      ];
    },
  };
});
