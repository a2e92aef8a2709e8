import dayjs from 'dayjs';

const PLACEHOLDER =
  /\{(?:(cursor|title)|(date|time|yesterday|tomorrow)(?::([^{}\n]+))?)\}/g;
const DAY_OFFSETS = {yesterday: -1, date: 0, time: 0, tomorrow: 1};

function formatDate(now, name, format) {
  const defaultFormat = name === 'time' ? 'HH:mm' : 'YYYY-MM-DD';
  return dayjs(now)
    .add(DAY_OFFSETS[name], 'day')
    .format(format ?? defaultFormat);
}

/**
 * Expands in one pass, so inserted values stay literal. `cursorOffset` is the
 * UTF-16 offset of the first `{cursor}` in the result, or null.
 */
export function expandPlaceholders(text, {now, title}) {
  let output = '';
  let cursorOffset = null;
  let inputOffset = 0;
  for (const match of text.matchAll(PLACEHOLDER)) {
    const [placeholder, name, dateName, format] = match;
    output += text.slice(inputOffset, match.index);
    inputOffset = match.index + placeholder.length;
    if (name === 'cursor') {
      cursorOffset ??= output.length;
    } else if (name === 'title') {
      output += title ?? placeholder;
    } else {
      output += formatDate(now, dateName, format);
    }
  }
  return {text: output + text.slice(inputOffset), cursorOffset};
}
