// Reads the part of the state that the wiki decides. Never reads `Page.lines`.
import {parseWikiUrl} from '../../utils/wiki_url';
import {isPageDeleted} from './page_deletion';
import {
  getLayout,
  getPageId,
  getPageTitle,
  getProjectName,
  getUserName,
  isApiUsable,
  isPageLayout,
} from './site/cosense_api';
import {
  hasEditorElements,
  isPagePersistent,
  isTextInput,
} from './site/editor_dom';

const HOOKS_TIMEOUT_MS = 5000;

let hooks = 'pending';
let unusableSince = null;

// Hooks that were ready stay so while the wiki mounts the next page's editor.
function updateHooks() {
  if (isApiUsable() && (!isPageLayout() || hasEditorElements())) {
    hooks = 'ready';
    unusableSince = null;
  } else if (document.readyState === 'complete') {
    unusableSince ??= performance.now();
    if (performance.now() - unusableSince >= HOOKS_TIMEOUT_MS) {
      hooks = 'missing';
    }
  }
}

function isEditorElement(element) {
  if (hooks !== 'missing') {
    return isTextInput(element);
  }
  return (
    parseWikiUrl(location.href, [location.origin])?.kind === 'page' &&
    (element instanceof HTMLTextAreaElement ||
      element?.isContentEditable === true)
  );
}

function readPersistence() {
  return isPageLayout() ? isPagePersistent() && !isPageDeleted() : null;
}

export function readSiteState() {
  updateHooks();
  // A page id would invite edits before they can work.
  const readValue = getValue => (hooks === 'pending' ? null : getValue());
  return {
    url: location.href,
    hooks,
    layout: readValue(getLayout),
    project: readValue(getProjectName),
    title: readValue(getPageTitle),
    pageId: readValue(getPageId),
    isPersistent: readValue(readPersistence),
    hasFocus: isEditorElement(document.activeElement),
    userName: readValue(getUserName),
  };
}
