const segmenter = new Intl.Segmenter(undefined, {granularity: 'grapheme'});
// ASCII, kana and common kanji: one grapheme cluster for each UTF-16 unit.
const SIMPLE_TEXT =
  /^[\t -~\u3000-\u3029\u3041-\u3096\u30a0-\u30ff\u4e00-\u9fff]*$/;

export function splitGraphemes(text) {
  return SIMPLE_TEXT.test(text)
    ? text.split('')
    : Array.from(segmenter.segment(text), ({segment}) => segment);
}

export function countGraphemes(text) {
  return splitGraphemes(text).length;
}

/** Returns the text before and after the grapheme index `char`. */
export function splitText(text, char) {
  const graphemes = splitGraphemes(text);
  return [graphemes.slice(0, char).join(''), graphemes.slice(char).join('')];
}

export function getIndentDepth(text) {
  return /^[ \t\u3000]*/.exec(text)[0].length;
}
