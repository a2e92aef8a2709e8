// A script's edits are combined into one replacement, so they are applied
// together or not at all, and one undo reverts them.
import {normalizeLineBreaks} from '../../../utils/text';
import {readEditor} from '../editor/focus';
import {
  advancePosition,
  createRange,
  getRangeLines,
  getRangeText,
  getTexts,
} from '../editor/positions';
import {findUnchangedLines} from '../editor/verification';
import {
  prepareInsertion,
  replaceRange,
  writeLastLines,
} from '../editor/writing';
import {readPage} from '../site/cosense_api';

/** Returns the selection's lines, and its offsets in their joined text. */
function describeTarget(lines, selection) {
  const lineStart = {line: selection.start.line, offset: 0};
  const getOffset = position =>
    getRangeText(lines, createRange(lineStart, position)).length;
  return {
    lines: getRangeLines(lines, selection),
    start: getOffset(selection.start),
    end: getOffset(selection.end),
    caret: getOffset(selection.head),
  };
}

/** `target` is null when an insertion must go to a new last line. */
export function getScriptContext() {
  const {page, selection} = readEditor();
  const {lines} = page;
  const isInBody = selection?.start.line > 0;
  return {
    text: getTexts(lines).join('\n'),
    selection: selection ? getRangeText(lines, selection) : '',
    currentLine: isInBody ? lines[selection.head.line].text : null,
    target: isInBody ? describeTarget(lines, selection) : null,
  };
}

function findCaretLine({text, caret}) {
  const end = text.indexOf('\n', caret);
  return {
    start: text.slice(0, caret).lastIndexOf('\n') + 1,
    end: end === -1 ? text.length : end,
  };
}

// `prefixLength` and `suffixLength` measure the text that no edit has touched.
function applyEdit(state, edit) {
  const {start, end} = edit.type === 'insert' ? state : findCaretLine(state);
  const insertedText = normalizeLineBreaks(edit.text);
  const caret = start + insertedText.length;
  return {
    text: state.text.slice(0, start) + insertedText + state.text.slice(end),
    start: caret,
    end: caret,
    caret,
    prefixLength: Math.min(state.prefixLength, start),
    suffixLength: Math.min(state.suffixLength, state.text.length - end),
  };
}

export async function applyScriptEdits({target, edits}) {
  const page = readPage();
  if (target === null) {
    const text = edits.map(edit => edit.text).join('');
    if (text !== '') {
      await writeLastLines(page, prepareInsertion({text}));
    }
    return;
  }
  const line = findUnchangedLines(page, target.lines);
  const oldText = getTexts(target.lines).join('\n');
  const {text, caret, prefixLength, suffixLength} = edits.reduce(applyEdit, {
    ...target,
    text: oldText,
    prefixLength: Infinity,
    suffixLength: Infinity,
  });
  const getPosition = offset =>
    advancePosition({line, offset: 0}, oldText.slice(0, offset));
  await replaceRange(
    page,
    createRange(
      getPosition(prefixLength),
      getPosition(oldText.length - suffixLength),
    ),
    prepareInsertion({
      text: text.slice(prefixLength, text.length - suffixLength),
      cursorOffset: caret - prefixLength,
    }),
  );
}
