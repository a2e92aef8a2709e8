// Each function returns the caret's next position; `direction` is -1 or 1.
import {countGraphemes} from './text.js';

export function getAdjacentPosition(editor, direction) {
  const {line, char} = editor.caret;
  if (direction < 0 && char === 0) {
    return line === 0 ? editor.caret : editor.getLineEnd(line - 1);
  }
  if (direction > 0 && char === editor.getLineEnd(line).char) {
    const isLastLine = line === editor.lines.length - 1;
    return isLastLine ? editor.caret : {line: line + 1, char: 0};
  }
  return {line, char: char + direction};
}

export function getWordBoundary(editor, direction) {
  const {line, char} = editor.caret;
  const [prefix, suffix] = editor.splitLineAt(editor.caret);
  const [word] =
    direction < 0 ? /\S*\s*$/.exec(prefix) : /^\s*\S*/.exec(suffix);
  return word === ''
    ? getAdjacentPosition(editor, direction)
    : {line, char: char + direction * countGraphemes(word)};
}
