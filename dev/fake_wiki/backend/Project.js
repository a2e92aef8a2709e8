const {Page, createLine, getUnixTime} = require('./Page');
const {createId} = require('./ids');
const {MAX_TITLE_LENGTH, normalizeTitle, toTitleLc} = require('./titles');

class Project {
  constructor({name, displayName, members}) {
    this.id = createId();
    this.name = name;
    this.displayName = displayName;
    this.members = members;
    this.updated = getUnixTime();
    this.settings = {uploadImageTo: 'gyazo', gyazoTeamsName: null};
    this.pagesById = new Map();
    this.pageIdsByTitleLc = new Map();
    this.pageIdsByOldTitleLc = new Map();
    this.deletedPageIds = new Set();
  }

  hasMember(user) {
    return this.members.includes(user);
  }

  getSummary() {
    const {id, name, displayName, updated} = this;
    return {id, name, displayName, updated};
  }

  getPages() {
    return [...this.pagesById.values()];
  }

  findPage(title) {
    return this.pagesById.get(this.pageIdsByTitleLc.get(toTitleLc(title)));
  }

  findRenamedPage(oldTitle) {
    const pageId = this.pageIdsByOldTitleLc.get(toTitleLc(oldTitle));
    return this.pagesById.get(pageId);
  }

  /** Returns a page that is not stored. Each call gives it a new id. */
  createDraft(titleText, user) {
    const title = normalizeTitle(titleText);
    const titleLine = createLine(titleText === '' ? '' : title, user);
    return new Page({title, lines: [titleLine]});
  }

  addPage(page) {
    this.pagesById.set(page.id, page);
    this.pageIdsByTitleLc.set(toTitleLc(page.title), page.id);
  }

  deletePage(page) {
    this.pagesById.delete(page.id);
    this.pageIdsByTitleLc.delete(toTitleLc(page.title));
    this.deletedPageIds.add(page.id);
  }

  /** Stores `page` under the title that its line 0 yields. */
  assignTitle(page) {
    if (this.pagesById.has(page.id)) {
      this.pageIdsByTitleLc.delete(toTitleLc(page.title));
      this.pageIdsByOldTitleLc.set(toTitleLc(page.title), page.id);
    }
    const baseTitle = normalizeTitle(page.lines[0].text);
    page.title = baseTitle;
    for (let number = 2; this.findPage(page.title); number += 1) {
      const suffix = `_${number}`;
      page.title =
        baseTitle.slice(0, MAX_TITLE_LENGTH - suffix.length) + suffix;
    }
    this.addPage(page);
  }

  /** Applies line changes. A draft is stored, and a new line 0 renames. */
  saveChanges(page, changes) {
    const previousTitleText = page.lines[0].text;
    changes.forEach(change => page.applyChange(change));
    if (page.version === 0 || page.lines[0].text !== previousTitleText) {
      this.assignTitle(page);
    }
    page.incrementVersion();
    this.updated = page.updated;
  }
}

module.exports = {Project};
