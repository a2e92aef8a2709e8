import {escapeHtml} from '../html.js';
import {splitGraphemes} from './text.js';

/** Turns consecutive pieces of one line's text into `span.char-index.c-N`. */
export class CharacterWriter {
  nextIndex = 0;
  // Negative when the previous piece ended inside a grapheme cluster.
  remainingLength = 0;

  constructor(lineText) {
    this.graphemes = splitGraphemes(lineText);
  }

  /** Returns the indexes of the grapheme clusters that start in `piece`. */
  consumeIndexes(piece) {
    const indexes = [];
    this.remainingLength += piece.length;
    while (this.remainingLength > 0) {
      indexes.push(this.nextIndex);
      this.remainingLength -= this.graphemes[this.nextIndex].length;
      this.nextIndex += 1;
    }
    return indexes;
  }

  writeVisibleText(piece) {
    return this.consumeIndexes(piece)
      .map(index => {
        const content = escapeHtml(this.graphemes[index]);
        return `<span class="char-index c-${index}">${content}</span>`;
      })
      .join('');
  }

  /** Returns one zero-width span that carries the class of every character. */
  writeCollapsedText(piece) {
    const classes = this.consumeIndexes(piece)
      .map(index => `c-${index}`)
      .join(' ');
    return (
      classes &&
      `<span class="${classes} char-index empty-char-index">\u200b</span>`
    );
  }
}
