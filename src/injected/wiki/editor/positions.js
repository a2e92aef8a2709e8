// Commands use positions, `{line, offset}`, where `offset` is in UTF-16 units.
// The wiki uses points, `{line, char}`, where `char` counts grapheme clusters.
import {getSelectionPoints} from '../site/cosense_api';
import {getRenderedCharacters} from '../site/editor_dom';

const charactersByLine = new WeakMap();

/** Space, tab and U+3000 are one level each. */
export function getIndent(text) {
  return text.match(/^\s*/)[0];
}

function segmentLine({id, text}) {
  if (/^[\t -~]*$/.test(text)) {
    return text.split('');
  }
  // Where the DOM shows the source text, it gives the wiki's own segmentation,
  // which can differ from the browser's. Indents are rendered as padding.
  const indent = getIndent(text);
  const rendered = [
    ...indent,
    ...getRenderedCharacters(id).slice(indent.length),
  ];
  return rendered.join('') === text
    ? rendered.filter(character => character !== '')
    : Array.from(new Intl.Segmenter().segment(text), part => part.segment);
}

/** Splits a snapshot's `line` into the units that the wiki counts. */
export function splitCharacters(line) {
  if (!charactersByLine.has(line)) {
    charactersByLine.set(line, segmentLine(line));
  }
  return charactersByLine.get(line);
}

export function convertToPoint(lines, {line, offset}) {
  const characters = splitCharacters(lines[line]);
  let char = 0;
  for (let length = 0; length < offset && char < characters.length; char++) {
    length += characters[char].length;
  }
  return {line, char};
}

function convertToPosition(lines, {line, char}) {
  // Another user can delete the line of an unfocused caret.
  if (line >= lines.length) {
    return getLineEnd(lines, lines.length - 1);
  }
  const characters = splitCharacters(lines[line]);
  return {line, offset: characters.slice(0, char).join('').length};
}

export function getLineEnd(lines, line) {
  return {line, offset: lines[line].text.length};
}

/** Returns the position after `text` when it is written at `start`. */
export function advancePosition(start, text) {
  const parts = text.split('\n');
  const lastLength = parts[parts.length - 1].length;
  return {
    line: start.line + parts.length - 1,
    offset: parts.length === 1 ? start.offset + lastLength : lastLength,
  };
}

/** `head` is the end with the caret; `start` and `end` are in page order. */
export function createRange(anchor, head = anchor) {
  const order = anchor.line - head.line || anchor.offset - head.offset;
  const [start, end] = order <= 0 ? [anchor, head] : [head, anchor];
  return {anchor, head, start, end, isCollapsed: order === 0};
}

export function mapRange({anchor, head}, mapPosition) {
  return createRange(mapPosition(anchor), mapPosition(head));
}

/** Returns the wiki's selection, or its caret as a collapsed range. */
export function readSelection(lines) {
  return mapRange(getSelectionPoints(), point =>
    convertToPosition(lines, point),
  );
}

export function getTexts(lines) {
  return lines.map(line => line.text);
}

/** Returns the whole lines that `range` touches. */
export function getRangeLines(lines, {start, end}) {
  return lines.slice(start.line, end.line + 1);
}

export function getRangeText(lines, range) {
  const text = getTexts(getRangeLines(lines, range)).join('\n');
  const tailLength = lines[range.end.line].text.length - range.end.offset;
  return text.slice(range.start.offset, text.length - tailLength);
}
