import {spliceLines} from '../editor/writing';
import {readPage} from '../site/cosense_api';
import {fetchPage} from '../site/rest_api';
import {writeExactTitle} from './new_page';

/** Resolves to the server's `{pageId, lines}`, or null for a missing page. */
export async function getSavedPage({project, title}) {
  const page = await fetchPage({project, title, followsRename: true});
  return (
    page && {
      pageId: page.id,
      lines: page.lines.map(({id, text, userId}) => ({id, text, userId})),
    }
  );
}

/**
 * Appends `texts` without focusing the editor, and resolves to their line ids.
 * `newPageTitle` is given when the page does not exist yet.
 */
export async function appendLines({texts, newPageTitle}) {
  if (newPageTitle) {
    await writeExactTitle(readPage(), newPageTitle);
  }
  const page = readPage();
  const index = page.lines.length;
  const writtenPage = await spliceLines(page, {index, count: 0, texts});
  return writtenPage.lines.slice(index).map(line => line.id);
}
