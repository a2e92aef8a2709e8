// The wiki has no setter for its caret or selection, so this module presses the
// mouse near the target and corrects the result with arrow keys.
import {
  comparePoints,
  getCursor,
  getPageId,
  getSelectionPoints,
} from '../site/cosense_api';
import {
  getCharacterElement,
  getLineElement,
  getTextInput,
  isShowingSource,
  isTextInput,
} from '../site/editor_dom';
import {pressArrowKey, pressMouse} from '../site/editor_input';
import {waitForEditor} from '../waiting';
import {convertToPoint, createRange, splitCharacters} from './positions';
import {revealRect} from './viewport';

// The wiki renders after each key, so a longer distance is faster by mouse.
const MAX_ARROW_DISTANCE = 20;
// Keeps the page responsive if the wiki ignores the mouse.
const MAX_ARROW_PRESSES = 300;
const MAX_MOUSE_PRESSES = 3;
const FOCUS_TIMEOUT_MS = 150;

export function canType() {
  return (
    isTextInput(document.activeElement) &&
    !getTextInput().readOnly &&
    getCursor()?.hasFocus === true
  );
}

async function waitForFocus() {
  // The wiki focuses its textarea a frame after a press. Doing so first would
  // focus it while it is read-only, and iOS would show no keyboard.
  let hasFramePassed = false;
  requestAnimationFrame(() => {
    hasFramePassed = true;
  });
  await waitForEditor(() => hasFramePassed && canType(), FOCUS_TIMEOUT_MS);
  if (!canType()) {
    getTextInput()?.focus({preventScroll: true});
    await waitForEditor(canType, FOCUS_TIMEOUT_MS);
  }
}

function isSelected(anchor, head) {
  const selection = getSelectionPoints();
  return (
    comparePoints(selection.anchor, anchor) === 0 &&
    comparePoints(selection.head, head) === 0
  );
}

/** Returns an upper bound of the Left or Right presses that reach `target`. */
function estimateDistance(lines, target) {
  const [start, end] = [getSelectionPoints().head, target].sort(comparePoints);
  return lines
    .slice(start.line, end.line)
    .reduce((sum, line) => sum + line.text.length + 1, end.char - start.char);
}

function isLineRendered(line, lineIndex, characterCount) {
  const element = getLineElement(line.id);
  const hasCaret = canType() && getCursor().line === lineIndex;
  return (
    element !== null &&
    (!hasCaret || isShowingSource(element)) &&
    (characterCount === 0 ||
      getCharacterElement(element, characterCount - 1) !== null)
  );
}

/** Scrolls to the boundary before character `char`, and returns its coordinates. */
function locateBoundary(lineElement, char, isLineEnd) {
  const element =
    getCharacterElement(lineElement, isLineEnd ? char - 1 : char) ??
    lineElement;
  revealRect(element.getBoundingClientRect());
  const {left, right, top, height} = element.getBoundingClientRect();
  return {x: isLineEnd ? right - 1 : left + 1, y: top + height / 2};
}

/** Resolves to whether the mouse was pressed. */
async function pressMouseAt(page, target, extendsSelection) {
  const line = page.lines[target.line];
  const characterCount = splitCharacters(line).length;
  await waitForEditor(() => isLineRendered(line, target.line, characterCount));
  const element = getLineElement(line.id);
  if (element === null) {
    return false;
  }
  const isLineEnd = target.char >= characterCount;
  const coordinates = locateBoundary(element, target.char, isLineEnd);
  pressMouse(element, coordinates, extendsSelection);
  return true;
}

async function approachByMouse(page, target, {extendsSelection, maxDistance}) {
  const isNear = () => {
    const {head} = getSelectionPoints();
    return (
      canType() &&
      (extendsSelection || isSelected(head, head)) &&
      estimateDistance(page.lines, target) <= maxDistance
    );
  };
  // The first press reveals the line's source text, which moves its characters.
  for (let count = 0; count < MAX_MOUSE_PRESSES && !isNear(); count++) {
    const isPressed = await pressMouseAt(page, target, extendsSelection);
    if (getPageId() !== page.id) {
      return;
    }
    await waitForFocus();
    if (!isPressed || comparePoints(getSelectionPoints().head, target) === 0) {
      return;
    }
  }
}

/** Presses one of two arrow keys for as long as `getOrder(head)` keeps its sign. */
function pressArrowsWhile(getOrder, [backward, forward], extendsSelection) {
  let {head} = getSelectionPoints();
  const sign = Math.sign(getOrder(head));
  for (let count = 0; sign !== 0 && count < MAX_ARROW_PRESSES; count++) {
    const previousHead = head;
    pressArrowKey(sign > 0 ? backward : forward, extendsSelection);
    head = getSelectionPoints().head;
    const hasAdvanced = Math.sign(comparePoints(previousHead, head)) === sign;
    if (!hasAdvanced || Math.sign(getOrder(head)) !== sign) {
      return;
    }
  }
}

/** Leaves the caret at the anchor, from which `selectRange` starts. */
export function collapseSelection() {
  const {anchor, head} = getSelectionPoints();
  const order = comparePoints(anchor, head);
  if (order !== 0) {
    pressArrowKey(order < 0 ? 'left' : 'right');
  }
}

function approachByKeys(page, target, extendsSelection) {
  if (!extendsSelection) {
    collapseSelection();
  }
  if (estimateDistance(page.lines, target) > MAX_ARROW_DISTANCE) {
    const compareLines = point => point.line - target.line;
    pressArrowsWhile(compareLines, ['up', 'down'], extendsSelection);
  }
  const compareToTarget = point => comparePoints(point, target);
  pressArrowsWhile(compareToTarget, ['left', 'right'], extendsSelection);
}

async function moveHead(page, target, {extendsSelection, usesMouse = true}) {
  if (usesMouse) {
    const maxDistance = MAX_ARROW_DISTANCE;
    await approachByMouse(page, target, {extendsSelection, maxDistance});
  }
  if (getPageId() !== page.id) {
    return;
  }
  approachByKeys(page, target, extendsSelection);
  if (usesMouse && canType()) {
    // This presses the mouse only if the wiki ignored the keys.
    await approachByMouse(page, target, {extendsSelection, maxDistance: 0});
  }
}

/**
 * Focuses the editor and selects `range` of the snapshot `page`. Resolves to
 * whether the wiki then reports exactly that selection.
 */
export async function selectRange(page, range) {
  const anchor = convertToPoint(page.lines, range.anchor);
  const head = convertToPoint(page.lines, range.head);
  if (canType() && (isSelected(anchor, head) || isSelected(head, anchor))) {
    return true;
  }
  // The second attempt is for a wiki that ignores Shift on a mouse press.
  for (const usesMouse of [true, false]) {
    await moveHead(page, anchor, {extendsSelection: false});
    if (range.isCollapsed || !isSelected(anchor, anchor)) {
      break;
    }
    await moveHead(page, head, {extendsSelection: true, usesMouse});
    if (isSelected(anchor, head)) {
      break;
    }
  }
  return isSelected(anchor, head);
}

export function setCaretPosition(page, position) {
  return selectRange(page, createRange(position));
}
