import {renderLine} from './line_html.js';
import {getIndentDepth} from './text.js';

const BLOCK_HEADER = /^[ \t\u3000]*(code|table):./;

/** Returns `code`, `table` or null for each line, block headers included. */
function getBlockTypes(lines) {
  let block = null;
  return lines.map(({text}, index) => {
    if (!block || getIndentDepth(text) <= block.depth) {
      const match = index > 0 && BLOCK_HEADER.exec(text);
      block = match ? {type: match[1], depth: getIndentDepth(text)} : null;
    }
    return block?.type ?? null;
  });
}

function arePropsEqual(first, second) {
  return (
    first.text === second.text &&
    first.isTitle === second.isTitle &&
    first.hasCaret === second.hasCaret &&
    first.blockType === second.blockType
  );
}

/** The children of `.lines`, keyed by line id. Only changed lines are redrawn. */
export class LineList {
  entriesById = new Map();

  constructor(element) {
    this.element = element;
  }

  render(lines, caretLineIndex) {
    this.removeDeletedLines(lines);
    const blockTypes = getBlockTypes(lines);
    let nextElement = this.element.firstChild;
    lines.forEach(({id, text}, index) => {
      const lineElement = this.updateLineElement(id, {
        text,
        isTitle: index === 0,
        hasCaret: index === caretLineIndex,
        blockType: blockTypes[index],
      });
      if (lineElement === nextElement) {
        nextElement = nextElement.nextSibling;
      } else {
        this.element.insertBefore(lineElement, nextElement);
      }
    });
  }

  removeDeletedLines(lines) {
    const lineIds = new Set(lines.map(line => line.id));
    for (const [id, {element}] of this.entriesById) {
      if (!lineIds.has(id)) {
        element.remove();
        this.entriesById.delete(id);
      }
    }
  }

  updateLineElement(id, props) {
    const entry = this.entriesById.get(id);
    if (entry && arePropsEqual(entry.props, props)) {
      return entry.element;
    }
    const element = entry?.element ?? document.createElement('div');
    element.id = `L${id}`;
    element.className = 'line';
    element.classList.toggle('line-title', props.isTitle);
    element.classList.toggle('cursor-line', props.hasCaret);
    element.innerHTML = renderLine(props);
    this.entriesById.set(id, {element, props});
    return element;
  }
}
