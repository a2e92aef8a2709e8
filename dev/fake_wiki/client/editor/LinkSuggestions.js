import {escapeHtml} from '../html.js';
import {toTitleLc} from '../urls.js';
import {countGraphemes} from './text.js';
import {replaceRange} from './text_commands.js';

const MAX_SUGGESTION_COUNT = 5;

/** The `.popup-menu` of titles that match the brackets around the caret. */
export class LinkSuggestions {
  container = document.querySelector('#editor .popup-container');

  constructor(editor, titleIndex) {
    this.editor = editor;
    this.titleIndex = titleIndex;
  }

  addListeners() {
    this.container.addEventListener('mousedown', event => {
      event.preventDefault();
      if (event.target.matches('.button')) {
        this.completeLink(event.target.textContent);
      }
    });
  }

  /** Returns the content and range of the brackets around the caret, or null. */
  findBrackets() {
    const {line, char} = this.editor.caret;
    const [prefix, suffix] = this.editor.splitLineAt({line, char});
    const head = /\[[^[\]]*$/.exec(prefix)?.[0];
    const tail = /^[^[\]]*\]/.exec(suffix)?.[0];
    if (!head || !tail) {
      return null;
    }
    return {
      content: (head + tail).slice(1, -1),
      start: {line, char: char - countGraphemes(head)},
      end: {line, char: char + countGraphemes(tail)},
    };
  }

  getTitles() {
    const query = toTitleLc(this.findBrackets()?.content ?? '');
    if (query === '' || !this.editor.hasFocus || this.editor.hasSelection()) {
      return [];
    }
    return this.titleIndex
      .getEntries()
      .filter(({titleLc}) => titleLc !== query && titleLc.includes(query))
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({title}) => title);
  }

  completeLink(title) {
    replaceRange(this.editor, this.findBrackets(), `[${title}]`);
  }

  render(top) {
    const buttons = this.getTitles()
      .map(title => `<div class="button">${escapeHtml(title)}</div>`)
      .join('');
    this.container.innerHTML =
      buttons &&
      `<div class="popup-menu" style="top: ${top}px">${buttons}</div>`;
  }
}
