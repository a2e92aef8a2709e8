import {watchViewportSize} from './commands/scrolling';
import {watchComposition} from './editor/composition';
import {watchLastCaret} from './editor/focus';
import {watchFindPage} from './find/find_session';
import {watchHardwareKeys} from './hardware_keys';
import {watchLinks} from './links';
import {postReply, serializeError, setToken} from './messenger';
import {watchPageDeletion} from './page_deletion';
import {watchPageState} from './page_state';
import {watchPullGesture} from './pull_gesture';
import {handleRequest} from './request_handlers';

async function receiveMessage({id, type, payload, deadline}) {
  try {
    const value = await handleRequest(type, payload ?? {}, deadline);
    postReply({id, ok: true, value: value ?? null});
  } catch (error) {
    postReply({id, ok: false, error: serializeError(error)});
  }
}

/** Can run before the document has a body. A second call has no effect. */
export function startBridge({token, origins, detectsPull}) {
  if (window.kaishiBridge || !origins.includes(location.origin)) {
    return;
  }
  Object.defineProperty(window, 'kaishiBridge', {
    value: Object.freeze({receiveMessage}),
  });
  setToken(token);
  watchComposition();
  watchLastCaret();
  watchFindPage();
  watchHardwareKeys();
  watchLinks();
  watchPageDeletion();
  watchViewportSize();
  if (detectsPull) {
    watchPullGesture();
  }
  watchPageState();
}
