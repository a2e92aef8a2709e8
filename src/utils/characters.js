// Hermes has no Intl.Segmenter. This pattern covers the clusters that users
// type: flags, keycaps, skin tones, joined emoji and combining marks.
const MODIFIERS =
  '[\\u0300-\\u036f\\u20d0-\\u20ff\\u3099\\u309a\\ufe00-\\ufe0f\\uff9e\\uff9f\\u{1f3fb}-\\u{1f3ff}\\u{e0020}-\\u{e01ef}]*';
const CHARACTER = new RegExp(
  `[\\u{1f1e6}-\\u{1f1ff}]{2}|[^]${MODIFIERS}(?:\\u200d[^]${MODIFIERS})*`,
  'gu',
);

/** Splits `text` into the characters that a reader sees. */
export function splitCharacters(text) {
  return text.match(CHARACTER) ?? [];
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Shortens `text` to `maxLength` code points, the ellipsis included. */
export function truncateText(text, maxLength) {
  // A code point has at most two units, so a huge text is never split whole.
  const codePoints = Array.from(text.slice(0, 2 * maxLength + 1));
  if (codePoints.length <= maxLength) {
    return text;
  }
  const prefix = codePoints.slice(0, maxLength).join('');
  return `${splitCharacters(prefix).slice(0, -1).join('')}…`;
}

/** Returns the start of `text` on one line, for a list row. */
export function buildPreview(text) {
  return truncateText(text.slice(0, 400).trim().replace(/\s+/g, ' '), 120);
}
