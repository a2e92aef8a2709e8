import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {describeError, t} from '../locales';
import {expandPageBody} from '../utils/page_body';
import {getPageKey} from '../utils/page_title';
import {MAX_INSERT_LENGTH} from '../utils/text';
import {describeTitleError} from './models/field_rules';

// The `templateId` of "This page" in a duplicate.
export const COPIED_PAGE_ID = 'copiedPage';

const FILL_TIMEOUT_MS = 60000;

function getTarget({project, title}) {
  return {project, title: title.trim()};
}

export const NewPage = types.model('NewPage').actions(self => {
  function buildBody({templateId, copiedBody, title}) {
    if (templateId === COPIED_PAGE_ID) {
      return {text: copiedBody, cursorOffset: null};
    }
    const template = getRoot(self).templates.getFields(templateId);
    return expandPageBody(template?.body ?? '', {
      now: new Date(),
      title: title.trim(),
    });
  }

  return {
    /** Opens a page that does not exist, and writes `{text, cursorOffset}` to it. */
    openAndFillPage: flow(function* (target, body) {
      const {editor, wikiNavigation, wikiView} = getRoot(self);
      if (!(yield wikiNavigation.openPage(target))) {
        return;
      }
      const isTargetShown = () =>
        Boolean(wikiView.page?.title) &&
        getPageKey(wikiView.page) === getPageKey(target);
      const {navigationCount} = wikiNavigation;
      const isSuperseded = () =>
        wikiNavigation.navigationCount !== navigationCount;
      yield wikiNavigation.waitForLoad(
        () => isSuperseded() || (isTargetShown() && !wikiView.loadingUrl),
      );
      if (isSuperseded()) {
        return;
      }
      yield editor.sendEdit(
        wikiView.page,
        'fillNewPage',
        {title: target.title, ...body},
        {timeoutMs: FILL_TIMEOUT_MS},
      );
    }),

    /**
     * `form` is `{project, title, templateId, copiedBody}`. Resolves null if the
     * page can be created, else `{errors, existingPage}`.
     */
    checkForm: flow(function* (form) {
      const target = getTarget(form);
      const titleError = describeTitleError(target.title);
      if (titleError) {
        return {errors: {title: titleError}};
      }
      if (buildBody(form).text.length > MAX_INSERT_LENGTH) {
        return {errors: {form: t('errors.textTooLong')}};
      }
      try {
        const {wikiNavigation} = getRoot(self);
        const status = yield wikiNavigation.queryWiki('getPageStatus', target);
        return status.exists
          ? {errors: {title: t('errors.pageExists')}, existingPage: target}
          : null;
      } catch (error) {
        return {errors: {form: describeError(error)}};
      }
    }),

    // The form closes first, because a covered web view does not render.
    createPage: flow(function* (form) {
      try {
        yield self.openAndFillPage(getTarget(form), buildBody(form));
      } catch (error) {
        getRoot(self).toasts.showError(error);
        getEnv(self).navigator.showScreen('NewPage', form);
      }
    }),
  };
});
