import {config} from '../config.js';
import {getAdjacentPosition, getWordBoundary} from './caret_motion.js';
import {changeIndent, moveBlock, moveLines} from './outline_commands.js';
import {getIndentDepth} from './text.js';
import {deleteText, insertLineBreak, insertText} from './text_commands.js';

const IS_APPLE_OS = ['mac', 'ios'].includes(
  document.documentElement.dataset.os,
);
const PAGE_START = {line: 0, char: 0};
const KEY_CODES = {
  backspace: 8,
  tab: 9,
  enter: 13,
  end: 35,
  home: 36,
  left: 37,
  up: 38,
  right: 39,
  down: 40,
  delete: 46,
  a: 65,
  z: 90,
};

function moveCaret({editor, event}, position) {
  editor.setCaret(position, event.shiftKey ? editor.anchor : position);
}

function moveToPageEdge(context, direction) {
  moveCaret(context, direction < 0 ? PAGE_START : context.editor.getPageEnd());
}

function moveToLineEdge(context, direction) {
  const {editor} = context;
  const {line} = editor.caret;
  moveCaret(context, direction < 0 ? {line, char: 0} : editor.getLineEnd(line));
}

function handleHomeOrEnd(context, direction) {
  if (context.event.ctrlKey) {
    moveToPageEdge(context, direction);
  } else {
    moveToLineEdge(context, direction);
  }
}

function handleHorizontalArrow(context, direction) {
  const {editor, event} = context;
  if (event.ctrlKey && config.options.indentsWithCtrlArrows) {
    changeIndent(editor, direction);
  } else if (event.ctrlKey || event.altKey) {
    moveCaret(context, getWordBoundary(editor, direction));
  } else if (event.metaKey) {
    moveToLineEdge(context, direction);
  } else if (editor.hasSelection() && !event.shiftKey) {
    const {start, end} = editor.getOrderedRange();
    editor.setCaret(direction < 0 ? start : end);
  } else {
    moveCaret(context, getAdjacentPosition(editor, direction));
  }
}

function handleVerticalArrow(context, direction) {
  const {editor, view, event} = context;
  if (event.ctrlKey) {
    moveLines(editor, direction);
  } else if (event.altKey) {
    moveBlock(editor, direction);
  } else if (event.metaKey && IS_APPLE_OS) {
    moveToPageEdge(context, direction);
  } else {
    moveCaret(context, view.getAdjacentRowPosition(direction));
  }
}

function handleTab({editor, view, event}) {
  const {line, char} = editor.caret;
  const isAtLineStart = char <= getIndentDepth(editor.lines[line].text);
  const [suggestedTitle] = view.suggestions.getTitles();
  if (suggestedTitle) {
    view.suggestions.completeLink(suggestedTitle);
  } else if (event.shiftKey) {
    changeIndent(editor, -1);
  } else if (isAtLineStart || editor.hasSelection()) {
    changeIndent(editor, 1);
  } else {
    insertText(editor, '\t');
  }
}

const KEY_HANDLERS = {
  [KEY_CODES.backspace]: ({editor}) => deleteText(editor, -1),
  [KEY_CODES.delete]: ({editor}) => deleteText(editor, 1),
  [KEY_CODES.enter]: ({editor}) => insertLineBreak(editor),
  [KEY_CODES.tab]: handleTab,
  [KEY_CODES.home]: context => handleHomeOrEnd(context, -1),
  [KEY_CODES.end]: context => handleHomeOrEnd(context, 1),
  [KEY_CODES.left]: context => handleHorizontalArrow(context, -1),
  [KEY_CODES.right]: context => handleHorizontalArrow(context, 1),
  [KEY_CODES.up]: context => handleVerticalArrow(context, -1),
  [KEY_CODES.down]: context => handleVerticalArrow(context, 1),
};

// With Cmd on Mac and iOS, and with Ctrl elsewhere.
const SHORTCUT_HANDLERS = {
  ...KEY_HANDLERS,
  [KEY_CODES.a]: ({editor}) => editor.setCaret(editor.getPageEnd(), PAGE_START),
  [KEY_CODES.z]: ({editor, event}) =>
    event.shiftKey ? editor.redo() : editor.undo(),
};

/** Runs the command for a `keydown`, which is identified by `keyCode` only. */
export function handleKeyDown(view, event) {
  const isShortcut = IS_APPLE_OS
    ? event.metaKey && !event.ctrlKey
    : event.ctrlKey && !event.metaKey;
  const handler = (isShortcut ? SHORTCUT_HANDLERS : KEY_HANDLERS)[
    event.keyCode
  ];
  if (handler) {
    event.preventDefault();
    handler({editor: view.editor, view, event});
    view.requestCaretScroll();
  }
}
