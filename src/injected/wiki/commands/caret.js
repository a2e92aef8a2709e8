import {AppError} from '../../../utils/app_error';
import {readEditor, resumeEditing} from '../editor/focus';
import {getLineEnd} from '../editor/positions';
import {canType, setCaretPosition, selectRange} from '../editor/selection';
import {writeLastLines} from '../editor/writing';
import {getSelectionPoints} from '../site/cosense_api';
import {pressArrowKey} from '../site/editor_input';

export async function moveCaret({direction, extendsSelection}) {
  // This command repeats while a button is held, so it avoids `Page.lines`.
  if (!canType()) {
    await resumeEditing();
  }
  const selectionJson = JSON.stringify(getSelectionPoints());
  const isHandled = pressArrowKey(direction, extendsSelection);
  if (!isHandled && JSON.stringify(getSelectionPoints()) === selectionJson) {
    throw new AppError(
      'editFailed',
      `The editor ignored the arrow key for direction "${direction}"`,
    );
  }
}

export async function focusEditor() {
  const {page, selection} = readEditor();
  if (selection !== null && selection.start.line > 0) {
    await selectRange(page, selection);
  } else if (page.lines.length > 1) {
    await setCaretPosition(page, getLineEnd(page.lines, page.lines.length - 1));
  } else {
    await writeLastLines(page, {text: ''});
  }
  if (!canType()) {
    throw new AppError('editFailed', 'The editor did not take the focus');
  }
}

export function blurEditor() {
  document.activeElement?.blur();
}
