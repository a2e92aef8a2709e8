// Every key code and synthetic event. See docs/wiki_contract.md.
import {getTextInput, isAppleOs} from './editor_dom';

const KEYS = {
  left: {key: 'ArrowLeft', keyCode: 37},
  up: {key: 'ArrowUp', keyCode: 38},
  right: {key: 'ArrowRight', keyCode: 39},
  down: {key: 'ArrowDown', keyCode: 40},
  delete: {key: 'Delete', keyCode: 46},
  z: {key: 'z', code: 'KeyZ', keyCode: 90},
};
const IME_KEY_CODE = 229;
const MOVE_MODIFIERS = {line: {ctrlKey: true}, block: {altKey: true}};
const EVENT_OPTIONS = {bubbles: true, cancelable: true, view: window};

/** Returns whether the wiki handled the key. */
function pressKey(name, modifiers) {
  const {key, code = key, keyCode} = KEYS[name];
  const event = new KeyboardEvent('keydown', {
    ...EVENT_OPTIONS,
    ...modifiers,
    key,
    code,
    keyCode,
    which: keyCode,
  });
  getTextInput()?.dispatchEvent(event);
  return event.defaultPrevented;
}

export function pressArrowKey(direction, extendsSelection = false) {
  return pressKey(direction, {shiftKey: extendsSelection});
}

export function pressMoveKey(unit, direction) {
  return pressKey(direction, MOVE_MODIFIERS[unit]);
}

export function pressDeleteKey() {
  return pressKey('delete');
}

/** Returns a function for each possible shortcut, the most probable first. */
export function getHistoryShortcuts({isRedo}) {
  const modifiers = isAppleOs()
    ? ['metaKey', 'ctrlKey']
    : ['ctrlKey', 'metaKey'];
  return modifiers.map(
    modifier => () => pressKey('z', {[modifier]: true, shiftKey: isRedo}),
  );
}

// WebKit ends a composition before the `keydown` that confirms it.
export function isImeKey(event) {
  return event.isComposing || event.keyCode === IME_KEY_CODE;
}

function typeWithCommand(text) {
  document.execCommand('insertText', false, text);
}

function typeWithInputEvent(text) {
  const textInput = getTextInput();
  textInput.value = text;
  textInput.dispatchEvent(
    new InputEvent('input', {
      bubbles: true,
      inputType: 'insertText',
      data: text,
    }),
  );
}

/** Returns a function for each way to type `text` literally, the best first. */
export function getTypingMethods(text) {
  // The wiki pairs a bracket that is typed alone.
  if (text === '[' || text === ']') {
    return [];
  }
  // The browser runs `insertText` once for each line, in quadratic time.
  const methods = text.includes('\n')
    ? [typeWithInputEvent, typeWithCommand]
    : [typeWithCommand, typeWithInputEvent];
  return methods.map(typeText => () => typeText(text));
}

/** Removes text that the wiki did not take, which the next key would insert. */
export function clearTextInput() {
  getTextInput().value = '';
}

/** Sends no `click`, which would follow a link at that point. */
export function pressMouse(lineElement, {x, y}, extendsSelection) {
  for (const type of ['mousedown', 'mouseup']) {
    // The first event can make the wiki replace the line's element.
    const target = document.getElementById(lineElement.id) ?? lineElement;
    target.dispatchEvent(
      new MouseEvent(type, {
        ...EVENT_OPTIONS,
        button: 0,
        clientX: x,
        clientY: y,
        shiftKey: extendsSelection,
      }),
    );
  }
}
