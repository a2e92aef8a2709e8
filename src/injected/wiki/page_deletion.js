// The wiki may keep showing a deleted page as if it were saved. Its title list
// gives a hint at no network cost, and the server confirms it.
import {
  getPageId,
  getPageTitle,
  getProjectName,
  isTitleListed,
} from './site/cosense_api';
import {isPagePersistent, isTextInput} from './site/editor_dom';
import {fetchPage} from './site/rest_api';

const MIN_CHECK_INTERVAL_MS = 2000;
// Limits reading the title list of a large project to 0.5% of the time.
const INTERVAL_PER_CHECK_DURATION = 200;

let deletedPageId = null;
let confirmedPageId = null;

export function isPageDeleted() {
  return deletedPageId === getPageId();
}

async function checkDeletion() {
  const pageId = getPageId();
  const title = getPageTitle();
  if (isTextInput(document.activeElement)) {
    return;
  }
  if (!isPagePersistent() || title === null || isTitleListed(title)) {
    deletedPageId = null;
    confirmedPageId = null;
  } else if (confirmedPageId !== pageId) {
    confirmedPageId = pageId;
    const project = getProjectName();
    const page = await fetchPage({project, title, followsRename: true});
    deletedPageId = page === null ? pageId : null;
  }
}

export function watchPageDeletion() {
  const startTime = performance.now();
  // An unknown answer leaves the page persistent.
  checkDeletion().catch(() => {});
  const duration = performance.now() - startTime;
  setTimeout(
    watchPageDeletion,
    Math.max(MIN_CHECK_INTERVAL_MS, duration * INTERVAL_PER_CHECK_DURATION),
  );
}
