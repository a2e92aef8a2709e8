import {AppError} from '../../../utils/app_error';
import {finishPendingEdits} from '../editor/edit_queue';
import {flushState} from '../page_state';
import {
  assertApiUsable,
  getPageId,
  getProjectName,
  hasPageTitle,
  readPage,
  showPage,
} from '../site/cosense_api';
import {getLineElement} from '../site/editor_dom';
import {getPageStatus} from '../site/rest_api';
import {waitForEditor, waitForNetwork} from '../waiting';

const LOAD_TIMEOUT_MS = 4000;
const ACCESS_ERROR_CODES = ['signedOut', 'notMember', 'notFound'];

// When the promise of `Page.show` settles, and whether it ever rejects, is
// unknown, so only the page that the wiki shows proves success.
async function loadPage(title) {
  const project = getProjectName();
  let isSettled = false;
  const navigation = showPage(title).finally(() => {
    isSettled = true;
  });
  await Promise.race([
    navigation,
    waitForNetwork(() => isSettled || hasPageTitle(title), LOAD_TIMEOUT_MS),
  ]);
  if (hasPageTitle(title)) {
    return;
  }
  // The server tells a renamed page from a slow or failed load.
  const {id} = await getPageStatus({project, title, followsRename: true});
  const isShowing = () => hasPageTitle(title) || getPageId() === id;
  if (!(await waitForNetwork(isShowing, LOAD_TIMEOUT_MS))) {
    throw new Error('Page.show did not show it');
  }
}

function isPageRendered() {
  return getLineElement(readPage().lines[0]?.id) !== null;
}

export async function openPage({title}, deadline) {
  assertApiUsable();
  await finishPendingEdits({}, deadline);
  if (!hasPageTitle(title)) {
    await loadPage(title).catch(error => {
      throw ACCESS_ERROR_CODES.includes(error?.code)
        ? error
        : new AppError('offline', `Page "${title}" failed: ${error?.message}`);
    });
    // `isPersistent` comes from the DOM.
    await waitForEditor(isPageRendered);
  }
  return flushState();
}
