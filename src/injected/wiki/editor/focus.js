import {addStateListener, getState} from '../page_state';
import {getCursor, getPageId, readPage} from '../site/cosense_api';
import {readSelection} from './positions';
import {canType, selectRange} from './selection';
import {assertPageId} from './verification';

let focusedPageId = null;

// The wiki keeps its cursor after a blur, but nothing says whether the user put
// it there or it is left from another page.
export function watchLastCaret() {
  addStateListener(({pageId, hasFocus}) => {
    if (hasFocus) {
      focusedPageId = pageId;
    } else if (pageId !== focusedPageId) {
      focusedPageId = null;
    }
  });
}

function hasCaret() {
  if (canType() || getState().hasFocus) {
    return true;
  }
  // The start of the title is also the value of a cursor that the wiki reset.
  const {line, char} = getCursor();
  return focusedPageId === getPageId() && (line > 0 || char > 0);
}

/**
 * Returns `{page, selection}`. `selection` is null when the user has not put
 * the caret on this page.
 */
export function readEditor() {
  const page = readPage();
  return {page, selection: hasCaret() ? readSelection(page.lines) : null};
}

/** `readEditor`, after returning the focus to the last caret if there is one. */
export async function resumeEditing() {
  const editor = readEditor();
  if (editor.selection === null || canType()) {
    return editor;
  }
  await selectRange(editor.page, editor.selection);
  assertPageId(editor.page.id);
  return readEditor();
}
