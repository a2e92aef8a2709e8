const {createId} = require('./ids');

const LINK = /\[([^[\]]+)\]|(?:^|\s)#(\S+)/g;
const NON_LINK_CONTENT = /^[*/$-]+ |^\/|https?:\/\/|\.icon$|^\s+$/;

function getUnixTime() {
  return Math.floor(Date.now() / 1000);
}

function createLine(text, user) {
  const time = getUnixTime();
  return {id: createId(), text, userId: user.id, created: time, updated: time};
}

class Page {
  constructor({id = createId(), title, lines}) {
    this.id = id;
    this.title = title;
    this.lines = lines;
    this.updated = getUnixTime();
    // The number of saves. A page with version 0 is a draft.
    this.version = 0;
  }

  /** Applies an `insert`, `update` or `delete` of one line. */
  applyChange({type, line, nextLineId}) {
    const targetId = type === 'insert' ? nextLineId : line.id;
    const index = this.lines.findIndex(({id}) => id === targetId);
    if (type === 'insert') {
      this.lines.splice(index === -1 ? this.lines.length : index, 0, line);
    } else if (index !== -1 && type === 'update') {
      this.lines[index] = line;
    } else if (index !== -1) {
      this.lines.splice(index, 1);
    }
  }

  incrementVersion() {
    this.version += 1;
    this.updated = getUnixTime();
  }

  getLinks() {
    const links = this.lines
      .flatMap(line => [...line.text.matchAll(LINK)])
      .map(([, content, tag]) => content ?? tag)
      .filter(link => !NON_LINK_CONTENT.test(link));
    return [...new Set(links)];
  }

  getSummary() {
    const {id, title, updated} = this;
    return {id, title, updated, links: this.getLinks()};
  }

  toJSON() {
    const {id, title, lines} = this;
    return {id, title, persistent: this.version > 0, lines};
  }
}

module.exports = {Page, createLine, getUnixTime};
