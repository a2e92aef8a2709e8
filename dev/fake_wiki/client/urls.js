const LONE_SURROGATE = /\p{Surrogate}/gu;

export function toTitleLc(title) {
  return title.replaceAll(' ', '_').toLowerCase();
}

export function buildPagePath(projectName, title) {
  const segment = title === 'new' ? 'new_' : title.replaceAll(' ', '_');
  const wellFormedSegment = segment.replace(LONE_SURROGATE, '\ufffd');
  return `/${projectName}/${encodeURIComponent(wellFormedSegment)}`;
}

/** Returns `{query}` for a page list, or `{title}`, which is empty for `/new`. */
export function parseRoute(url) {
  const path = url.pathname.split('/').slice(2).join('/');
  if (path === '' || path === 'search/page') {
    return {query: url.searchParams.get('q') ?? ''};
  }
  if (path === 'new') {
    return {title: ''};
  }
  // Titles are trimmed, so only inner underscores can stand for spaces.
  const [, prefix, inner, suffix] = /^(_*)(.*?)(_*)$/s.exec(
    decodeURIComponent(path),
  );
  return {title: prefix + inner.replaceAll('_', ' ') + suffix};
}
