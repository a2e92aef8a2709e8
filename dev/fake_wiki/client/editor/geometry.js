// Converts between positions and viewport coordinates, by measuring the DOM.

/** Returns a box for each character span, with the range `[start, end)`. */
function measureSpans(lineElement) {
  return Array.from(lineElement.querySelectorAll('.char-index'), span => {
    const indexes = span.className.match(/\d+/g).map(Number);
    const {left, right, top, bottom} = span.getBoundingClientRect();
    return {
      left,
      right,
      top,
      bottom,
      start: indexes[0],
      end: indexes.at(-1) + 1,
    };
  });
}

/** Returns the line's visual rows, each a non-empty array of boxes. */
function measureRows(lineElement) {
  const rows = [];
  for (const box of measureSpans(lineElement)) {
    const previousBox = rows.at(-1)?.at(-1);
    if (!previousBox || (box.top + box.bottom) / 2 > previousBox.bottom) {
      rows.push([]);
    }
    rows.at(-1).push(box);
  }
  if (rows.length === 0) {
    const {left, top, bottom} = lineElement.firstChild.getBoundingClientRect();
    rows.push([{left, right: left, top, bottom, start: 0, end: 0}]);
  }
  return rows;
}

function findRowByChar(rows, char) {
  return rows.find(row => char < row.at(-1).end) ?? rows.at(-1);
}

function findCharInRow(rows, row, x) {
  const box = row.find(({left, right}) => x <= (left + right) / 2);
  if (box) {
    return box.start;
  }
  // The end of a wrapped row is the start of the next one, so stop before it.
  return row === rows.at(-1) ? row.at(-1).end : row.at(-1).start;
}

/** Returns the index of the line at `y`, or of the nearest line. */
function findLineIndex({children}, y) {
  let low = 0;
  let high = children.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (y < children[middle].getBoundingClientRect().bottom) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

export function findPositionAtPoint(linesElement, x, y) {
  const line = findLineIndex(linesElement, y);
  const rows = measureRows(linesElement.children[line]);
  const row = rows.find((boxes, index) => {
    const nextRow = rows[index + 1];
    return !nextRow || y < (boxes.at(-1).bottom + nextRow[0].top) / 2;
  });
  return {line, char: findCharInRow(rows, row, x)};
}

/** Returns `{left, top, bottom}` of a caret at the position. */
export function measureCaret(linesElement, {line, char}) {
  const row = findRowByChar(measureRows(linesElement.children[line]), char);
  const box = row.find(({end}) => char < end) ?? row.at(-1);
  const left = char < box.end ? box.left : box.right;
  return {left, top: box.top, bottom: box.bottom};
}

/** Returns the position one visual row away in `direction` (-1 or 1). */
export function findAdjacentRowPosition(linesElement, position, direction) {
  const {left} = measureCaret(linesElement, position);
  const rows = measureRows(linesElement.children[position.line]);
  const row =
    rows[rows.indexOf(findRowByChar(rows, position.char)) + direction];
  if (row) {
    return {line: position.line, char: findCharInRow(rows, row, left)};
  }
  const line = position.line + direction;
  if (!linesElement.children[line]) {
    return position;
  }
  const adjacentRows = measureRows(linesElement.children[line]);
  const adjacentRow = adjacentRows.at(direction < 0 ? -1 : 0);
  return {line, char: findCharInRow(adjacentRows, adjacentRow, left)};
}

/** Returns the boxes that cover an ordered range: one, or three across rows. */
export function measureRange(linesElement, range) {
  const start = measureCaret(linesElement, range.start);
  const end = measureCaret(linesElement, range.end);
  if ((end.top + end.bottom) / 2 < start.bottom) {
    return [{...start, right: end.left}];
  }
  const {left, right} = linesElement.getBoundingClientRect();
  return [
    {...start, right},
    {left, right, top: start.bottom, bottom: end.top},
    {...end, left, right: end.left},
  ];
}
