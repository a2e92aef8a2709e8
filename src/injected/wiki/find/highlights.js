// Draws matches as boxes in an overlay outside the wiki's DOM. The CSS Highlight
// API paints nothing in WebKit under the editor's `user-select: none`.
import {convertToPoint} from '../editor/positions';
import {revealRect} from '../editor/viewport';
import {getCharacterElement, getLineElement} from '../site/editor_dom';

const OVERLAY_ID = 'kaishi-find-overlay';
// Above the text and the caret, below the wiki's bar and menus.
const OVERLAY_STYLE =
  'position:absolute;top:0;left:0;z-index:200;pointer-events:none';
const MATCH_COLOR = 'rgba(255, 213, 0, 0.35)';
const CURRENT_MATCH_COLOR = 'rgba(255, 122, 0, 0.5)';
const MAX_DRAWN_MATCHES = 500;

/** Joins the character boxes of each visual row. */
function mergeRows(rects) {
  const rows = [];
  for (const {left, right, top, bottom} of rects) {
    const row = rows[rows.length - 1];
    if (row && (top + bottom) / 2 < row.bottom) {
      row.left = Math.min(row.left, left);
      row.right = Math.max(row.right, right);
    } else {
      rows.push({left, right, top, bottom});
    }
  }
  return rows;
}

function measureMatch(lines, {line, start, end}) {
  const lineElement = getLineElement(lines[line].id);
  if (lineElement === null) {
    return [];
  }
  // A match can start inside a grapheme cluster.
  const startChar = convertToPoint(lines, {line, offset: start + 1}).char - 1;
  const endChar = convertToPoint(lines, {line, offset: end}).char;
  const rects = Array.from({length: endChar - startChar}, (_, index) =>
    getCharacterElement(
      lineElement,
      startChar + index,
    )?.getBoundingClientRect(),
  ).filter(rect => rect?.width > 0);
  // Collapsed notation, such as an image URL, has no box: mark its line.
  return mergeRows(
    rects.length > 0 ? rects : [lineElement.getBoundingClientRect()],
  );
}

/** Binary search for the first match whose line has a box that `isAfter` accepts. */
function findFirstMatch({lines, matches}, isAfter) {
  let low = 0;
  let high = matches.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const element = getLineElement(lines[matches[middle].line].id);
    if (element === null || isAfter(element.getBoundingClientRect())) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns the matches in or near the viewport, around the current one. */
function getNearbyMatches(session) {
  const margin = window.innerHeight / 2;
  const start = findFirstMatch(session, rect => rect.bottom > -margin);
  const end = findFirstMatch(
    session,
    rect => rect.top > window.innerHeight + margin,
  );
  const firstIndex = Math.max(
    start,
    Math.min(
      session.matchIndex - MAX_DRAWN_MATCHES / 2,
      end - MAX_DRAWN_MATCHES,
    ),
  );
  return session.matches.slice(
    firstIndex,
    Math.min(end, firstIndex + MAX_DRAWN_MATCHES),
  );
}

function createBox(rect, isCurrent) {
  // A box beyond the right edge, as in a wide table, would widen the document.
  const {clientWidth} = document.documentElement;
  const left = Math.min(rect.left, clientWidth);
  const box = document.createElement('div');
  box.className = isCurrent ? 'kaishi-current-match' : 'kaishi-match';
  Object.assign(box.style, {
    position: 'absolute',
    left: `${left + window.scrollX}px`,
    top: `${rect.top + window.scrollY}px`,
    width: `${Math.min(rect.right, clientWidth) - left}px`,
    height: `${rect.bottom - rect.top}px`,
    borderRadius: '2px',
    background: isCurrent ? CURRENT_MATCH_COLOR : MATCH_COLOR,
  });
  return box;
}

export function removeHighlights() {
  document.getElementById(OVERLAY_ID)?.remove();
}

export function drawHighlights(session) {
  const {lines, matches, matchIndex} = session;
  const overlay = document.createElement('div');
  overlay.id = OVERLAY_ID;
  overlay.style.cssText = OVERLAY_STYLE;
  for (const match of getNearbyMatches(session)) {
    for (const rect of measureMatch(lines, match)) {
      overlay.append(createBox(rect, match === matches[matchIndex]));
    }
  }
  removeHighlights();
  document.documentElement.append(overlay);
}

export function revealMatch(lines, match) {
  const [rect] = measureMatch(lines, match);
  if (rect) {
    revealRect(rect, {centers: true});
  }
}
