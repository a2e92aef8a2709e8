import {readEditor} from '../editor/focus';
import {
  createRange,
  getIndent,
  getLineEnd,
  getRangeLines,
  getRangeText,
  getTexts,
} from '../editor/positions';
import {assertBodyLine} from '../editor/verification';
import {
  prepareInsertion,
  replaceRange,
  writeLastLines,
} from '../editor/writing';

const CODE_BLOCK_HEADER = 'code:text';

export async function wrapSelection({prefix, suffix}) {
  const {page, selection} = readEditor();
  const emptyPair = {text: prefix + suffix, cursorOffset: prefix.length};
  if (selection === null) {
    await writeLastLines(page, emptyPair);
    return;
  }
  assertBodyLine(selection.start.line);
  // Notation cannot span lines, and an indent inside it is no longer an indent.
  const text = getRangeText(page.lines, selection).replace(
    /\S([^\n]*\S)?/g,
    part => prefix + part + suffix,
  );
  const insertion = selection.isCollapsed
    ? emptyPair
    : prepareInsertion({text});
  await replaceRange(page, selection, insertion);
}

/** The header takes the smallest indent of `texts`, so that all are inside. */
function buildCodeBlock(texts) {
  const filledTexts = texts.filter(text => text.trim() !== '');
  const [indent = texts[0]] = filledTexts
    .map(getIndent)
    .sort((left, right) => left.length - right.length);
  const body = texts.map(text => `${indent} ${text.slice(indent.length)}`);
  return [indent + CODE_BLOCK_HEADER, ...body].join('\n');
}

/**
 * Turns the selected lines, or a blank line, into a code block. Otherwise adds
 * an empty block below the caret's line.
 */
export async function insertCodeBlock() {
  const {page, selection} = readEditor();
  if (selection === null) {
    await writeLastLines(page, {text: buildCodeBlock([''])});
    return;
  }
  assertBodyLine(selection.start.line);
  const texts = getTexts(getRangeLines(page.lines, selection));
  const start = {line: selection.start.line, offset: 0};
  const end = getLineEnd(page.lines, selection.end.line);
  if (selection.isCollapsed && texts[0].trim() !== '') {
    const text = `\n${buildCodeBlock([getIndent(texts[0])])}`;
    await replaceRange(page, createRange(end), {text});
  } else {
    const insertion = prepareInsertion({text: buildCodeBlock(texts)});
    await replaceRange(page, createRange(start, end), insertion);
  }
}
