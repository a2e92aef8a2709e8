// Checks before and after a write.
import {AppError} from '../../../utils/app_error';
import {getPageId, readPage} from '../site/cosense_api';
import {waitForEditor} from '../waiting';

export function assertPageId(pageId) {
  if (getPageId() !== pageId) {
    throw new AppError(
      'pageChanged',
      `pageId is "${pageId}", but the open page is "${getPageId()}"`,
    );
  }
}

export function assertBodyLine(lineIndex) {
  if (lineIndex === 0) {
    throw new AppError('titleLine', 'The edit would change line 0, the title');
  }
}

export function hasTexts(lines, texts) {
  return (
    lines.length === texts.length &&
    lines.every((line, index) => line.text === texts[index])
  );
}

function areLinesEqual(left, right) {
  return (
    left.length === right.length &&
    left.every(
      ({id, text}, index) =>
        id === right[index].id && text === right[index].text,
    )
  );
}

/** Returns the index at which `page` still has the consecutive `lines`. */
export function findUnchangedLines(page, lines) {
  const index = page.lines.findIndex(line => line.id === lines[0].id);
  if (
    index === -1 ||
    !areLinesEqual(page.lines.slice(index, index + lines.length), lines)
  ) {
    throw new AppError(
      'lineChanged',
      `The lines from id "${lines[0].id}" differ from the expected text`,
    );
  }
  return index;
}

/** Call this after a wait and before a write: other users edit the page live. */
export function assertPageUnchanged(page) {
  assertPageId(page.id);
  if (!areLinesEqual(readPage().lines, page.lines)) {
    throw new AppError('lineChanged', 'Page.lines changed during the edit');
  }
}

/** Resolves to the first snapshot whose lines `isExpected` accepts, or to null. */
export async function waitForLines(pageId, isExpected, timeoutMs) {
  let page;
  const isFound = await waitForEditor(() => {
    assertPageId(pageId);
    page = readPage();
    return isExpected(page.lines);
  }, timeoutMs);
  return isFound ? page : null;
}

/** Resolves to a new snapshot once the lines differ from `page`, or to null. */
export function waitForPageChange(page, timeoutMs) {
  const isChanged = lines => !areLinesEqual(lines, page.lines);
  return waitForLines(page.id, isChanged, timeoutMs);
}

/** Resolves to a new snapshot once the page has `expectedTexts`. */
export async function verifyTexts(pageId, expectedTexts) {
  const page = await waitForLines(pageId, lines =>
    hasTexts(lines, expectedTexts),
  );
  if (page === null) {
    throw new AppError(
      'editFailed',
      'Page.lines does not have the expected text after the edit',
    );
  }
  return page;
}
