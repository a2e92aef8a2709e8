// The built-in commands. The toolbar, the Page Menu and Settings list them in
// this order. A key is stored as `ToolButton.builtinKey`, so it never changes.
// The label is `commands.<key>` in the locales, and the icon has the key's name.
import {t} from '../locales';

function createEditAction(type, payload) {
  return ({editor}, page) => editor.sendEdit(page, type, payload);
}

function createMoveAction(unit, direction) {
  return createEditAction('moveLines', {unit, direction});
}

function createWrapAction(prefix, suffix) {
  return createEditAction('wrapSelection', {prefix, suffix});
}

function createCaretCommand(direction) {
  return {
    repeatsOnHold: true,
    keepsSelecting: true,
    runAction: ({editor}, page) =>
      editor.sendEdit(page, 'moveCaret', {
        direction,
        extendsSelection: editor.isSelecting,
      }),
  };
}

const TOOLBAR_COMMANDS = {
  brackets: {runAction: createWrapAction('[', ']')},
  outdent: {runAction: createEditAction('changeIndent', {direction: 'out'})},
  indent: {runAction: createEditAction('changeIndent', {direction: 'in'})},
  lineUp: {runAction: createMoveAction('line', 'up')},
  lineDown: {runAction: createMoveAction('line', 'down')},
  undo: {runAction: createEditAction('undo')},
  redo: {runAction: createEditAction('redo')},
  blockUp: {runAction: createMoveAction('block', 'up')},
  blockDown: {runAction: createMoveAction('block', 'down')},
  caretLeft: createCaretCommand('left'),
  caretRight: createCaretCommand('right'),
  caretUp: createCaretCommand('up'),
  caretDown: createCaretCommand('down'),
  select: {
    keepsSelecting: true,
    isActive: ({editor}) => editor.isSelecting,
    runAction: ({editor}) => editor.setSelecting(!editor.isSelecting),
  },
  copy: {runAction: ({editor}, page) => editor.copySelection(page)},
  cut: {runAction: ({editor}, page) => editor.cutSelection(page)},
  paste: {runAction: ({editor}, page) => editor.pasteClipboard(page)},
  bold: {runAction: createWrapAction('[* ', ']')},
  code: {runAction: createWrapAction('`', '`')},
  image: {
    waitsForUser: true,
    runAction: ({images}, page) => images.addImage(page),
  },
  phrases: {
    waitsForUser: true,
    runAction: ({editor}, page) => editor.insertPhrase(page),
  },
  expandSnippet: {runAction: ({editor}, page) => editor.expandSnippet(page)},
  date: {
    runAction: ({editor}, page) =>
      editor.insertWithPlaceholders(page, '{date}'),
  },
  userIcon: {runAction: ({editor}, page) => editor.insertUserIcon(page)},
  mic: {runAction: ({editor}, page) => editor.startDictation(page)},
  hashtag: {isOffByDefault: true, runAction: createWrapAction('#', '')},
  italic: {isOffByDefault: true, runAction: createWrapAction('[/ ', ']')},
  strike: {isOffByDefault: true, runAction: createWrapAction('[- ', ']')},
  quote: {isOffByDefault: true, runAction: createEditAction('toggleQuote')},
  codeBlock: {
    isOffByDefault: true,
    runAction: createEditAction('insertCodeBlock'),
  },
};

const PAGE_MENU_COMMANDS = {
  findInPage: {needsPage: true, runAction: ({find}) => find.openFind()},
  copyPageLink: {
    needsPage: true,
    runAction: ({editor, pageMenu}, page) =>
      editor.copyText(pageMenu.getPageUrl(page)),
  },
  copyPageText: {
    needsPage: true,
    runAction: ({pageMenu}) => pageMenu.copyPageText(),
  },
  duplicatePage: {
    needsPage: true,
    runAction: ({pageMenu}) => pageMenu.duplicatePage(),
  },
  openInBrowser: {
    runAction: ({webLinks, wikiView}) => webLinks.openInSystem(wikiView.url),
  },
  share: {
    needsPage: true,
    runAction: ({pageMenu}, page) => pageMenu.sharePage(page),
  },
  copyAppLink: {
    needsPage: true,
    runAction: ({pageMenu}, page) => pageMenu.copyAppLink(page),
  },
  scrollToTop: {runAction: ({pageMenu}) => pageMenu.scrollPage('top')},
  scrollToBottom: {runAction: ({pageMenu}) => pageMenu.scrollPage('bottom')},
  reload: {runAction: ({wikiNavigation}) => wikiNavigation.reloadPage()},
};

const COMMANDS = {
  ...TOOLBAR_COMMANDS,
  ...PAGE_MENU_COMMANDS,
  // Fixed at the toolbar's end, because the iOS keyboard has no Done button.
  hideKeyboard: {runAction: ({wikiView}) => wikiView.notifyPage('blurEditor')},
};

export const TOOLBAR_COMMAND_KEYS = Object.keys(TOOLBAR_COMMANDS);
export const PAGE_MENU_COMMAND_KEYS = Object.keys(PAGE_MENU_COMMANDS);

export function getCommand(builtinKey) {
  return {
    builtinKey,
    label: t(`commands.${builtinKey}`),
    icon: builtinKey,
    ...COMMANDS[builtinKey],
  };
}
