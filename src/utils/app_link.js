import {MAX_TITLE_LENGTH} from './page_title';
import {
  WIKI_ORIGINS,
  encodeUrlComponent,
  isProjectName,
  parseUrl,
  parseWikiUrl,
} from './wiki_url';

export const APP_SCHEME = 'kaishi';

// Above the longest note, whose characters take up to 12 each when encoded.
const MAX_LINK_LENGTH = 1000000;

const ACTION_PARAMETERS = new Map([
  ['open', ['project', 'page']],
  ['pin', ['id']],
  ['new', ['title']],
  ['pinboard', []],
  ['search', ['query']],
  ['note', ['text', 'title', 'project', 'page']],
  ['today', []],
]);

function removeEmptyValues(parameters) {
  return Object.fromEntries(
    Object.entries(parameters).filter(([, value]) => value),
  );
}

export function buildAppLink({action, ...parameters}) {
  const query = Object.entries(removeEmptyValues(parameters))
    .map(([name, value]) => `${name}=${encodeUrlComponent(value)}`)
    .join('&');
  return `${APP_SCHEME}://${action}${query && `?${query}`}`;
}

/**
 * Returns the `open` link for a page or project URL, or the `note` link if it
 * has a `body` parameter. Returns null for any other URL.
 */
export function convertWikiUrl(url, wikiOrigins) {
  const location = parseWikiUrl(url, wikiOrigins);
  if (!location?.project) {
    return null;
  }
  const target = {project: location.project, page: location.title};
  const text = parseUrl(url).searchParams.get('body');
  if (text !== null) {
    return removeEmptyValues({action: 'note', text, ...target});
  }
  return ['page', 'project'].includes(location.kind)
    ? removeEmptyValues({action: 'open', ...target})
    : null;
}

function readLink({host, pathname, search, searchParams}) {
  const action = host.toLowerCase();
  if (!ACTION_PARAMETERS.has(action)) {
    return convertWikiUrl(`https://${host}${pathname}${search}`, WIKI_ORIGINS);
  }
  if (pathname.length > 1) {
    return null;
  }
  const parameters = Object.fromEntries(
    ACTION_PARAMETERS.get(action).map(name => [name, searchParams.get(name)]),
  );
  return removeEmptyValues({
    action,
    ...parameters,
    project: parameters.project?.normalize('NFKC').trim(),
  });
}

function isValidLink({action, id, project, page = ''}) {
  return (
    (action !== 'pin' || id !== undefined) &&
    (project === undefined || isProjectName(project)) &&
    page.length <= MAX_TITLE_LENGTH
  );
}

/** Returns `{action, ...parameters}`, or null for an invalid link. */
export function parseAppLink(url) {
  const parsedUrl = url?.length <= MAX_LINK_LENGTH ? parseUrl(url) : null;
  if (parsedUrl?.protocol !== `${APP_SCHEME}:`) {
    return null;
  }
  const link = readLink(parsedUrl);
  return link && isValidLink(link) ? link : null;
}
