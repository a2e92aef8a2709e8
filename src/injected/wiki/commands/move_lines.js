import {AppError} from '../../../utils/app_error';
import {resumeEditing} from '../editor/focus';
import {createRange, getIndent, getTexts, mapRange} from '../editor/positions';
import {selectRange} from '../editor/selection';
import {
  assertPageUnchanged,
  hasTexts,
  waitForPageChange,
} from '../editor/verification';
import {getSplicedTexts, spliceLines} from '../editor/writing';
import {pressMoveKey} from '../site/editor_input';

function getDepth(line) {
  return getIndent(line.text).length;
}

/** Returns the index after the last line of the block that starts at `index`. */
function findBlockEnd(lines, index) {
  let end = index + 1;
  while (end < lines.length && getDepth(lines[end]) > getDepth(lines[index])) {
    end++;
  }
  return end;
}

// A move swaps the lines [start, middle) with the lines [middle, end).
function findLineSwap({start, end}, direction) {
  return direction === 'up'
    ? {start: start.line - 1, middle: start.line, end: end.line + 1}
    : {start: start.line, middle: end.line + 1, end: end.line + 2};
}

/** Returns null if the block at `index` has no sibling in `direction`. */
function findBlockSwap(lines, index, direction) {
  const depth = getDepth(lines[index]);
  const isSibling = line => line !== undefined && getDepth(line) === depth;
  const blockEnd = findBlockEnd(lines, index);
  if (direction === 'down') {
    return isSibling(lines[blockEnd])
      ? {start: index, middle: blockEnd, end: findBlockEnd(lines, blockEnd)}
      : null;
  }
  let start = index - 1;
  while (start > 0 && getDepth(lines[start]) > depth) {
    start--;
  }
  return isSibling(lines[start]) ? {start, middle: index, end: blockEnd} : null;
}

// The wiki may group lines differently, such as a selection that ends at the
// start of a line. Any order is a move if the title and every line are kept.
function assertPermutation(lines, expectedTexts) {
  const sortTexts = texts => [...texts].sort().join('\n');
  if (
    lines[0].text !== expectedTexts[0] ||
    sortTexts(getTexts(lines)) !== sortTexts(expectedTexts)
  ) {
    throw new AppError('editFailed', 'The move changed the text of Page.lines');
  }
}

async function swapLines({page, selection}, swap, {unit, direction}) {
  const {start, middle, end} = swap;
  const movedLines = [
    ...page.lines.slice(middle, end),
    ...page.lines.slice(start, middle),
  ];
  const splice = {
    index: start,
    count: end - start,
    texts: getTexts(movedLines),
  };
  pressMoveKey(unit, direction);
  const movedPage = await waitForPageChange(page);
  if (movedPage === null) {
    // The wiki ignored its shortcut.
    const distance = direction === 'up' ? start - middle : end - middle;
    await selectRange(
      await spliceLines(page, splice),
      mapRange(selection, ({line, offset}) => ({
        line: line + distance,
        offset,
      })),
    );
    return;
  }
  const expectedTexts = getSplicedTexts(page.lines, splice);
  if (!hasTexts(movedPage.lines, expectedTexts)) {
    assertPermutation(movedPage.lines, expectedTexts);
  }
}

// Which block the wiki moves during a selection is unknown.
async function collapseSelection({page, selection}) {
  const caret = createRange(selection.start);
  if (!(await selectRange(page, caret))) {
    throw new AppError('editFailed', 'The selection could not be collapsed');
  }
  assertPageUnchanged(page);
  return {page, selection: caret};
}

export async function moveLines({unit, direction}) {
  let editor = await resumeEditing();
  const {page, selection} = editor;
  if (selection === null) {
    return;
  }
  const swap =
    unit === 'block'
      ? findBlockSwap(page.lines, selection.start.line, direction)
      : findLineSwap(selection, direction);
  // The wiki may not protect line 0, and changing it renames the page.
  if (swap === null || swap.start < 1 || swap.end > page.lines.length) {
    return;
  }
  if (unit === 'block' && !selection.isCollapsed) {
    editor = await collapseSelection(editor);
  }
  await swapLines(editor, swap, {unit, direction});
}
