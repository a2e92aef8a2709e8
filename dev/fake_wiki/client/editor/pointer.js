import {findPositionAtPoint} from './geometry.js';

function isInViewport({clientX, clientY}) {
  return (
    clientX >= 0 &&
    clientX <= window.innerWidth &&
    clientY >= 0 &&
    clientY <= window.innerHeight
  );
}

/** Moves the caret to the coordinates of a press; dragging selects. */
export function addPointerListeners(view) {
  const {editor, linesElement} = view;
  const element = linesElement.parentElement;
  let isPressed = false;

  function moveCaret({clientX, clientY}, {isExtending}) {
    const position = findPositionAtPoint(linesElement, clientX, clientY);
    editor.setCaret(position, isExtending ? editor.anchor : position);
  }

  element.addEventListener('mousedown', event => {
    if (event.button !== 0 || !isInViewport(event)) {
      return;
    }
    // The default action would take the focus from the textarea.
    event.preventDefault();
    if (!event.target.closest('a')) {
      isPressed = true;
      editor.isActive = true;
      moveCaret(event, {isExtending: event.shiftKey});
    }
  });
  element.addEventListener('mousemove', event => {
    if (isPressed && event.buttons === 1) {
      moveCaret(event, {isExtending: true});
    }
  });
  element.addEventListener('mouseup', () => {
    if (isPressed) {
      isPressed = false;
      requestAnimationFrame(() => view.textInput.focus());
    }
  });
}
