// Every use of `window.cosense`. See docs/wiki_contract.md.
import {AppError} from '../../../utils/app_error';
import {getTitleKey} from '../../../utils/page_title';

const PAGE_METHODS = ['insertLine', 'updateLine', 'waitForSave', 'show'];
const PAGE_GETTERS = ['id', 'title', 'lines', 'cursor', 'selection'];
const NAVIGATION_EVENTS = ['page:changed', 'layout:changed', 'project:changed'];
const PROJECT_LAYOUTS = ['page', 'list', 'stream'];

function getApi() {
  return window.cosense ?? window.scrapbox;
}

// The global appears late, and its getters throw until their data has loaded.
function readOptional(readValue) {
  try {
    return readValue(getApi()) ?? null;
  } catch {
    return null;
  }
}

export const getLayout = () => readOptional(api => api?.Layout);
export const getProjectName = () => readOptional(api => api?.Project.name);
export const getUserName = () => readOptional(api => api?.User.name);
export const getPageId = () => readOptional(api => api?.Page.id);
export const getPageTitle = () => readOptional(api => api?.Page.title);
export const isPageLayout = () => getLayout() === 'page';

export function hasPageTitle(title) {
  const pageTitle = getPageTitle();
  return pageTitle !== null && getTitleKey(pageTitle) === getTitleKey(title);
}

/** Expensive in a large project. The list loads late and can be incomplete. */
export function isTitleListed(title) {
  const pages = readOptional(api => api.Project.pages) ?? [];
  return pages.some(page => page.exists && page.title === title);
}

function hasRequiredMembers(api) {
  return (
    typeof api.on === 'function' &&
    PAGE_METHODS.every(name => typeof api.Page[name] === 'function') &&
    PAGE_GETTERS.every(name => name in api.Page)
  );
}

export function isApiUsable() {
  const layout = getLayout();
  return (
    layout !== null &&
    layout !== 'launch' &&
    readOptional(hasRequiredMembers) === true &&
    (getProjectName() !== null || !PROJECT_LAYOUTS.includes(layout))
  );
}

export function assertApiUsable() {
  if (!isApiUsable()) {
    throw new AppError('hooksMissing', 'window.cosense is not usable');
  }
}

export function assertPageLayout() {
  assertApiUsable();
  if (!isPageLayout()) {
    throw new AppError('noPage', `Layout is "${getLayout()}", not "page"`);
  }
}

/** Returns a snapshot, `{id, lines: [{id, text}]}`. Each call is expensive. */
export function readPage() {
  const lines = getApi().Page.lines ?? [];
  return {id: getPageId(), lines: lines.map(({id, text}) => ({id, text}))};
}

/** Returns `{line, char, hasFocus}` or null. `char` counts grapheme clusters. */
export function getCursor() {
  const cursor = readOptional(api => api?.Page.cursor);
  return cursor && {...copyPoint(cursor), hasFocus: cursor.hasFocus};
}

function copyPoint({line, char}) {
  return {line, char};
}

export function comparePoints(left, right) {
  return left.line - right.line || left.char - right.char;
}

/**
 * Returns the `{line, char}` points `{anchor, head}`, where `head` is the end
 * with the caret. They are equal when nothing is selected.
 */
export function getSelectionPoints() {
  const cursor = copyPoint(getCursor() ?? {line: 0, char: 0});
  const {start, end} = readOptional(api => api.Page.selection) ?? {};
  if (!start || !end || comparePoints(start, end) === 0) {
    return {anchor: cursor, head: cursor};
  }
  return comparePoints(start, cursor) === 0
    ? {anchor: copyPoint(end), head: cursor}
    : {anchor: copyPoint(start), head: copyPoint(end)};
}

export function insertLine(text, index) {
  getApi().Page.insertLine(text, index);
}

export function updateLine(text, index) {
  getApi().Page.updateLine(text, index);
}

/** Resolves at once outside a page. May never settle while offline. */
export async function waitUntilSaved() {
  if (isApiUsable() && isPageLayout()) {
    await getApi().Page.waitForSave();
  }
}

export async function showPage(title) {
  await getApi().Page.show(title);
}

/** Resolves to the URL of `file` in the open project's own storage. */
export async function uploadProjectFile(file) {
  return (await getApi().Project.upload(file)).url;
}

/** The events can arrive late: they are hints to read the state again. */
export function subscribeToChanges({onNavigation, onLinesChange}) {
  NAVIGATION_EVENTS.forEach(name => getApi().on(name, onNavigation));
  getApi().on('lines:changed', onLinesChange);
}
