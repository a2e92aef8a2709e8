// Every REST path. See docs/wiki_contract.md. Paths are relative, because the
// wiki has two hosts.
import {AppError} from '../../../utils/app_error';
import {buildPageUrl, encodeUrlComponent} from '../../../utils/wiki_url';

const STATUS_ERROR_CODES = {401: 'signedOut', 403: 'notMember'};

let isPageRouteVerified = false;

async function fetchResponse(path) {
  try {
    const response = await fetch(path, {cache: 'no-store'});
    return {response, text: await response.text()};
  } catch (error) {
    throw new AppError('offline', `GET ${path} failed: ${error.message}`);
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Resolves to the server's current `{body, headers}`, if `isValid(body)`. */
async function fetchJsonResponse(path, isValid) {
  const {response, text} = await fetchResponse(path);
  if (response.headers.has('x-serviceworker-cached')) {
    throw new AppError('offline', `GET ${path} was answered from a cache`);
  }
  const body = parseJson(text);
  if (response.ok && body !== null && isValid(body)) {
    return {body, headers: response.headers};
  }
  const isNotFound = response.status === 404 && body?.name === 'NotFoundError';
  const code = isNotFound ? 'notFound' : STATUS_ERROR_CODES[response.status];
  throw new AppError(
    code ?? 'serverError',
    `GET ${path} returned status ${response.status} and no expected body`,
  );
}

async function fetchJson(path, isValid) {
  return (await fetchJsonResponse(path, isValid)).body;
}

export async function getUser() {
  const user = await fetchJson(
    '/api/users/me',
    body => body.isGuest || typeof body.id === 'string',
  );
  return user.isGuest ? null : {id: user.id, name: user.name};
}

function getProjectNames({name, displayName}) {
  return {name, displayName: displayName || name};
}

export async function getProjects() {
  const {projects} = await fetchJson('/api/projects', body =>
    Array.isArray(body.projects),
  );
  return projects
    .sort((left, right) => right.updated - left.updated)
    .map(getProjectNames);
}

export async function getProject({project}) {
  const details = await fetchJson(
    `/api/projects/${encodeUrlComponent(project)}`,
    body => typeof body.name === 'string',
  );
  return {
    ...getProjectNames(details),
    isMember: details.isMember === true,
    // The published type definitions spell this field `uploadImaegTo`.
    uploadImageTo: details.uploadImageTo ?? details.uploadImaegTo ?? null,
    gyazoTeamsName: details.gyazoTeamsName ?? null,
  };
}

export async function getGyazoToken({teamName}) {
  const query = teamName
    ? `?gyazoTeamsName=${encodeUrlComponent(teamName)}`
    : '';
  const {token} = await fetchJson(
    `/api/login/gyazo/oauth-upload/token${query}`,
    () => true,
  );
  if (!token) {
    throw new AppError('gyazoNotConnected', 'The response has no token');
  }
  return token;
}

function buildTitlesPath(project) {
  return `/api/pages/${encodeUrlComponent(project)}/search/titles`;
}

/** Resolves to `{title, updated}` for every page of `project`. */
export async function fetchPageSummaries(project) {
  const pagesById = new Map();
  let followingId = '';
  do {
    const query =
      followingId && `?followingId=${encodeUrlComponent(followingId)}`;
    const {body, headers} = await fetchJsonResponse(
      buildTitlesPath(project) + query,
      Array.isArray,
    );
    body.forEach(({id, title, updated}) => pagesById.set(id, {title, updated}));
    const nextId = headers.get('X-Following-Id');
    followingId = nextId === followingId ? '' : nextId;
  } while (followingId);
  return [...pagesById.values()];
}

/** Resolves to null for a 404, which does not prove that the page is missing. */
async function fetchPageBody({project, title, followsRename}) {
  const path = buildPageUrl({origin: '/api/pages/v2', project, title});
  try {
    const page = await fetchJson(
      followsRename ? `${path}?followRename=true` : path,
      body => typeof body.persistent === 'boolean',
    );
    isPageRouteVerified = true;
    return page;
  } catch (error) {
    if (error.code === 'notFound') {
      return null;
    }
    throw error;
  }
}

// A route that the wiki has removed answers 404 for every page, so request a
// page that is known to exist.
async function verifyPageRoute(project) {
  const [listedPage] = await fetchJson(buildTitlesPath(project), Array.isArray);
  if (
    listedPage &&
    !(await fetchPageBody({project, title: listedPage.title}))
  ) {
    throw new AppError(
      'serverError',
      `The page route returned 404 for a listed page of project "${project}"`,
    );
  }
}

/**
 * Resolves to the saved page, `{id, title, lines}`, or to null when it is
 * certainly missing. Rejects when that is unknown.
 */
export async function fetchPage({project, title, followsRename = false}) {
  const page = await fetchPageBody({project, title, followsRename});
  if (page === null) {
    // A missing project answers 404 too.
    await getProject({project});
    if (!isPageRouteVerified) {
      await verifyPageRoute(project);
    }
  }
  return page?.persistent ? page : null;
}

export async function getPageStatus(query) {
  const page = await fetchPage(query);
  return page
    ? {exists: true, id: page.id, title: page.title}
    : {exists: false};
}
