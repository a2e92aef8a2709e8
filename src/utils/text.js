// The wiki may truncate a longer insertion.
export const MAX_INSERT_LENGTH = 50000;

export function normalizeLineBreaks(text) {
  return text.replace(/\r\n?/g, '\n');
}
