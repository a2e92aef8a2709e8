import {expandPlaceholders} from './placeholders';
import {normalizeLineBreaks} from './text';

/**
 * Expands a template into the text below a page's title line. A first line
 * that equals `title` is the title line itself, so it is not repeated.
 */
export function expandPageBody(body, {now, title}) {
  const {text, cursorOffset} = expandPlaceholders(normalizeLineBreaks(body), {
    now,
    title,
  });
  const [firstLine] = text.split('\n', 1);
  if (firstLine.trim() !== title) {
    return {text, cursorOffset};
  }
  const bodyOffset = firstLine.length + 1;
  return {
    text: text.slice(bodyOffset),
    cursorOffset:
      cursorOffset === null ? null : Math.max(0, cursorOffset - bodyOffset),
  };
}
