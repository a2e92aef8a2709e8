// The first match decides: an iPhone's user agent also contains "Mac OS X".
const OS_PATTERNS = [
  ['ios', /iPhone|iPad|iPod/],
  ['android', /Android/],
  ['mac', /Mac OS X|Macintosh/],
  ['windows', /Windows/],
];

function detectOs(userAgent = '') {
  const match = OS_PATTERNS.find(([, pattern]) => pattern.test(userAgent));
  return match ? match[0] : 'linux';
}

function renderHead(title) {
  return `<meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${title}</title>`;
}

function renderNavbar(user, projectName) {
  const projectLinks = projectName
    ? `<a class="project-home" href="/${projectName}/" rel="route">${projectName}</a>
       <a class="new-button" href="/${projectName}/new" rel="route">New</a>`
    : '<a class="project-home" href="/" rel="external">Fake wiki</a>';
  const userLink = user
    ? '<a href="/settings/profile" rel="external">User settings</a>'
    : '<a href="/login" rel="external">Log in</a>';
  return `<nav class="navbar">${projectLinks}${userLink}</nav>`;
}

/** Renders a document without the wiki's script, so without `window.cosense`. */
function renderPlainDocument(title, content = '') {
  return `<!doctype html>
    <html lang="en">
      <head>${renderHead(title)}</head>
      <body style="font-family: system-ui, sans-serif; margin: 24px">
        <h1>${title}</h1>${content}
      </body>
    </html>`;
}

/**
 * Renders a document that runs the wiki's script. With `projectName` the client
 * routes and fills `#app`; otherwise `layout` and `content` are final.
 */
function renderAppDocument(
  {request, state, user, externalOrigin},
  {title, projectName = null, layout = 'launch', content = ''},
) {
  const config = {projectName, layout, user, options: state.editorOptions};
  return `<!doctype html>
    <html lang="en" data-os="${detectOs(request.headers['user-agent'])}">
      <head>
        ${renderHead(title)}
        <link rel="stylesheet" href="/assets/site.css">
        <link rel="stylesheet" href="/assets/editor/editor.css">
        <script id="config" type="application/json">${JSON.stringify(
          config,
        )}</script>
        <script type="module" src="/assets/main.js"></script>
      </head>
      <body>
        ${renderNavbar(user, projectName)}
        <div id="app">${content}</div>
        <iframe id="external-frame" src="${externalOrigin}/embed" hidden></iframe>
      </body>
    </html>`;
}

module.exports = {renderAppDocument, renderPlainDocument};
