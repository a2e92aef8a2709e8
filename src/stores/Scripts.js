import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {describeError} from '../locales';
import {AppError} from '../utils/app_error';
import {createSerialQueue} from '../utils/serial_queue';

const PAGE_EDIT_TYPES = ['insert', 'replaceCurrentLine'];

/** Runs the user's scripts, and applies the effects of those that succeed. */
export const Scripts = types.model('Scripts').actions(self => {
  const {scriptRunner, systemApi, wikiBridge} = getEnv(self);
  // Each run must see the edits of the one before it.
  const enqueueRun = createSerialQueue();

  async function evaluateScript(script, page) {
    if (!page) {
      throw new AppError('noPage', 'A script needs an open page');
    }
    const {pageId, project, title} = page;
    const {target, ...pageText} = await wikiBridge.sendRequest(
      'getScriptContext',
      {pageId},
    );
    const pageUrl = getRoot(self).pageMenu.getPageUrl(page);
    const {errorCode, ...result} = await scriptRunner.runScript({
      script,
      context: {...pageText, title, project, pageUrl},
      readClipboard: () => systemApi.readClipboard(),
    });
    const error = errorCode ? describeError({code: errorCode}) : result.error;
    return {target, result: {...result, error}};
  }

  async function applyEffects(effects, page, target) {
    const {editor, toasts, wikiNavigation, wikiView} = getRoot(self);
    if (wikiView.page?.pageId !== page.pageId) {
      throw new AppError('pageChanged', `Page ${page.pageId} is not open`);
    }
    // Only the page edits can fail, so they go first.
    const edits = effects.filter(({type}) => PAGE_EDIT_TYPES.includes(type));
    if (edits.length > 0) {
      await editor.sendEdit(page, 'applyScriptEdits', {target, edits});
    }
    for (const {type, text, title} of effects) {
      if (type === 'writeClipboard') {
        systemApi.writeClipboard(text);
      } else if (type === 'showToast') {
        toasts.showMessage(text);
      } else if (type === 'openPage') {
        await wikiNavigation.openPage({project: page.project, title});
      }
    }
  }

  return {
    runScript: flow(function* (script) {
      const {toasts, wikiView} = getRoot(self);
      const {page} = wikiView;
      try {
        yield enqueueRun(async () => {
          const {target, result} = await evaluateScript(script, page);
          if (result.ok) {
            await applyEffects(result.effects, page, target);
          } else {
            toasts.showMessage(result.error);
          }
        });
      } catch (error) {
        toasts.showError(error);
      }
    }),

    /** Resolves with `{ok, value, error, ms, effects}`, and applies no effect. */
    testScript: flow(function* (script) {
      try {
        return (yield evaluateScript(
          script,
          getRoot(self).wikiView.page,
        )).result;
      } catch (cause) {
        const error = describeError(cause);
        return {ok: false, value: null, error, ms: 0, effects: []};
      }
    }),
  };
});
