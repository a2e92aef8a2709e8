// Find in page. It searches the source text, because the DOM hides notation.
import {postNotification} from '../messenger';
import {addStateListener} from '../page_state';
import {assertPageLayout, getPageId, readPage} from '../site/cosense_api';
import {getLinesElement} from '../site/editor_dom';
import {drawHighlights, removeHighlights, revealMatch} from './highlights';

const NO_MATCHES = {matchIndex: -1, matchCount: 0};

// `{pageId, pattern, lines, matches, matchIndex, stopWatching}` during a find.
let session = null;

/** Returns `{line, start, end}` for each match, with UTF-16 offsets. */
function findMatches(lines, pattern) {
  const matches = [];
  lines.forEach(({text}, line) => {
    let match;
    while ((match = pattern.exec(text)) !== null) {
      matches.push({line, start: match.index, end: pattern.lastIndex});
    }
  });
  return matches;
}

function getResult() {
  return session
    ? {matchIndex: session.matchIndex, matchCount: session.matches.length}
    : NO_MATCHES;
}

/** Searches again. The current match stays current while its line has it. */
function updateMatches() {
  const {lines} = readPage();
  const matches = findMatches(lines, session.pattern);
  const currentLine = session.matches[session.matchIndex]?.line;
  const currentLineId = session.lines[currentLine]?.id;
  const oldFirstIndex = session.matches.findIndex(
    match => match.line === currentLine,
  );
  const newFirstIndex = matches.findIndex(
    match => lines[match.line].id === currentLineId,
  );
  const shift = newFirstIndex === -1 ? 0 : newFirstIndex - oldFirstIndex;
  const matchIndex = Math.min(
    Math.max(session.matchIndex + shift, 0),
    matches.length - 1,
  );
  Object.assign(session, {lines, matches, matchIndex});
}

function followPage() {
  const resultJson = JSON.stringify(getResult());
  if (getPageId() === session.pageId) {
    updateMatches();
    drawHighlights(session);
  } else {
    clearFind();
  }
  if (JSON.stringify(getResult()) !== resultJson) {
    postNotification('findChanged', getResult());
  }
}

// The DOM changes for edits, and also when the caret reveals a line's source.
function watchLayout() {
  const redrawHighlights = () => drawHighlights(session);
  const mutationObserver = new MutationObserver(followPage);
  const resizeObserver = new ResizeObserver(redrawHighlights);
  const linesElement = getLinesElement();
  if (linesElement) {
    mutationObserver.observe(linesElement, {
      childList: true,
      characterData: true,
      subtree: true,
    });
    resizeObserver.observe(linesElement);
  }
  window.addEventListener('scroll', redrawHighlights, true);
  return function stopWatching() {
    mutationObserver.disconnect();
    resizeObserver.disconnect();
    window.removeEventListener('scroll', redrawHighlights, true);
  };
}

function showCurrentMatch() {
  if (session.matchIndex !== -1) {
    revealMatch(session.lines, session.matches[session.matchIndex]);
  }
  drawHighlights(session);
  return getResult();
}

export function clearFind() {
  session?.stopWatching();
  session = null;
  removeHighlights();
}

export function findText({query}) {
  clearFind();
  if (query === '') {
    return NO_MATCHES;
  }
  assertPageLayout();
  session = {
    pageId: getPageId(),
    // Unlike `toLowerCase`, the `i` flag keeps every offset valid.
    pattern: new RegExp(query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'giu'),
    lines: [],
    matches: [],
    matchIndex: -1,
    stopWatching: watchLayout(),
  };
  updateMatches();
  return showCurrentMatch();
}

export function stepFind({step}) {
  if (session?.pageId !== getPageId()) {
    return NO_MATCHES;
  }
  updateMatches();
  const matchCount = session.matches.length;
  if (matchCount > 0) {
    session.matchIndex = (session.matchIndex + step + matchCount) % matchCount;
  }
  return showCurrentMatch();
}

export function watchFindPage() {
  addStateListener(({pageId}) => {
    if (session !== null && pageId !== session.pageId) {
      followPage();
    }
  });
}
