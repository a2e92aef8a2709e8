import {AppError} from '../../utils/app_error';
import {blurEditor, focusEditor, moveCaret} from './commands/caret';
import {deleteRange, getCopyRange} from './commands/copy_range';
import {redoEdit, undoEdit} from './commands/history';
import {changeIndent, toggleQuote} from './commands/line_prefixes';
import {insertCodeBlock, wrapSelection} from './commands/markup';
import {moveLines} from './commands/move_lines';
import {fillNewPage} from './commands/new_page';
import {appendLines, getSavedPage} from './commands/note_lines';
import {openPage} from './commands/open_page';
import {addUploadChunk, finishUpload} from './commands/project_upload';
import {waitForSave} from './commands/saving';
import {applyScriptEdits, getScriptContext} from './commands/script_edits';
import {scrollPage} from './commands/scrolling';
import {expandSnippet, setSnippets} from './commands/snippets';
import {getText, insertText} from './commands/text';
import {loadTitles, searchTitles} from './commands/title_search';
import {createEditHandler, createQueuedHandler} from './editor/edit_queue';
import {clearFind, findText, stepFind} from './find/find_session';
import {flushState} from './page_state';
import {
  getGyazoToken,
  getPageStatus,
  getProject,
  getProjects,
  getUser,
} from './site/rest_api';

// Each handler is called with `(payload, deadline)`.
const REQUEST_HANDLERS = {
  insert: createEditHandler(insertText),
  moveLines: createEditHandler(moveLines),
  changeIndent: createEditHandler(changeIndent),
  toggleQuote: createEditHandler(toggleQuote),
  wrapSelection: createEditHandler(wrapSelection),
  insertCodeBlock: createEditHandler(insertCodeBlock),
  undo: createEditHandler(undoEdit),
  redo: createEditHandler(redoEdit),
  moveCaret: createEditHandler(moveCaret),
  getCopyRange: createEditHandler(getCopyRange),
  deleteRange: createEditHandler(deleteRange),
  expandSnippet: createEditHandler(expandSnippet),
  focusEditor: createEditHandler(focusEditor),
  getScriptContext: createEditHandler(getScriptContext),
  applyScriptEdits: createEditHandler(applyScriptEdits),
  appendLines: createEditHandler(appendLines),

  blurEditor: createQueuedHandler(blurEditor),
  getText: createQueuedHandler(getText),

  // These wait for the network, so they queue only their editor steps.
  fillNewPage,
  waitForSave,
  openPage,

  getState: flushState,
  setSnippets,
  findText,
  stepFind,
  clearFind,
  scrollPage,
  getUser,
  getProjects,
  getProject,
  getPageStatus,
  getSavedPage,
  getGyazoToken,
  addUploadChunk,
  finishUpload,
  loadTitles,
  searchTitles,
};

export function handleRequest(type, payload, deadline) {
  if (!Object.keys(REQUEST_HANDLERS).includes(type)) {
    throw new AppError('unknownType', `Unknown request type "${type}"`);
  }
  return REQUEST_HANDLERS[type](payload, deadline);
}
