import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {AppError} from '../utils/app_error';
import {findMissingTexts, splitNoteLines} from '../utils/note_text';
import {expandPageBody} from '../utils/page_body';
import {getPageKey} from '../utils/page_title';

const SAVE_TIMEOUT_MS = 5000;
const APPEND_TIMEOUT_MS = 60000;
// Keeps a note's stored line ids below the storage's row limit.
const MAX_PAGE_LINE_COUNT = 40000;

/**
 * One attempt to append a note to its page. An attempt can end at any step, and
 * the next one adds only what the server does not have.
 */
export const NoteDelivery = types.model('NoteDelivery').actions(self => {
  const {deliveryBridge} = getEnv(self);
  // Undo can restore a note after a later one has written the same text.
  const noteIdsByLineId = new Map();

  // The wiki gives each view of a missing page its own id, and stores the second
  // one that is edited as "<title>_2".
  function isOpenAsNewPage(note) {
    const {page, pageState} = getRoot(self).wikiView;
    return (
      page?.title &&
      pageState.isPersistent === false &&
      getPageKey(page) === getPageKey(note)
    );
  }

  async function fetchSavedPage(note) {
    const {wikiNavigation, wikiView} = getRoot(self);
    const savedPage = await deliveryBridge.sendRequest('getSavedPage', {
      project: note.project,
      title: note.title,
    });
    const isEditorStale =
      savedPage &&
      isOpenAsNewPage(note) &&
      wikiView.page.pageId !== savedPage.pageId;
    if (isEditorStale && !wikiView.loadingUrl) {
      wikiNavigation.reloadPage();
    }
    return savedPage;
  }

  async function fetchAuthor(note) {
    const user = await deliveryBridge.sendRequest('getUser');
    if (!user) {
      throw new AppError('signedOut', `A guest cannot send note ${note.id}`);
    }
    if (note.accountId && note.accountId !== user.id) {
      const message = `Note ${note.id} has another accountId`;
      throw Object.assign(new AppError('otherAccount', message), {user});
    }
    const {project} = note;
    // A public project can be read, but not edited, by anyone.
    if (!(await deliveryBridge.sendRequest('getProject', {project})).isMember) {
      throw new AppError('notMember', `The user cannot edit "${project}"`);
    }
    return user;
  }

  function createBaseline(note, savedPage) {
    const lineIds = savedPage?.lines.map(line => line.id) ?? [];
    if (lineIds.length > MAX_PAGE_LINE_COUNT) {
      throw new AppError('pageTooLong', `The page has ${lineIds.length} lines`);
    }
    const template =
      !savedPage && getRoot(self).templates.getFields(note.templateId);
    const values = {now: new Date(note.createdAt), title: note.title};
    const templateText = template
      ? expandPageBody(template.body, values).text
      : '';
    return {lineIds, templateLines: splitNoteLines(templateText)};
  }

  // Without a stored baseline, a retry could not tell which lines are the note's.
  async function storeBaseline(note, savedPage) {
    const {outbox, persistence} = getRoot(self);
    const baseline = note.baseline ?? createBaseline(note, savedPage);
    outbox.setField(note.id, 'baseline', baseline);
    if (!(await persistence.saveChanges())) {
      throw new AppError('storageFailed', `Note ${note.id} is not stored`);
    }
    return baseline;
  }

  async function waitForEditor(note, savedPage) {
    const state = await getRoot(self).deliveryView.waitForState(
      ({pageId, hooks, layout}) =>
        Boolean(pageId) || hooks === 'missing' || layout === 'error-page',
    );
    if (!state.pageId) {
      const code = state.hooks === 'missing' ? 'hooksMissing' : 'offline';
      throw new AppError(code, `The hidden page has layout "${state.layout}"`);
    }
    const isDestination = savedPage
      ? state.pageId === savedPage.pageId
      : getPageKey(state) === getPageKey(note);
    if (!isDestination) {
      throw new AppError(
        'pageChanged',
        `Page ${state.pageId} is not the destination`,
      );
    }
    return state.pageId;
  }

  async function appendAndVerify(note, payload) {
    const lineIds = await deliveryBridge.sendRequest('appendLines', payload, {
      timeoutMs: APPEND_TIMEOUT_MS,
    });
    lineIds.forEach(id => noteIdsByLineId.set(id, note.id));
    // The acknowledgement can be lost, so only the server's page decides.
    await deliveryBridge
      .sendRequest('waitForSave', {}, {timeoutMs: SAVE_TIMEOUT_MS})
      .catch(() => {});
    const savedPage = await fetchSavedPage(note);
    const savedLineIds = new Set(savedPage?.lines.map(line => line.id));
    if (!lineIds.every(id => savedLineIds.has(id))) {
      throw new AppError(
        'notSaved',
        `The server lacks lines of note ${note.id}`,
      );
    }
  }

  async function attemptDelivery(note) {
    const {deliveryView, wikiView} = getRoot(self);
    deliveryView.openView(note);
    await deliveryView.waitForState(() => true);
    const user = await fetchAuthor(note);
    const savedPage = await fetchSavedPage(note);
    if (!savedPage && isOpenAsNewPage(note) && wikiView.mayHaveUnsavedEdits) {
      throw new AppError(
        'pageBeingCreated',
        `The editor is creating "${note.title}"`,
      );
    }
    const baseline = await storeBaseline(note, savedPage);
    const texts = findMissingTexts({
      expectedTexts: [...baseline.templateLines, ...splitNoteLines(note.text)],
      savedLines: (savedPage?.lines ?? []).filter(
        ({id}) => (noteIdsByLineId.get(id) ?? note.id) === note.id,
      ),
      baselineLineIds: baseline.lineIds,
      userId: user.id,
    });
    if (texts.length > 0) {
      const pageId = await waitForEditor(note, savedPage);
      const newPageTitle = savedPage ? null : note.title;
      await appendAndVerify(note, {pageId, texts, newPageTitle});
    }
  }

  return {
    /** Resolves once the server's page has all the lines of the note `id`. */
    deliverNote: flow(function* (id) {
      const {deliveryView, outbox} = getRoot(self);
      try {
        yield attemptDelivery(outbox.getFields(id));
      } catch (error) {
        // The page would otherwise send its unsaved lines during the next attempt.
        deliveryView.closeView();
        throw error;
      }
    }),
  };
});
