import {normalizeLineBreaks} from './text';
import {isWebUrl} from './wiki_url';

/** Returns the text of a `note` link. A shared URL with a title becomes a link. */
export function formatSharedText({text = '', title = ''}) {
  const label = title.replace(/[[\]\s]+/g, ' ').trim();
  const url = text.trim();
  if (label && isWebUrl(url) && !/\s/.test(url)) {
    return `[${url.replace(/[[\]]/g, encodeURIComponent)} ${label}]`;
  }
  const hasOwnTitle = label !== '' && !text.includes(title.trim());
  return normalizeLineBreaks(hasOwnTitle ? `${title.trim()}\n${text}` : text);
}

/** Returns the lines of `text`, without blank lines at either end. */
export function splitNoteLines(text) {
  const lines = normalizeLineBreaks(text).split('\n');
  const hasText = lines.map(line => line.trim() !== '');
  return lines.slice(hasText.indexOf(true), hasText.lastIndexOf(true) + 1);
}

/**
 * Returns the `expectedTexts` that an earlier attempt has not written. Only the
 * user's own lines that are not in `baselineLineIds` can come from an attempt.
 */
export function findMissingTexts({
  expectedTexts,
  savedLines,
  baselineLineIds,
  userId,
}) {
  const oldLineIds = new Set(baselineLineIds);
  const counts = new Map();
  for (const line of savedLines.slice(1)) {
    if (!oldLineIds.has(line.id) && (line.userId ?? userId) === userId) {
      counts.set(line.text, (counts.get(line.text) ?? 0) + 1);
    }
  }
  // Blank lines alone are more likely the user's other edits than an attempt.
  if (!expectedTexts.some(text => text.trim() !== '' && counts.has(text))) {
    return expectedTexts;
  }
  return expectedTexts.filter(text => {
    const count = counts.get(text) ?? 0;
    counts.set(text, count - 1);
    return count <= 0;
  });
}
