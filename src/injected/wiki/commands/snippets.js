import {expandPlaceholders} from '../../../utils/placeholders';
import {readEditor} from '../editor/focus';
import {createRange} from '../editor/positions';
import {prepareInsertion, replaceRange} from '../editor/writing';
import {getPageTitle} from '../site/cosense_api';

// Japanese has no spaces between words, so only Latin words have boundaries.
const LATIN_WORD_CHARACTER = /^[\p{Script=Latin}\d_\u0300-\u036f]$/u;

// Ordered by trigger length, the longest first.
let activeSnippets = [];

export function setSnippets({snippets}) {
  activeSnippets = [...snippets].sort(
    (left, right) => right.trigger.length - left.trigger.length,
  );
}

function endsWithTrigger(text, trigger) {
  const previousCharacter = text.charAt(text.length - trigger.length - 1);
  const isWordTail =
    LATIN_WORD_CHARACTER.test(previousCharacter) &&
    LATIN_WORD_CHARACTER.test(trigger[0]);
  return text.endsWith(trigger) && !isWordTail;
}

function findSnippet({page, selection}) {
  if (!selection?.isCollapsed) {
    return undefined;
  }
  const {line, offset} = selection.head;
  const text = page.lines[line].text.slice(0, offset);
  return activeSnippets.find(({trigger}) => endsWithTrigger(text, trigger));
}

export function hasSnippetMatch() {
  return activeSnippets.length > 0 && findSnippet(readEditor()) !== undefined;
}

/** Resolves to whether a trigger precedes the caret. */
export async function expandSnippet() {
  const editor = readEditor();
  const snippet = findSnippet(editor);
  if (!snippet) {
    return false;
  }
  const caret = editor.selection.head;
  const triggerStart = {
    ...caret,
    offset: caret.offset - snippet.trigger.length,
  };
  const expansion = expandPlaceholders(snippet.expansion, {
    now: new Date(),
    title: getPageTitle(),
  });
  await replaceRange(
    editor.page,
    createRange(caret, triggerStart),
    prepareInsertion(expansion),
  );
  return true;
}
