import {config} from './config.js';
import {requestJson} from './requests.js';
import {buildPagePath} from './urls.js';

function assertLineArguments(text, index, maxIndex) {
  if (typeof text !== 'string' || /[\r\n]/.test(text)) {
    throw new TypeError('text must be a string without a newline.');
  }
  if (!Number.isInteger(index) || index < 0 || index > maxIndex) {
    throw new RangeError(
      `index must be from 0 to ${maxIndex}; received ${index}.`,
    );
  }
}

function copySelection(editor) {
  if (editor.hasSelection()) {
    return {start: {...editor.anchor}, end: {...editor.caret}};
  }
  // The collapsed range is unrelated to the caret.
  return config.options.isEmptySelectionNull
    ? null
    : {start: {line: 0, char: 0}, end: {line: 0, char: 0}};
}

function createPageApi(app, counters) {
  function getEditor() {
    if (!app.editor) {
      throw new Error(`Layout must be "page"; it is "${app.layout}".`);
    }
    return app.editor;
  }

  return {
    get title() {
      return app.page?.title ?? null;
    },
    get id() {
      return app.page?.id ?? null;
    },
    get lines() {
      counters.linesReadCount += 1;
      return app.page && JSON.parse(JSON.stringify(app.page.lines));
    },
    get cursor() {
      return app.editor && {...app.editor.caret, hasFocus: app.editor.hasFocus};
    },
    get selection() {
      return app.editor && copySelection(app.editor);
    },
    insertLine(text, index) {
      const editor = getEditor();
      assertLineArguments(text, index, editor.lines.length);
      editor.applyEdit(editor.page.createSplice(index, 0, [text]));
    },
    updateLine(text, index) {
      const editor = getEditor();
      assertLineArguments(text, index, editor.lines.length - 1);
      editor.applyEdit(editor.page.createSplice(index, 1, [text]));
    },
    waitForSave() {
      return app.saveQueue.waitForSave();
    },
    async show(title) {
      await app.navigate(buildPagePath(app.getProjectName(), title));
    },
  };
}

function createProjectApi(app) {
  return {
    get name() {
      return app.getProjectName();
    },
    get pages() {
      return app.titleIndex.getEntries().map(entry => ({...entry}));
    },
    async upload(blob) {
      if (!(blob instanceof Blob)) {
        throw new TypeError('blob must be a Blob.');
      }
      return requestJson(
        'files',
        {name: blob.name ?? ''},
        {method: 'POST', body: blob},
      );
    },
  };
}

/** Builds `window.cosense`. Reads of `Page.lines` are counted in `counters`. */
export function createCosenseGlobal(app, counters) {
  const {events} = app;
  return {
    get Layout() {
      return app.layout;
    },
    Page: createPageApi(app, counters),
    Project: createProjectApi(app),
    User: {
      get name() {
        return config.user?.name;
      },
    },
    on: (eventName, listener) => events.addListener(eventName, listener),
    once: (eventName, listener) =>
      events.addListener(eventName, listener, {isOnce: true}),
    off: (eventName, listener) => events.removeListener(eventName, listener),
    listenerCount: eventName => events.getSubscriptions(eventName).length,
  };
}
