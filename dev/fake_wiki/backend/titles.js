const MAX_TITLE_LENGTH = 240;

/** Two titles name the same page when their `titleLc` values are equal. */
function toTitleLc(title) {
  return title.replaceAll(' ', '_').toLowerCase();
}

/** Returns the title that the wiki derives from the text of line 0. */
function normalizeTitle(text) {
  const title = text
    .replace(/[[\]]/g, ' ')
    .replaceAll('https://', '')
    .trim()
    .replace(/\.icon$/, '')
    .slice(0, MAX_TITLE_LENGTH)
    .trim();
  return title === 'new' ? 'new_' : title || 'Untitled';
}

module.exports = {MAX_TITLE_LENGTH, normalizeTitle, toTitleLc};
