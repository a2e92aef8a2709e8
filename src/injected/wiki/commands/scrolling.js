import {canType} from '../editor/selection';
import {revealRect} from '../editor/viewport';
import {getCaretElement, getLinesElement} from '../site/editor_dom';

const TEXT_END_MARGIN = 48;

// Related pages follow the text, and can be many screens long.
function getBottomScrollOffset() {
  const textRect = getLinesElement()?.getBoundingClientRect();
  return textRect
    ? window.scrollY + textRect.bottom + TEXT_END_MARGIN - window.innerHeight
    : document.documentElement.scrollHeight;
}

export function scrollPage({edge}) {
  const top = edge === 'top' ? 0 : getBottomScrollOffset();
  window.scrollTo({top, behavior: 'instant'});
}

function revealCaret() {
  const rect = canType() && getCaretElement()?.getBoundingClientRect();
  if (rect && rect.height > 0) {
    revealRect(rect);
  }
}

/** Keeps the caret visible when the keyboard or the toolbar takes space. */
export function watchViewportSize() {
  // The product does not change during a pinch zoom.
  const getHeight = () =>
    Math.round(window.visualViewport.height * window.visualViewport.scale);
  let height = Infinity;
  window.visualViewport.addEventListener('resize', () => {
    const previousHeight = height;
    height = getHeight();
    if (height < previousHeight - 1) {
      revealCaret();
    }
  });
}
