import {LineList} from './LineList.js';
import {LinkSuggestions} from './LinkSuggestions.js';
import {TextInput} from './TextInput.js';
import {
  findAdjacentRowPosition,
  measureCaret,
  measureRange,
} from './geometry.js';
import {addPointerListeners} from './pointer.js';

function formatBoxStyle({left, top, bottom}, origin) {
  return [
    `left: ${left - origin.left}px`,
    `top: ${top - origin.top}px`,
    `height: ${bottom - top}px`,
  ].join('; ');
}

/** Draws an `Editor` into `#editor`, one animation frame after each change. */
export class EditorView {
  element = document.getElementById('editor');
  linesElement = this.element.querySelector('.lines');
  cursorElement = this.element.querySelector('.cursor');
  selectionContainer = this.element.querySelector('.selection-container');
  frameId = null;
  shouldScrollToCaret = false;

  constructor(editor, titleIndex) {
    this.editor = editor;
    this.lineList = new LineList(this.linesElement);
    this.suggestions = new LinkSuggestions(editor, titleIndex);
    this.textInput = new TextInput(this);
  }

  /** Every listener is inside `#editor`, so removing that element unmounts. */
  mount() {
    addPointerListeners(this);
    this.textInput.addListeners();
    this.suggestions.addListeners();
    this.editor.onStateChange = () => {
      this.textInput.mirrorSelection();
      this.scheduleRender();
    };
    this.renderLines();
  }

  requestCaretScroll() {
    this.shouldScrollToCaret = true;
    this.scheduleRender();
  }

  getAdjacentRowPosition(direction) {
    this.renderLines();
    return findAdjacentRowPosition(
      this.linesElement,
      this.editor.caret,
      direction,
    );
  }

  scheduleRender() {
    this.frameId ??= requestAnimationFrame(() => {
      this.frameId = null;
      this.renderLines();
      this.renderSelection();
      this.renderCaret();
    });
  }

  renderLines() {
    const {lines, caret, isActive} = this.editor;
    this.lineList.render(lines, isActive ? caret.line : -1);
  }

  renderSelection() {
    if (!this.editor.hasSelection()) {
      this.selectionContainer.replaceChildren();
      return;
    }
    const origin = this.element.getBoundingClientRect();
    const boxes = measureRange(
      this.linesElement,
      this.editor.getOrderedRange(),
    );
    const html = boxes
      .map(box => {
        const style = formatBoxStyle(box, origin);
        const width = box.right - box.left;
        return `<div class="selection" style="${style}; width: ${width}px"></div>`;
      })
      .join('');
    this.selectionContainer.innerHTML = `<div class="selections">${html}</div>`;
  }

  renderCaret() {
    const origin = this.element.getBoundingClientRect();
    const box = measureCaret(this.linesElement, this.editor.caret);
    this.cursorElement.hidden = !this.editor.isActive;
    this.cursorElement.style.cssText = formatBoxStyle(box, origin);
    this.textInput.element.style.cssText = formatBoxStyle(box, origin);
    this.suggestions.render(box.bottom - origin.top);
    if (this.shouldScrollToCaret) {
      this.shouldScrollToCaret = false;
      this.cursorElement.scrollIntoView({block: 'nearest'});
    }
  }
}
