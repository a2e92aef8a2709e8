import {getRoot} from 'mobx-state-tree';
import {t} from '../locales';
import {truncateText} from '../utils/characters';
import {getPageKey} from '../utils/page_title';
import {parseTypedUrl} from '../utils/typed_input';
import {PIN_RULES, Pin} from './models/Pin';
import {createTimestamp} from './models/field_types';
import {createRecordList} from './record_list';

function buildLabel(pageTitle) {
  return truncateText(pageTitle, PIN_RULES.title.maxLength);
}

function findPagePin(pins, page) {
  return pins.find(
    ({kind, project, target}) =>
      kind === 'page' &&
      getPageKey({project, title: target}) === getPageKey(page),
  );
}

function findDuplicatePage({kind, project, target}, otherPins) {
  return kind === 'page' && findPagePin(otherPins, {project, title: target})
    ? {form: t('validation.duplicatePin')}
    : {};
}

export const Pins = createRecordList('Pins', {
  Model: Pin,
  rules: PIN_RULES,
  maxCount: 50,
  findConflicts: findDuplicatePage,
})
  .views(self => ({
    findPagePin(page) {
      return findPagePin(self.records, page);
    },
  }))
  .actions(self => ({
    togglePagePin(page) {
      const pin = self.findPagePin(page);
      if (pin) {
        self.deleteRecord(pin.id, t('pinboard.unpinned', {title: pin.title}));
        return;
      }
      self.saveRecordOrReport({
        kind: 'page',
        title: buildLabel(page.title),
        target: page.title,
        project: page.project,
        createdAt: createTimestamp(),
      });
    },
    /** Adds or updates a link pin from a form, and returns its errors. */
    saveLinkPin(fields) {
      const target = parseTypedUrl(fields.target);
      if (!target) {
        return {target: t('validation.invalidUrl'), ...self.findErrors(fields)};
      }
      if (getRoot(self).webLinks.isBodyUrl(target)) {
        return {target: t('validation.bodyUrl')};
      }
      return self.saveRecord({
        kind: 'url',
        project: '',
        createdAt: createTimestamp(),
        ...fields,
        target,
      });
    },
    /** Follows a rename on the wiki. A label that the user chose is kept. */
    renamePage(page, newTitle) {
      const pin = self.findPagePin(page);
      if (!pin) {
        return;
      }
      const existingPin = self.findPagePin({...page, title: newTitle});
      if (existingPin && existingPin !== pin) {
        self.recordsById.delete(pin.id);
        return;
      }
      if (pin.title === buildLabel(pin.target)) {
        pin.title = buildLabel(newTitle);
      }
      pin.target = newTitle;
    },
    openPin(id) {
      const {toasts, webLinks, wikiNavigation} = getRoot(self);
      const pin = self.recordsById.get(id);
      if (!pin) {
        toasts.showMessage(t('pinboard.missing'));
      } else if (pin.kind === 'page') {
        wikiNavigation.openPage({project: pin.project, title: pin.target});
      } else {
        webLinks.followLink(pin.target, {opensWikiInApp: true});
      }
    },
  }));
