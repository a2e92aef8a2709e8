import {
  comparePoints,
  getCursor,
  isApiUsable,
  isPageLayout,
  readPage,
} from '../site/cosense_api';
import {getTextInput, isTextInput} from '../site/editor_dom';
import {clearTextInput} from '../site/editor_input';
import {readSelection} from './positions';
import {waitForLines} from './verification';
import {replaceRange} from './writing';

// `{text, startCursor}` while an IME composition is unfinished.
let composition = null;

function updateComposition(event) {
  if (isTextInput(event.target)) {
    composition ??= {startCursor: getCursor()};
    composition.text = event.data ?? '';
  }
}

function endComposition() {
  composition = null;
}

export function watchComposition() {
  window.addEventListener('compositionupdate', updateComposition, true);
  window.addEventListener('compositionend', endComposition, true);
  // An unmounted textarea fires no `compositionend`.
  window.addEventListener('focusin', endComposition, true);
}

// The wiki may write a composition to its lines while it is unfinished.
function isCompositionInPage({text, startCursor}, lines, caret) {
  return (
    startCursor !== null &&
    comparePoints(startCursor, getCursor()) !== 0 &&
    lines[caret.line].text.endsWith(text, caret.offset)
  );
}

function waitForText(page, lineIndex, text) {
  const oldLine = page.lines[lineIndex];
  return waitForLines(page.id, lines => {
    const line = lines.find(({id}) => id === oldLine.id) ?? lines[lineIndex];
    return line?.text !== oldLine.text && line?.text.includes(text);
  });
}

// Both calls are in one task, so the keyboard stays open.
function restartInput() {
  const textInput = getTextInput();
  textInput.blur();
  textInput.focus({preventScroll: true});
}

/** Makes the text of an unfinished IME composition part of the page. */
export async function commitComposition() {
  const unfinished = composition;
  if (
    !unfinished?.text ||
    !isTextInput(document.activeElement) ||
    !(isApiUsable() && isPageLayout())
  ) {
    return;
  }
  const page = readPage();
  const selection = readSelection(page.lines);
  const isInPage = isCompositionInPage(unfinished, page.lines, selection.head);
  restartInput();
  endComposition();
  const {text} = unfinished;
  if (!isInPage && !(await waitForText(page, selection.start.line, text))) {
    // The wiki discarded the text on blur.
    clearTextInput();
    const currentPage = readPage();
    await replaceRange(currentPage, readSelection(currentPage.lines), {text});
  }
}
