import {getAdjacentPosition} from './caret_motion.js';
import {countGraphemes, getIndentDepth} from './text.js';

const MAX_INPUT_LENGTH = 50000;

/** Replaces an ordered range, and leaves the caret after `text`. */
export function replaceRange(editor, {start, end}, text) {
  const [prefix] = editor.splitLineAt(start);
  const [, suffix] = editor.splitLineAt(end);
  const texts = (prefix + text).split('\n');
  const caret = {
    line: start.line + texts.length - 1,
    char: countGraphemes(texts.at(-1)),
  };
  texts[texts.length - 1] += suffix;
  const lineCount = end.line - start.line + 1;
  editor.applyEdit(editor.page.createSplice(start.line, lineCount, texts));
  editor.setCaret(caret);
}

export function insertText(editor, text) {
  const range = editor.getOrderedRange();
  const [, suffix] = editor.splitLineAt(range.end);
  if (text === '[' && /^(\s|$)/.test(suffix)) {
    replaceRange(editor, range, '[]');
    editor.setCaret(getAdjacentPosition(editor, -1));
  } else {
    replaceRange(editor, range, text.slice(0, MAX_INPUT_LENGTH));
  }
}

/** Splits the line at the caret. The new line inherits the indent. */
export function insertLineBreak(editor) {
  const range = editor.getOrderedRange();
  const [prefix] = editor.splitLineAt(range.start);
  replaceRange(editor, range, `\n${prefix.slice(0, getIndentDepth(prefix))}`);
}

/** Deletes the selection, or else one grapheme in `direction` (-1 or 1). */
export function deleteText(editor, direction) {
  let range = editor.getOrderedRange();
  if (!editor.hasSelection()) {
    const position = getAdjacentPosition(editor, direction);
    range =
      direction < 0 ? {...range, start: position} : {...range, end: position};
  }
  replaceRange(editor, range, '');
}
