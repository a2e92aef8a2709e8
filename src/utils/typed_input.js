import {isProjectName, isWebUrl, parseUrl, parseWikiUrl} from './wiki_url';

// A colon followed by a digit starts a port, as in "example.com:8080".
const URL_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;

/** Returns the http(s) URL that the user typed or pasted, or null. */
export function parseTypedUrl(input) {
  const trimmedInput = input.trim();
  // A pasted URL can have full-width characters in its path, so they are
  // converted only when the address starts with one.
  const text =
    trimmedInput.search(FULL_WIDTH_ASCII) === 0
      ? trimmedInput.replace(FULL_WIDTH_ASCII, match => match.normalize('NFKC'))
      : trimmedInput;
  const hasScheme = URL_SCHEME.test(text);
  const url = parseUrl(hasScheme ? text : `https://${text}`);
  const isValid = isWebUrl(url?.href) && (hasScheme || /[.:]/.test(url.host));
  return isValid ? url.href : null;
}

/** Returns the project in a typed name or a pasted wiki URL, or null. */
export function parseTypedProject(input, wikiOrigins) {
  const text = input.normalize('NFKC').trim();
  const segments = text.split('/').filter(Boolean);
  if (segments.length === 1 && isProjectName(segments[0].trim())) {
    return segments[0].trim();
  }
  return parseWikiUrl(parseTypedUrl(text), wikiOrigins)?.project ?? null;
}
