// A Gyazo Teams permalink has the team's name as its subdomain.
const GYAZO_PERMALINK = /^https:\/\/([a-z\d-]+\.)?gyazo\.com\/[\da-f]{32}$/;
// As in browsers, plain http counts as secure only on the loopback interface.
const SECURE_ORIGIN =
  /^(https:\/\/[a-z\d.-]+|http:\/\/(localhost|127\.0\.0\.1))(:\d+)?/;
// Excludes whitespace, brackets and backticks, which are wiki notation.
const IMAGE_PATH = /^\/[\w.~%/-]+\.(png|jpe?g|gif)(\?[\w.~%&=-]+)?$/i;

/** Returns true if `url` is secure and the wiki renders `[url]` as one image. */
export function isImageUrl(url) {
  if (typeof url !== 'string' || !SECURE_ORIGIN.test(url)) {
    return false;
  }
  return (
    GYAZO_PERMALINK.test(url) || IMAGE_PATH.test(url.replace(SECURE_ORIGIN, ''))
  );
}

/** Returns the https form of a Gyazo permalink, or null for any other `value`. */
export function parseGyazoPermalink(value) {
  if (typeof value !== 'string') {
    return null;
  }
  const url = value.replace(/^http:/, 'https:');
  return GYAZO_PERMALINK.test(url) ? url : null;
}
