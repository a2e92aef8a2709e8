export const WIKI_ORIGINS = ['https://scrapbox.io', 'https://cosen.se'];

const PROJECT_NAME = /^[a-z\d]([a-z\d-]{0,200}[a-z\d])?$/i;
const LOGIN_SEGMENTS = ['login', 'auth'];
const RESERVED_SEGMENTS = [
  ...LOGIN_SEGMENTS,
  'api',
  'assets',
  'files',
  'logout',
  'pricing',
  'product',
  'projects',
  'settings',
  'setup-profile',
  'stream',
];
// Paths below a project that are not page titles.
const PROJECT_ROUTES = ['new', 'search/page'];
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

export function isProjectName(name) {
  return (
    PROJECT_NAME.test(name) && !RESERVED_SEGMENTS.includes(name.toLowerCase())
  );
}

/** Returns a `URL`, or null if `text` is not an absolute URL. */
export function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export function isWebUrl(text) {
  return /^https?:$/.test(parseUrl(text)?.protocol);
}

/** `encodeURIComponent` that accepts lone surrogates and also escapes `!'()*`. */
export function encodeUrlComponent(text) {
  const wellFormedText = text.replace(SURROGATES, match =>
    match.length === 2 ? match : '\ufffd',
  );
  return encodeURIComponent(wellFormedText).replace(
    /[!'()*]/g,
    match => `%${match.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Without `title`, returns the URL of the project's page list. */
export function buildPageUrl({origin, project, title}) {
  const titlePath = encodeUrlComponent((title ?? '').replace(/ /g, '_'));
  return `${origin}/${encodeUrlComponent(project)}/${titlePath}`;
}

export function buildTextSearchUrl({origin, project, query}) {
  const projectUrl = buildPageUrl({origin, project});
  return `${projectUrl}search/page?q=${encodeUrlComponent(query)}`;
}

function decodeTitle(titlePath) {
  // A typed URL can contain a literal percent sign, as in "100%".
  const title = decodeURIComponent(
    titlePath.replace(/%(?![\da-f]{2})/gi, '%25'),
  );
  // The wiki trims titles, so only inner underscores can stand for spaces.
  return title.replace(/_+/g, (underscores, index) =>
    index === 0 || index + underscores.length === title.length
      ? underscores
      : ' '.repeat(underscores.length),
  );
}

function parseWikiPath(pathname) {
  const [, first, ...rest] = pathname.split('/');
  if (first === 'settings') {
    return {kind: 'settings', project: null, title: null};
  }
  if (first === 'projects' && rest[1] === 'settings') {
    return {kind: 'settings', project: rest[0], title: null};
  }
  if (LOGIN_SEGMENTS.includes(first)) {
    return {kind: 'login', project: null, title: null};
  }
  if (!isProjectName(first)) {
    return {kind: 'other', project: null, title: null};
  }
  const titlePath = rest.join('/');
  if (titlePath === '') {
    return {kind: 'project', project: first, title: null};
  }
  if (PROJECT_ROUTES.includes(titlePath)) {
    return {kind: 'other', project: first, title: null};
  }
  return {kind: 'page', project: first, title: decodeTitle(titlePath)};
}

/**
 * Returns `{kind, project, title}`, or null for another site or an invalid URL.
 * The `http:` and `www.` forms of an origin in `wikiOrigins` are accepted.
 */
export function parseWikiUrl(url, wikiOrigins) {
  if (!isWebUrl(url)) {
    return null;
  }
  const parsedUrl = parseUrl(url);
  const host = parsedUrl.host.toLowerCase().replace(/^www\./, '');
  if (!wikiOrigins.some(origin => origin.endsWith(`://${host}`))) {
    return null;
  }
  try {
    return parseWikiPath(parsedUrl.pathname);
  } catch {
    // The path's percent-encoding is not valid UTF-8.
    return null;
  }
}
