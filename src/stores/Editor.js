import {reaction} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {t} from '../locales';
import {AppError} from '../utils/app_error';
import {expandPlaceholders} from '../utils/placeholders';
import {createSerialQueue} from '../utils/serial_queue';
import {MAX_INSERT_LENGTH, normalizeLineBreaks} from '../utils/text';
import {TOOLBAR_COMMAND_KEYS, getCommand} from './commands';

// Edits run in the order of their presses. Nothing that shows a system screen is
// queued: iOS can close one, such as the share sheet, with no result.
function isQueuedCommand({builtinKey, waitsForUser}) {
  return TOOLBAR_COMMAND_KEYS.includes(builtinKey) && !waitsForUser;
}

/**
 * Runs commands. `page` is `WikiView.page` at the time of the press, so an edit
 * that is delayed never reaches another page.
 */
export const Editor = types
  .model('Editor')
  .volatile(() => ({isSelecting: false}))
  .actions(self => {
    const {nativeApi, navigator, systemApi, wikiBridge} = getEnv(self);
    const enqueueCommand = createSerialQueue();

    return {
      /** Resolves true if the command succeeded. A failure becomes a toast. */
      runCommand: flow(function* (builtinKey) {
        const root = getRoot(self);
        const {page} = root.wikiView;
        const command = getCommand(builtinKey);
        function runAction() {
          if (!command.keepsSelecting) {
            self.setSelecting(false);
          }
          return command.runAction(root, page);
        }
        try {
          yield isQueuedCommand(command)
            ? enqueueCommand(runAction)
            : Promise.resolve(runAction());
          return true;
        } catch (error) {
          root.toasts.showError(error);
          return false;
        }
      }),

      /** Runs a toolbar button or a Page Menu item. */
      runItem({builtinKey, script}) {
        return builtinKey
          ? self.runCommand(builtinKey)
          : getRoot(self).scripts.runScript(script);
      },

      /** Sends an edit request, which leaves the editor focused. */
      sendEdit: flow(function* (page, type, payload, options) {
        const {hasFocus, page: openPage} = getRoot(self).wikiView;
        if (!page) {
          throw new AppError('noPage', `${type} needs an open page`);
        }
        // A reload keeps the page's id, but moves the caret to the title line.
        if (
          page.pageId === openPage?.pageId &&
          page.documentId !== openPage.documentId
        ) {
          const message = `${type} was prepared for document ${page.documentId}`;
          throw new AppError('documentEnded', message);
        }
        if (!hasFocus) {
          wikiBridge.requestFocus();
        }
        const value = yield wikiBridge.sendRequest(
          type,
          {...payload, pageId: page.pageId},
          options,
        );
        if (!hasFocus) {
          yield nativeApi.showKeyboard();
        }
        return value;
      }),

      /** Opens a sheet in place of the keyboard, and resolves with its choice. */
      showSheet(sheetId) {
        getRoot(self).wikiView.notifyPage('blurEditor');
        return navigator.showSheet(sheetId);
      },

      setSelecting(isSelecting) {
        self.isSelecting = isSelecting;
      },

      insertWithPlaceholders(page, text) {
        const values = {now: new Date(), title: page?.title};
        return self.sendEdit(page, 'insert', expandPlaceholders(text, values));
      },

      copyText(text) {
        systemApi.writeClipboard(text);
        getRoot(self).toasts.showMessage(t('common.copied'));
      },

      copySelection: flow(function* (page) {
        const {text} = yield self.sendEdit(page, 'getCopyRange');
        self.copyText(text);
      }),

      cutSelection: flow(function* (page) {
        const {text, range} = yield self.sendEdit(page, 'getCopyRange');
        systemApi.writeClipboard(text);
        yield self.sendEdit(page, 'deleteRange', {range});
      }),

      pasteClipboard: flow(function* (page) {
        const text = normalizeLineBreaks(yield systemApi.readClipboard());
        if (text === '') {
          throw new AppError('clipboardEmpty', 'The clipboard holds no text');
        }
        if (text.length > MAX_INSERT_LENGTH) {
          const message = `Clipboard length ${text.length} exceeds ${MAX_INSERT_LENGTH}`;
          throw new AppError('textTooLong', message);
        }
        yield self.sendEdit(page, 'insert', {text});
      }),

      insertPhrase: flow(function* (page) {
        const text = yield self.showSheet('phrases');
        if (text !== undefined) {
          yield self.insertWithPlaceholders(page, text);
        }
      }),

      insertUserIcon(page) {
        const userName = getRoot(self).wikiView.pageState?.userName;
        if (!userName) {
          throw new AppError('signedOut', 'A guest has no icon');
        }
        return self.sendEdit(page, 'insert', {text: `[${userName}.icon]`});
      },

      expandSnippet: flow(function* (page) {
        if (!(yield self.sendEdit(page, 'expandSnippet'))) {
          throw new AppError('noSnippet', 'No trigger precedes the caret');
        }
      }),

      startDictation: flow(function* (page) {
        yield self.sendEdit(page, 'focusEditor');
        yield nativeApi.showKeyboard();
        getRoot(self).toasts.showMessage(t('editor.dictationHint'));
      }),

      startSubscriptions() {
        const {toasts, wikiView} = getRoot(self);
        return [
          wikiBridge.addListener('commandFailed', toasts.showError),
          reaction(
            () => wikiView.hasFocus,
            () => self.setSelecting(false),
          ),
        ];
      },
    };
  });
