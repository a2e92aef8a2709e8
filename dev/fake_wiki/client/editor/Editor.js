import {countGraphemes, splitText} from './text.js';

function comparePositions(first, second) {
  return first.line - second.line || first.char - second.char;
}

/**
 * The caret, selection and undo history of a page, with no DOM access.
 * A position is `{line, char}`, where `char` counts grapheme clusters.
 */
export class Editor {
  caret = {line: 0, char: 0};
  // The selection runs from `anchor` to `caret`, in either direction.
  anchor = this.caret;
  // True from the mouse press on; `hasFocus` follows a frame after the release.
  isActive = false;
  hasFocus = false;
  undoStack = [];
  redoStack = [];
  // Set by the view.
  onStateChange = () => {};

  constructor(page, {onLocalChanges, onLinesChange}) {
    this.page = page;
    this.onLocalChanges = onLocalChanges;
    this.onLinesChange = onLinesChange;
  }

  get lines() {
    return this.page.lines;
  }

  getLineEnd(line) {
    return {line, char: countGraphemes(this.lines[line].text)};
  }

  getPageEnd() {
    return this.getLineEnd(this.lines.length - 1);
  }

  /** Returns the texts of the lines from `firstIndex` to `lastIndex` inclusive. */
  getTexts(firstIndex, lastIndex) {
    return this.lines.slice(firstIndex, lastIndex + 1).map(line => line.text);
  }

  splitLineAt({line, char}) {
    return splitText(this.lines[line].text, char);
  }

  hasSelection() {
    return comparePositions(this.anchor, this.caret) !== 0;
  }

  getOrderedRange() {
    const [start, end] = [this.anchor, this.caret].sort(comparePositions);
    return {start, end};
  }

  getSelectedText() {
    const {start, end} = this.getOrderedRange();
    const text = this.getTexts(start.line, end.line).join('\n');
    const [prefix] = this.splitLineAt(start);
    const [, suffix] = this.splitLineAt(end);
    return text.slice(prefix.length, text.length - suffix.length);
  }

  clampPosition({line, char}) {
    const lineEnd = this.getLineEnd(Math.min(line, this.lines.length - 1));
    return {
      line: lineEnd.line,
      char: Math.max(0, Math.min(char, lineEnd.char)),
    };
  }

  setCaret(caret, anchor = caret) {
    this.caret = this.clampPosition(caret);
    this.anchor = this.clampPosition(anchor);
    this.onStateChange();
  }

  setFocus(hasFocus) {
    this.hasFocus = hasFocus;
    this.isActive = hasFocus;
    this.onStateChange();
  }

  /** Applies `changes` as one undo step. The caret keeps its indexes. */
  applyEdit(changes) {
    if (changes.length > 0) {
      this.undoStack.push(this.commitChanges(changes));
      this.redoStack = [];
      this.setCaret(this.caret, this.anchor);
    }
  }

  undo() {
    this.restoreStep(this.undoStack, this.redoStack);
  }

  redo() {
    this.restoreStep(this.redoStack, this.undoStack);
  }

  restoreStep(sourceStack, targetStack) {
    const step = sourceStack.pop();
    if (step) {
      targetStack.push(this.commitChanges(step.changes));
      this.setCaret(step.caret);
    }
  }

  /** Returns the history step that reverts `changes`. */
  commitChanges(changes) {
    const step = {changes: this.page.applyChanges(changes), caret: this.caret};
    this.onLocalChanges(changes);
    this.onLinesChange();
    return step;
  }

  /** Runs `updatePage`, and keeps the caret and the anchor on their lines. */
  applyRemoteEdit(updatePage) {
    const positions = [this.caret, this.anchor];
    const lineIds = positions.map(({line}) => this.lines[line].id);
    updatePage(this.page);
    const [caret, anchor] = positions.map((position, index) => {
      const line = this.page.findLineIndex(lineIds[index]);
      return line === -1 ? position : {...position, line};
    });
    this.setCaret(caret, anchor);
    this.onLinesChange();
  }
}
