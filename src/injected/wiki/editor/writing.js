// The two ways to change text. Both take a snapshot that was read with no wait
// since, verify the result, and resolve to the new snapshot.
import {AppError} from '../../../utils/app_error';
import {MAX_INSERT_LENGTH, normalizeLineBreaks} from '../../../utils/text';
import {insertLine, updateLine} from '../site/cosense_api';
import {
  clearTextInput,
  getTypingMethods,
  pressDeleteKey,
} from '../site/editor_input';
import {advancePosition, getTexts} from './positions';
import {canType, setCaretPosition, selectRange} from './selection';
import {
  assertPageUnchanged,
  hasTexts,
  verifyTexts,
  waitForPageChange,
} from './verification';

/**
 * Returns the insertion `{text, cursorOffset}` with normalized line breaks.
 * `cursorOffset` defaults to the end of the text.
 */
export function prepareInsertion({text, cursorOffset}) {
  const normalizedText = normalizeLineBreaks(text);
  if (normalizedText.length > MAX_INSERT_LENGTH) {
    throw new AppError(
      'textTooLong',
      `text has length ${normalizedText.length}; the limit is ${MAX_INSERT_LENGTH}`,
    );
  }
  const textBeforeCaret = text.slice(0, cursorOffset ?? text.length);
  return {
    text: normalizedText,
    cursorOffset: normalizeLineBreaks(textBeforeCaret).length,
  };
}

export function getSplicedTexts(lines, {index, count, texts}) {
  const oldTexts = getTexts(lines);
  return oldTexts.slice(0, index).concat(texts, oldTexts.slice(index + count));
}

/**
 * Replaces `count` lines from `index` with `texts` through the wiki's line
 * functions. They need no focus, but cannot remove a line, and each changed
 * line can be its own undo step.
 */
export async function spliceLines(page, splice) {
  const {index, count, texts} = splice;
  if (texts.length < count) {
    throw new AppError('editFailed', 'The editor did not remove the lines');
  }
  texts.forEach((text, offset) => {
    if (offset >= count) {
      insertLine(text, index + offset);
    } else if (text !== page.lines[index + offset].text) {
      updateLine(text, index + offset);
    }
  });
  return verifyTexts(page.id, getSplicedTexts(page.lines, splice));
}

/** Resolves to the changed snapshot, or to null if the wiki took no input. */
async function typeOverRange(page, range, text) {
  const isSelected = await selectRange(page, range);
  assertPageUnchanged(page);
  const methods = text === '' ? [pressDeleteKey] : getTypingMethods(text);
  for (const sendInput of methods) {
    if (!isSelected || !canType()) {
      break;
    }
    sendInput();
    const changedPage = await waitForPageChange(page);
    if (changedPage) {
      return changedPage;
    }
    clearTextInput();
  }
  return null;
}

async function writeRange(page, range, text) {
  const {start, end} = range;
  const textBefore = page.lines[start.line].text.slice(0, start.offset);
  const textAfter = page.lines[end.line].text.slice(end.offset);
  const splice = {
    index: start.line,
    count: end.line - start.line + 1,
    texts: `${textBefore}${text}${textAfter}`.split('\n'),
  };
  const expectedTexts = getSplicedTexts(page.lines, splice);
  if (hasTexts(page.lines, expectedTexts)) {
    return page;
  }
  const typedPage = await typeOverRange(page, range, text);
  if (typedPage) {
    return hasTexts(typedPage.lines, expectedTexts)
      ? typedPage
      : verifyTexts(page.id, expectedTexts);
  }
  if (text !== '' && splice.texts.length < splice.count) {
    return spliceLines(await writeRange(page, range, ''), {
      ...splice,
      count: 1,
    });
  }
  return spliceLines(page, splice);
}

// The text is already verified. Reporting a misplaced caret as a failure would
// make the user repeat the edit.
async function setCaretInText(page, start, {text, cursorOffset}) {
  await setCaretPosition(
    page,
    advancePosition(start, text.slice(0, cursorOffset)),
  );
  return page;
}

/** Types `insertion.text` over `range`, as one undo step where the wiki allows. */
export async function replaceRange(page, range, insertion) {
  const writtenPage = await writeRange(page, range, insertion.text);
  return setCaretInText(writtenPage, range.start, insertion);
}

/** Writes `insertion.text` as whole lines, from `index` to the end of the page. */
export async function writeLastLines(
  page,
  insertion,
  index = page.lines.length,
) {
  const texts = insertion.text.split('\n');
  const count = Math.min(page.lines.length - index, texts.length);
  const writtenPage = await spliceLines(page, {index, count, texts});
  return setCaretInText(writtenPage, {line: index, offset: 0}, insertion);
}
