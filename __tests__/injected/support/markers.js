// Tests write the caret as `|`, and the other end of a selection as `^`.

function splitGraphemes(text) {
  return Array.from(new Intl.Segmenter().segment(text), part => part.segment);
}

export function removeMarkers(text) {
  return text.replace(/[|^]/g, '');
}

/** Returns the `{line, char}` of `marker`, or null. */
export function findMarker(markedLines, marker) {
  const line = markedLines.findIndex(text => text.includes(marker));
  if (line === -1) {
    return null;
  }
  const [prefix] = markedLines[line].split(marker);
  return {line, char: splitGraphemes(removeMarkers(prefix)).length};
}

export function addMarkers(lines, {cursor, selection}) {
  const characters = lines.map(text => [...splitGraphemes(text), '']);
  const addMarker = ({line, char}, marker) => {
    characters[line][char] = marker + characters[line][char];
  };
  if (cursor.hasFocus) {
    addMarker(cursor, '|');
  }
  if (JSON.stringify(selection?.start) !== JSON.stringify(selection?.end)) {
    addMarker(selection.start, '^');
  }
  return characters.map(line => line.join(''));
}
