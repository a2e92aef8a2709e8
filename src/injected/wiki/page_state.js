// Posts `stateChanged`. No event of the wiki covers a rename, a save, a deletion
// or the arrival of its API, so cheap reads are polled, and events only make a
// change arrive sooner.
import {canPostMessage, postNotification} from './messenger';
import {checkPendingSave, isSavePending} from './pending_save';
import {getCursor, subscribeToChanges} from './site/cosense_api';
import {readSiteState} from './site_state';

const PENDING_POLL_INTERVAL_MS = 25;
const POLL_INTERVAL_MS = 250;
// A tap on another line blurs the textarea until the wiki's next frame.
const BLUR_DELAY_MS = 150;
const RENAME_DELAY_MS = 1000;

const stateListeners = [];
let state = null;
let postedStateJson = null;
let documentId = null;
let isSubscribed = false;
let isCommandRunning = false;
// Null unless the last focus event was a blur. `document.activeElement` does
// not change when a native view takes the focus from the web view.
let blurTime = null;
let inputTime = -Infinity;

function isRecent(time, durationMs) {
  return time !== null && performance.now() - time < durationMs;
}

function readState({isDebounced}) {
  const siteState = readSiteState();
  const keepsFocus =
    isCommandRunning || (isDebounced && isRecent(blurTime, BLUR_DELAY_MS));
  const wasEditingPage = state?.hasFocus && state.pageId === siteState.pageId;
  const hasFocus =
    (siteState.hasFocus && blurTime === null) ||
    Boolean(wasEditingPage && keepsFocus);
  const isTypingTitle =
    isDebounced &&
    wasEditingPage &&
    hasFocus &&
    isRecent(inputTime, RENAME_DELAY_MS) &&
    getCursor()?.line === 0;
  return {
    documentId,
    ...siteState,
    ...(isTypingTitle && {url: state.url, title: state.title}),
    hasFocus,
    isSaving: isSavePending() && !hasFocus,
  };
}

function updateState(options) {
  const previousState = state;
  state = readState(options);
  if (state.hooks === 'ready' && !isSubscribed) {
    isSubscribed = true;
    subscribeToChanges({
      onNavigation: scheduleUpdate,
      onLinesChange: checkSave,
    });
  }
  if (
    state.hasFocus !== previousState?.hasFocus ||
    state.pageId !== previousState.pageId
  ) {
    checkSave();
  }
  const stateJson = JSON.stringify(state);
  if (stateJson !== postedStateJson && documentId && canPostMessage()) {
    postedStateJson = stateJson;
    postNotification('stateChanged', state);
    stateListeners.forEach(listener => listener(state));
  }
  return state;
}

function pollState() {
  updateState({isDebounced: true});
}

// The wiki renders and changes the URL after it emits an event.
function scheduleUpdate() {
  setTimeout(pollState);
}

function checkSave() {
  if (!state.hasFocus) {
    checkPendingSave(pollState);
  }
}

/** Returns the state as it was last read. */
export function getState() {
  return state;
}

/** Reads the state with no debouncing, posts it if it changed, and returns it. */
export function flushState() {
  return updateState({isDebounced: false});
}

export function addStateListener(listener) {
  stateListeners.push(listener);
}

/** Reports no loss of focus until `runCommand` has settled. */
export async function runWithStableFocus(runCommand) {
  isCommandRunning = true;
  try {
    return await runCommand();
  } finally {
    isCommandRunning = false;
    flushState();
  }
}

function announceDocument() {
  documentId = crypto.getRandomValues(new Uint32Array(4)).join('-');
  pollState();
}

function schedulePoll() {
  setTimeout(
    () => {
      schedulePoll();
      pollState();
    },
    state.hooks === 'pending' ? PENDING_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  );
}

function recordInput() {
  inputTime = performance.now();
}

const WINDOW_LISTENERS = {
  keydown: recordInput,
  input: recordInput,
  popstate: scheduleUpdate,
  focusin() {
    blurTime = null;
    pollState();
  },
  focusout() {
    blurTime = performance.now();
    setTimeout(pollState, BLUR_DELAY_MS + 1);
  },
  pagehide() {
    postNotification('documentUnloaded', {documentId});
    documentId = null;
  },
  pageshow() {
    if (documentId === null) {
      announceDocument();
    }
  },
};

export function watchPageState() {
  for (const [type, listener] of Object.entries(WINDOW_LISTENERS)) {
    window.addEventListener(type, listener, true);
  }
  announceDocument();
  schedulePoll();
}
