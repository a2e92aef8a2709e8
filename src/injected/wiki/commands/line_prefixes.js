// Commands that change the start of each selected line.
import {resumeEditing} from '../editor/focus';
import {
  getIndent,
  getRangeLines,
  getTexts,
  mapRange,
} from '../editor/positions';
import {collapseSelection, selectRange} from '../editor/selection';
import {assertBodyLine} from '../editor/verification';
import {spliceLines} from '../editor/writing';

const QUOTE_PREFIX = /^(\s*)> ?/;

/** Replaces the selected lines, and keeps the selection on the same text. */
async function rewriteLines({page, selection}, rewriteTexts) {
  const texts = rewriteTexts(getTexts(getRangeLines(page.lines, selection)));
  // The wiki keeps the selected text in its textarea. Copying it there after
  // each line's update would take quadratic time.
  if (texts.length > 1) {
    collapseSelection();
  }
  const writtenPage = await spliceLines(page, {
    index: selection.start.line,
    count: texts.length,
    texts,
  });
  const shiftPosition = ({line, offset}) => {
    const addedLength =
      writtenPage.lines[line].text.length - page.lines[line].text.length;
    return {line, offset: Math.max(offset + addedLength, 0)};
  };
  await selectRange(writtenPage, mapRange(selection, shiftPosition));
}

// A user setting turns the wiki's indent shortcuts into word moves.
export async function changeIndent({direction}) {
  const editor = await resumeEditing();
  if (editor.selection === null || editor.selection.start.line === 0) {
    return;
  }
  await rewriteLines(editor, texts =>
    texts.map(text =>
      direction === 'in' ? ` ${text}` : text.replace(/^\s/, ''),
    ),
  );
}

function addQuote(text) {
  const indent = getIndent(text);
  return QUOTE_PREFIX.test(text)
    ? text
    : `${indent}> ${text.slice(indent.length)}`;
}

export async function toggleQuote() {
  const editor = await resumeEditing();
  if (editor.selection === null) {
    return;
  }
  assertBodyLine(editor.selection.start.line);
  await rewriteLines(editor, texts =>
    texts.every(text => QUOTE_PREFIX.test(text))
      ? texts.map(text => text.replace(QUOTE_PREFIX, '$1'))
      : texts.map(addQuote),
  );
}
