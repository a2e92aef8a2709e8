import {config} from '../config.js';
import {createId} from '../ids.js';

function createLine(text) {
  const time = Math.floor(Date.now() / 1000);
  const userId = config.user.id;
  return {id: createId(), text, userId, created: time, updated: time};
}

/**
 * The open page's lines. A change is `{type, line, nextLineId}`: `type` is
 * `insert`, `update` or `delete`, and only an insert has `nextLineId`. Changes
 * name lines by id, so they stay valid after another user's edit.
 */
export class PageModel {
  constructor({id, title, persistent, version, lines}) {
    this.id = id;
    this.title = title;
    this.isPersistent = persistent;
    this.loadedVersion = version;
    this.lines = lines;
    // The server does not store drafts, so it creates the page from this line.
    this.initialTitleLine = lines[0];
  }

  findLineIndex(lineId) {
    return lineId ? this.lines.findIndex(line => line.id === lineId) : -1;
  }

  /**
   * Returns the changes that replace `deleteCount` lines at `startIndex` with
   * `texts`. Replaced lines keep their ids.
   */
  createSplice(startIndex, deleteCount, texts) {
    const oldLines = this.lines.slice(startIndex, startIndex + deleteCount);
    const nextLineId = this.lines[startIndex + deleteCount]?.id;
    const writes = texts.flatMap((text, index) => {
      const oldLine = oldLines[index];
      if (!oldLine) {
        return [{type: 'insert', line: createLine(text), nextLineId}];
      }
      const line = {
        ...createLine(text),
        id: oldLine.id,
        created: oldLine.created,
      };
      return text === oldLine.text ? [] : [{type: 'update', line}];
    });
    const deletions = oldLines
      .slice(texts.length)
      .map(line => ({type: 'delete', line}));
    return [...writes, ...deletions];
  }

  /** Applies `changes`, and returns the changes that revert them. */
  applyChanges(changes) {
    return changes
      .map(change => this.applyChange(change))
      .filter(Boolean)
      .reverse();
  }

  /** Returns the inverse change, or null if the line no longer exists. */
  applyChange({type, line, nextLineId}) {
    if (type === 'insert') {
      const nextIndex = this.findLineIndex(nextLineId);
      this.lines.splice(
        nextIndex === -1 ? this.lines.length : nextIndex,
        0,
        line,
      );
      return {type: 'delete', line};
    }
    const index = this.findLineIndex(line.id);
    if (index === -1) {
      return null;
    }
    const oldLine = this.lines[index];
    if (type === 'update') {
      this.lines[index] = line;
      return {type: 'update', line: oldLine};
    }
    this.lines.splice(index, 1);
    return {type: 'insert', line: oldLine, nextLineId: this.lines[index]?.id};
  }

  /** Takes the server's `lines`, which may include some of `pendingChanges`. */
  resetLines(lines, pendingChanges) {
    this.lines = lines;
    for (const change of pendingChanges) {
      const isSavedInsert =
        change.type === 'insert' && this.findLineIndex(change.line.id) !== -1;
      if (!isSavedInsert) {
        this.applyChange(change);
      }
    }
  }
}
