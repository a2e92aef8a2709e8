// Cut is two requests, so that the app writes the clipboard before it deletes.
import {AppError} from '../../../utils/app_error';
import {readEditor} from '../editor/focus';
import {
  createRange,
  getLineEnd,
  getRangeLines,
  getRangeText,
} from '../editor/positions';
import {setCaretPosition} from '../editor/selection';
import {assertBodyLine, findUnchangedLines} from '../editor/verification';
import {replaceRange} from '../editor/writing';
import {readPage} from '../site/cosense_api';

export function getCopyRange() {
  const {page, selection} = readEditor();
  if (selection === null) {
    throw new AppError('editFailed', `Page "${page.id}" has no caret`);
  }
  const lines = getRangeLines(page.lines, selection);
  const isWholeLine = selection.isCollapsed;
  return {
    text: isWholeLine ? lines[0].text : getRangeText(page.lines, selection),
    range: {
      lines,
      isWholeLine,
      startOffset: selection.start.offset,
      endOffset: selection.end.offset,
    },
  };
}

async function deleteLine(page, index) {
  assertBodyLine(index);
  // Deleting the preceding line break leaves the other lines their ids.
  const range = createRange(
    getLineEnd(page.lines, index - 1),
    getLineEnd(page.lines, index),
  );
  const writtenPage = await replaceRange(page, range, {text: ''});
  if (index < writtenPage.lines.length) {
    await setCaretPosition(writtenPage, {line: index, offset: 0});
  }
}

async function deleteText(page, start, end) {
  const {text} = page.lines[start.line];
  const keptText =
    text.slice(0, start.offset) +
    (end.line === start.line ? text.slice(end.offset) : '');
  if (keptText.trim() === '') {
    assertBodyLine(start.line);
  }
  await replaceRange(page, createRange(start, end), {text: ''});
}

export async function deleteRange({range}) {
  const {lines, isWholeLine, startOffset, endOffset} = range;
  const page = readPage();
  const index = findUnchangedLines(page, lines);
  if (isWholeLine) {
    await deleteLine(page, index);
  } else {
    await deleteText(
      page,
      {line: index, offset: startOffset},
      {line: index + lines.length - 1, offset: endOffset},
    );
  }
}
