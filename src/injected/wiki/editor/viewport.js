import {getNavbarBottom} from '../site/editor_dom';

const SCROLL_MARGIN = 16;

/** Returns the part of the viewport that no bar or keyboard covers. */
function getVisibleBounds() {
  const {offsetTop, height} = window.visualViewport;
  return {
    top: Math.max(offsetTop, getNavbarBottom()),
    bottom: offsetTop + height,
  };
}

/** Scrolls only if `rect` is not entirely visible. */
export function revealRect(rect, {centers = false} = {}) {
  const {top, bottom} = getVisibleBounds();
  if (rect.top >= top && rect.bottom <= bottom) {
    return;
  }
  const centerDistance = (rect.top + rect.bottom - top - bottom) / 2;
  const edgeDistance =
    rect.top < top
      ? rect.top - top - SCROLL_MARGIN
      : rect.bottom - bottom + SCROLL_MARGIN;
  window.scrollBy({
    top: centers ? centerDistance : edgeDistance,
    behavior: 'instant',
  });
}
