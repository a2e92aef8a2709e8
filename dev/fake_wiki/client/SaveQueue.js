import {createId} from './ids.js';

// An edit is lost if the document unloads within this time.
const SAVE_DELAY_MS = 40;

/** Line changes that the server has not acknowledged, for any page. */
export class SaveQueue {
  clientId = createId();
  entries = [];
  lastSequence = 0;
  sentSequence = 0;
  saveResolvers = [];
  isSendScheduled = false;

  constructor(connection) {
    this.connection = connection;
  }

  addChanges(page, changes) {
    for (const change of changes) {
      this.lastSequence += 1;
      this.entries.push({
        page,
        change: {...change, sequence: this.lastSequence},
      });
    }
    if (!this.isSendScheduled) {
      this.isSendScheduled = true;
      setTimeout(() => {
        this.isSendScheduled = false;
        this.sendChangesAfter(this.sentSequence);
      }, SAVE_DELAY_MS);
    }
  }

  getChanges(pageId) {
    return this.entries
      .filter(({page}) => page.id === pageId)
      .map(({change}) => change);
  }

  /** Sends one commit for each run of changes to the same page. */
  sendChangesAfter(sequence) {
    const commits = [];
    const entries = this.entries.filter(
      ({change}) => change.sequence > sequence,
    );
    for (const {page, change} of entries) {
      if (commits.at(-1)?.pageId !== page.id) {
        commits.push({
          type: 'commit',
          clientId: this.clientId,
          pageId: page.id,
          titleLine: page.initialTitleLine,
          changes: [],
        });
      }
      commits.at(-1).changes.push(change);
    }
    commits.forEach(commit => this.connection.sendMessage(commit));
    this.sentSequence = this.lastSequence;
  }

  acknowledgeChanges(sequence) {
    this.entries = this.entries.filter(
      ({change}) => change.sequence > sequence,
    );
    if (this.entries.length === 0) {
      this.saveResolvers.splice(0).forEach(resolve => resolve());
    }
  }

  waitForSave() {
    return this.entries.length === 0
      ? Promise.resolve()
      : new Promise(resolve => this.saveResolvers.push(resolve));
  }
}
