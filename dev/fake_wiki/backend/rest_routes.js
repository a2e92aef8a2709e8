const {requireUser} = require('./WikiState');
const {
  HttpError,
  createJsonReply,
  createRedirect,
  dispatchRoute,
} = require('./http');

const TITLES_PER_RESPONSE = 10000;

function getCurrentUser({user}) {
  return createJsonReply(user ?? {isGuest: true});
}

function getProjects({state, user}) {
  requireUser(user);
  const projects = state.projects
    .filter(project => project.hasMember(user))
    .map(project => project.getSummary());
  return createJsonReply({projects});
}

function getProject({state, user}, projectName) {
  const project = state.authorizeProject(projectName, user);
  return createJsonReply({
    ...project.getSummary(),
    ...project.settings,
    isMember: true,
  });
}

function getPage({state, user, url}, projectName, title) {
  const project = state.authorizeProject(projectName, user);
  let page = project.findPage(title);
  if (!page && url.searchParams.get('followRename') === 'true') {
    page = project.findRenamedPage(title);
  }
  if (!page && state.missingPageStatus === 404) {
    throw new HttpError(404, 'Page not found.');
  }
  return createJsonReply(page ?? project.createDraft(title, user));
}

function getTitles({state, user, url, response}, projectName) {
  const pages = state.authorizeProject(projectName, user).getPages();
  const followingId = url.searchParams.get('followingId');
  const startIndex = pages.findIndex(page => page.id === followingId) + 1;
  const endIndex = startIndex + TITLES_PER_RESPONSE;
  response.setHeader(
    'X-Following-Id',
    endIndex < pages.length ? pages[endIndex - 1].id : '',
  );
  return createJsonReply(
    pages.slice(startIndex, endIndex).map(page => page.getSummary()),
  );
}

function getIcon() {
  return createRedirect('/assets/icon.svg');
}

function getGyazoToken({state, user}) {
  requireUser(user);
  return createJsonReply({token: state.gyazoToken});
}

// The unversioned `/api/pages/:project/:title` has no route, so it is a 404.
const REST_ROUTES = [
  ['GET', /^\/api\/users\/me$/, getCurrentUser],
  ['GET', /^\/api\/projects$/, getProjects],
  ['GET', /^\/api\/projects\/([^/]+)$/, getProject],
  ['GET', /^\/api\/pages\/v2\/([^/]+)\/(.+)$/, getPage],
  ['GET', /^\/api\/pages\/([^/]+)\/search\/titles$/, getTitles],
  ['GET', /^\/api\/pages\/[^/]+\/[^/]+\/icon$/, getIcon],
  ['GET', /^\/api\/login\/gyazo\/oauth-upload\/token$/, getGyazoToken],
];

function handleRestRequest(context) {
  const {request, response, state} = context;
  const {status, isServiceWorkerCached, isNetworkError} = state.restFault ?? {};
  if (isNetworkError) {
    request.socket.destroy();
  }
  if (isServiceWorkerCached) {
    response.setHeader('X-ServiceWorker-Cached', 'true');
  }
  if (status) {
    throw new HttpError(status, `Injected REST fault with status ${status}.`);
  }
  if (request.method !== 'GET') {
    throw new HttpError(401, 'REST writes reject cookie authentication.');
  }
  return dispatchRoute(REST_ROUTES, context);
}

module.exports = {handleRestRequest};
