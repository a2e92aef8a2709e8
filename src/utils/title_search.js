const KATAKANA = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Removes the differences of case, character width and kana type. */
function foldText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(KATAKANA, match =>
      String.fromCharCode(match.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[\s_]+/g, ' ')
    .trim();
}

/** Within one rank, a search keeps the order of `titles`. */
export function createTitleIndex(titles) {
  return {titles, foldedTitles: titles.map(foldText)};
}

const RANK_COUNT = 5;

function getRank({title, foldedTitle, query, phrase}) {
  if (foldedTitle === phrase) {
    return title === query.trim() ? 0 : 1;
  }
  const offset = foldedTitle.indexOf(phrase);
  if (offset === -1) {
    return 4;
  }
  return offset === 0 ? 2 : 3;
}

/**
 * Returns the indexes of up to `limit` titles that contain every term of
 * `query`: exact titles, then prefixes, then the whole phrase, then the rest.
 */
export function searchTitleIndex({titles, foldedTitles}, query, limit) {
  const phrase = foldText(query);
  // The longest term rejects the most titles.
  const [longestTerm, ...otherTerms] = phrase
    .split(' ')
    .sort((left, right) => right.length - left.length);
  const indexesByRank = Array.from({length: RANK_COUNT}, () => []);
  foldedTitles.forEach((foldedTitle, index) => {
    if (
      foldedTitle.includes(longestTerm) &&
      otherTerms.every(term => foldedTitle.includes(term))
    ) {
      const rank = getRank({title: titles[index], foldedTitle, query, phrase});
      if (indexesByRank[rank].length < limit) {
        indexesByRank[rank].push(index);
      }
    }
  });
  return indexesByRank.flat().slice(0, limit);
}
