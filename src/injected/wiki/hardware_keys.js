import {hasSnippetMatch} from './commands/snippets';
import {postNotification, serializeError} from './messenger';
import {handleRequest} from './request_handlers';
import {getPageId, isApiUsable} from './site/cosense_api';
import {isPopupMenuOpen, isTextInput} from './site/editor_dom';
import {isImeKey} from './site/editor_input';

const MOVE_DIRECTIONS = {ArrowUp: 'up', ArrowDown: 'down'};

/** Returns the request that `event` stands for, or null if the key is the wiki's. */
function findKeyRequest({key, metaKey, ctrlKey, altKey, shiftKey}) {
  const direction = MOVE_DIRECTIONS[key];
  const isMoveKey = direction !== undefined && metaKey;
  const isTabKey = key === 'Tab' && !metaKey && !shiftKey;
  if (!(isMoveKey || isTabKey) || ctrlKey || altKey || !isApiUsable()) {
    return null;
  }
  if (isMoveKey) {
    const unit = shiftKey ? 'block' : 'line';
    return {type: 'moveLines', payload: {unit, direction}};
  }
  // While link suggestions are open, Tab selects one.
  return hasSnippetMatch() && !isPopupMenuOpen()
    ? {type: 'expandSnippet'}
    : null;
}

function handleKeyDown(event) {
  const request =
    !isImeKey(event) && isTextInput(event.target) && findKeyRequest(event);
  if (!request) {
    return;
  }
  event.preventDefault();
  event.stopImmediatePropagation();
  handleRequest(request.type, {...request.payload, pageId: getPageId()}).catch(
    error => postNotification('commandFailed', serializeError(error)),
  );
}

export function watchHardwareKeys() {
  // The capture phase on `window` runs before the wiki's own shortcuts.
  window.addEventListener('keydown', handleKeyDown, true);
}
