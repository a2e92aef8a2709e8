import {AppError} from '../../../utils/app_error';
import {resumeEditing} from '../editor/focus';
import {waitForPageChange} from '../editor/verification';
import {getHistoryShortcuts} from '../site/editor_input';

// An empty history changes nothing, so this timeout is reached in normal use.
const CHANGE_TIMEOUT_MS = 40;

async function stepHistory({isRedo}) {
  const {page} = await resumeEditing();
  let isHandled = false;
  for (const pressShortcut of getHistoryShortcuts({isRedo})) {
    isHandled = pressShortcut() || isHandled;
    if (await waitForPageChange(page, CHANGE_TIMEOUT_MS)) {
      return;
    }
  }
  if (!isHandled) {
    throw new AppError('editFailed', 'The editor ignored Cmd+Z and Ctrl+Z');
  }
}

export function undoEdit() {
  return stepHistory({isRedo: false});
}

export function redoEdit() {
  return stepHistory({isRedo: true});
}
