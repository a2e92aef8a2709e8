// Endpoints for the fake's own client. The real wiki has none of them.
const {buffer} = require('node:stream/consumers');
const {requireUser} = require('./WikiState');
const {createJsonReply} = require('./http');
const {createId} = require('./ids');
const {normalizeTitle} = require('./titles');

const MAX_CARD_COUNT = 100;
const FILE_EXTENSIONS = {
  'image/gif': '.gif',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/webp': '.webp',
};

function checkSession({user}) {
  requireUser(user);
  return createJsonReply({});
}

function getSummaries({state, user}, projectName) {
  const pages = state.authorizeProject(projectName, user).getPages();
  return createJsonReply(pages.map(page => page.getSummary()));
}

function getCards({state, user, url}, projectName) {
  const query = (url.searchParams.get('query') ?? '').toLowerCase();
  const cards = state
    .authorizeProject(projectName, user)
    .getPages()
    .filter(page =>
      page.lines.some(line => line.text.toLowerCase().includes(query)),
    )
    .sort((first, second) => second.updated - first.updated)
    .slice(0, MAX_CARD_COUNT)
    .map(({title, lines}) => ({
      title,
      descriptions: lines.slice(1, 5).map(line => line.text),
    }));
  return createJsonReply(cards);
}

/** An empty `title` parameter requests the draft for `/<project>/new`. */
function getPageOrDraft({state, user, url}, projectName) {
  const project = state.authorizeProject(projectName, user);
  const title = url.searchParams.get('title') ?? '';
  const storedPage =
    project.findPage(title) ??
    project.findPage(normalizeTitle(title)) ??
    project.findRenamedPage(title);
  const page =
    title !== '' && storedPage ? storedPage : project.createDraft(title, user);
  return createJsonReply({...page.toJSON(), version: page.version});
}

function deletePage({state, hub, user, url}, projectName) {
  const project = state.authorizeProject(projectName, user);
  const page = project.pagesById.get(url.searchParams.get('id'));
  if (page) {
    project.deletePage(page);
    hub.publishDeletion(project, page);
  }
  return createJsonReply({});
}

async function uploadFile({state, user, url, request, origin}, projectName) {
  state.authorizeProject(projectName, user);
  const type = request.headers['content-type'] ?? '';
  const file = {
    url: `${origin}/files/${createId()}${FILE_EXTENSIONS[type] ?? ''}`,
    name: url.searchParams.get('name'),
    type,
    bytes: await buffer(request),
  };
  state.uploadedFiles.push({projectName, file});
  return createJsonReply({text: `[${file.url}]`, url: file.url, warnings: []});
}

const EDITOR_ROUTES = [
  ['GET', /^\/api\/fake\/[^/]+\/session$/, checkSession],
  ['GET', /^\/api\/fake\/([^/]+)\/summaries$/, getSummaries],
  ['GET', /^\/api\/fake\/([^/]+)\/cards$/, getCards],
  ['GET', /^\/api\/fake\/([^/]+)\/page$/, getPageOrDraft],
  ['DELETE', /^\/api\/fake\/([^/]+)\/page$/, deletePage],
  ['POST', /^\/api\/fake\/([^/]+)\/files$/, uploadFile],
];

module.exports = {EDITOR_ROUTES};
