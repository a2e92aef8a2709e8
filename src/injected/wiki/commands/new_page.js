import {AppError} from '../../../utils/app_error';
import {createEditHandler} from '../editor/edit_queue';
import {prepareInsertion, spliceLines, writeLastLines} from '../editor/writing';
import {getProjectName, hasPageTitle, readPage} from '../site/cosense_api';
import {getPageStatus} from '../site/rest_api';

function createPageExistsError(title) {
  return new AppError('pageExists', `Page "${title}" already exists`);
}

function readEmptyPage({title}) {
  if (!hasPageTitle(title)) {
    throw new AppError('pageChanged', `The open page is not titled "${title}"`);
  }
  const page = readPage();
  if (page.lines.slice(1).some(line => line.text !== '')) {
    throw createPageExistsError(title);
  }
  return page;
}

const checkEmptyPage = createEditHandler(readEmptyPage);

/** The wiki takes a new page's title from its URL, where `_` means a space. */
export function writeExactTitle(page, title) {
  return spliceLines(page, {index: 0, count: 1, texts: [title]});
}

const writeBody = createEditHandler(async ({title, insertion}) => {
  await writeExactTitle(readEmptyPage({title}), title);
  await writeLastLines(readEmptyPage({title}), insertion, 1);
});

export async function fillNewPage({pageId, title, ...body}, deadline) {
  const insertion = prepareInsertion(body);
  await checkEmptyPage({pageId, title}, deadline);
  // The editor also looks empty when it was loaded from a stale cache.
  const {exists} = await getPageStatus({project: getProjectName(), title});
  if (exists) {
    throw createPageExistsError(title);
  }
  await writeBody({pageId, title, insertion}, deadline);
}
