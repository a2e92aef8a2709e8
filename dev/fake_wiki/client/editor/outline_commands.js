// `direction` is -1 or 1. No command here protects line 0, the title.
import {getIndentDepth} from './text.js';

export function changeIndent(editor, direction) {
  const {start, end} = editor.getOrderedRange();
  const oldTexts = editor.getTexts(start.line, end.line);
  const texts = oldTexts.map(text =>
    direction > 0 ? ` ${text}` : text.replace(/^[ \t\u3000]/, ''),
  );
  const [caret, anchor] = [editor.caret, editor.anchor].map(({line, char}) => {
    const index = line - start.line;
    return {line, char: char + texts[index].length - oldTexts[index].length};
  });
  editor.applyEdit(editor.page.createSplice(start.line, texts.length, texts));
  editor.setCaret(caret, anchor);
}

/** Inserts copies `offset` lines away and deletes the originals: ids change. */
function moveRange(editor, firstIndex, lastIndex, offset) {
  const {page, caret, anchor} = editor;
  const texts = editor.getTexts(firstIndex, lastIndex);
  const targetIndex = offset < 0 ? firstIndex + offset : lastIndex + 1 + offset;
  editor.applyEdit([
    ...page.createSplice(targetIndex, 0, texts),
    ...page.createSplice(firstIndex, texts.length, []),
  ]);
  editor.setCaret(
    {...caret, line: caret.line + offset},
    {...anchor, line: anchor.line + offset},
  );
}

export function moveLines(editor, direction) {
  const {start, end} = editor.getOrderedRange();
  if (editor.lines[direction < 0 ? start.line - 1 : end.line + 1]) {
    moveRange(editor, start.line, end.line, direction);
  }
}

/** Returns -1 outside the page. */
function getDepthAt(lines, index) {
  return lines[index] ? getIndentDepth(lines[index].text) : -1;
}

/** Returns the next index in `direction` that is no deeper than `startIndex`. */
function skipDeeperLines(lines, startIndex, direction) {
  const depth = getDepthAt(lines, startIndex);
  let index = startIndex + direction;
  while (getDepthAt(lines, index) > depth) {
    index += direction;
  }
  return index;
}

/** Swaps the caret's block with the adjacent sibling block, if there is one. */
export function moveBlock(editor, direction) {
  const {lines, caret} = editor;
  const siblingIndex = skipDeeperLines(lines, caret.line, direction);
  if (getDepthAt(lines, siblingIndex) !== getDepthAt(lines, caret.line)) {
    return;
  }
  const lastIndex = skipDeeperLines(lines, caret.line, 1) - 1;
  const siblingLineCount =
    skipDeeperLines(lines, siblingIndex, 1) - siblingIndex;
  editor.setCaret(caret);
  moveRange(editor, caret.line, lastIndex, direction * siblingLineCount);
}
