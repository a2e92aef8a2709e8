import {config} from '../config.js';
import {handleKeyDown} from './keyboard.js';
import {deleteText, insertText} from './text_commands.js';

/** `#text-input`: it receives keys, text and IME compositions for the editor. */
export class TextInput {
  element = document.getElementById('text-input');
  isComposing = false;

  constructor(view) {
    this.view = view;
    this.editor = view.editor;
  }

  addListeners() {
    const {element} = this;
    element.addEventListener('focus', () => this.setFocus(true));
    element.addEventListener('blur', () => this.handleBlur());
    element.addEventListener('compositionstart', () => this.setComposing(true));
    // `blur()` ends a composition before it fires `blur`. The microtask lets
    // `handleBlur` decide first whether the text is kept.
    element.addEventListener('compositionend', () =>
      queueMicrotask(() => this.commitComposition()),
    );

    // Listening on the parent means that a synthetic event must bubble.
    const parent = element.parentElement;
    parent.addEventListener('input', () => this.commitValue());
    parent.addEventListener('beforeinput', event =>
      this.handleBeforeInput(event),
    );
    parent.addEventListener('keydown', event => {
      if (this.editor.isActive && !this.isComposing && !event.isComposing) {
        handleKeyDown(this.view, event);
      }
    });
  }

  focus() {
    // A phone shows no keyboard for a textarea that is read-only when focused.
    this.setFocus(true);
    this.element.focus({preventScroll: true});
  }

  setFocus(hasFocus) {
    this.element.readOnly = !hasFocus;
    this.editor.setFocus(hasFocus);
  }

  setComposing(isComposing) {
    this.isComposing = isComposing;
    this.element.classList.toggle('composing', isComposing);
  }

  handleBlur() {
    if (config.options.keepsCompositionOnBlur) {
      this.commitComposition();
    }
    this.setComposing(false);
    this.setFocus(false);
  }

  /** Android keyboards report Backspace with keyCode 229. */
  handleBeforeInput(event) {
    if (event.inputType === 'deleteContentBackward' && !this.isComposing) {
      event.preventDefault();
      deleteText(this.editor, -1);
    }
  }

  commitComposition() {
    if (this.isComposing) {
      this.setComposing(false);
      this.commitValue();
    }
  }

  commitValue() {
    if (this.editor.hasFocus && !this.isComposing) {
      insertText(this.editor, this.element.value);
      this.view.requestCaretScroll();
    }
  }

  /** Holds the selected text, itself selected, so that input replaces it. */
  mirrorSelection() {
    const text = this.editor.getSelectedText();
    if (this.isComposing || (text === '' && this.element.value === '')) {
      return;
    }
    this.element.value = text;
    if (this.editor.hasFocus) {
      this.element.setSelectionRange(0, text.length);
    }
  }
}
