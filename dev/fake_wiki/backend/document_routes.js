const fs = require('node:fs');
const path = require('node:path');
const {TEST_USER, readSessionId} = require('./WikiState');
const {
  HttpError,
  createHtmlReply,
  createRedirect,
  createReply,
  setCookie,
} = require('./http');
const {renderAppDocument, renderPlainDocument} = require('./templates');

const CLIENT_DIRECTORY = path.join(__dirname, '..', 'client');
const ASSET_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
};

function createPanelReply(context, {layout, title, body}) {
  const content = `<section class="panel"><h1>${title}</h1>${body}</section>`;
  return createHtmlReply(renderAppDocument(context, {layout, title, content}));
}

function renderProjectLink({name}) {
  return `<a class="button project-list-item" href="/${name}/" rel="external">Back to ${name}</a>`;
}

function getRoot({user}) {
  return createRedirect(user ? '/demo/' : '/product');
}

function getProductPage() {
  return createHtmlReply(
    renderPlainDocument('Fake wiki', '<a href="/login">Log in</a>'),
  );
}

function getLoginPage(context) {
  return createPanelReply(context, {
    layout: 'login-page',
    title: 'Log in',
    body: '<a class="button" href="/login/google">Log in with Google</a>',
  });
}

function getGoogleLoginPage(context) {
  return createPanelReply(context, {
    layout: 'login-google-page',
    title: 'Log in',
    body: `<form action="/auth/google">
      <button id="sign-in" class="button">Sign in as ${TEST_USER.name}</button>
    </form>`,
  });
}

function startSignIn({externalOrigin}) {
  return createRedirect(`${externalOrigin}/fake-provider/authorize`);
}

function finishSignIn({state, response}) {
  setCookie(response, state.createSessionCookie(TEST_USER));
  return createRedirect('/demo/');
}

function endSession({state, request}) {
  state.usersBySessionId.delete(readSessionId(request));
  return createRedirect('/');
}

function getUserSettings(context, section) {
  const {state, user} = context;
  if (!user) {
    return createRedirect('/login');
  }
  const projects = state.projects.filter(project => project.hasMember(user));
  const links = projects.map(renderProjectLink).join('');
  return createPanelReply(context, {
    layout: `settings-${section}-page`,
    title: 'User settings',
    body: `<p>Signed in as ${user.name}. <a href="/logout">Log out</a></p>${links}`,
  });
}

function getProjectSettings(context, projectName, section) {
  const project = context.state.authorizeProject(projectName, context.user);
  return createPanelReply(context, {
    layout: `project-settings-${section || 'basic'}-page`,
    title: 'Project settings',
    body: renderProjectLink(project),
  });
}

function getStream(context, projectName) {
  const project = context.state.authorizeProject(projectName, context.user);
  return createPanelReply(context, {
    layout: 'stream',
    title: 'Stream',
    body: renderProjectLink(project),
  });
}

function getAsset(context, assetPath) {
  const filePath = path.join(CLIENT_DIRECTORY, assetPath);
  if (!fs.existsSync(filePath)) {
    throw new HttpError(404, `Asset "${assetPath}" was not found.`);
  }
  return createReply(
    ASSET_TYPES[path.extname(filePath)],
    fs.readFileSync(filePath),
  );
}

function getUploadedFile({state, user, url}) {
  const upload = state.uploadedFiles.find(({file}) => file.url === url.href);
  if (!upload) {
    throw new HttpError(404, `File "${url.pathname}" was not found.`);
  }
  state.authorizeProject(upload.projectName, user);
  return createReply(upload.file.type, upload.file.bytes);
}

function rejectReservedPath({url}) {
  throw new HttpError(404, `"${url.pathname}" is not a project path.`);
}

/** A denied project gets the same document, with the status of the error. */
function getProjectDocument(context, requestedName) {
  const {state, user} = context;
  let projectName = requestedName;
  let status = 200;
  try {
    projectName = state.authorizeProject(requestedName, user).name;
  } catch (error) {
    status = error.status;
  }
  return createHtmlReply(
    renderAppDocument(context, {title: projectName, projectName}),
    status,
  );
}

const DOCUMENT_ROUTES = [
  ['GET', /^\/$/, getRoot],
  ['GET', /^\/(?:product|pricing|setup-profile)(?:\/|$)/, getProductPage],
  ['GET', /^\/login\/?$/, getLoginPage],
  ['GET', /^\/login\/google$/, getGoogleLoginPage],
  ['GET', /^\/auth\/google$/, startSignIn],
  ['GET', /^\/auth\/google\/callback$/, finishSignIn],
  ['GET', /^\/logout$/, endSession],
  ['GET', /^\/settings\/?$/, () => createRedirect('/settings/profile')],
  ['GET', /^\/settings\/([\w-]+)$/, getUserSettings],
  ['GET', /^\/projects\/([^/]+)\/settings\/?([\w-]*)$/, getProjectSettings],
  ['GET', /^\/stream\/([^/]+)\/?$/, getStream],
  ['GET', /^\/assets\/([\w/]+\.(?:css|js|svg))$/, getAsset],
  ['GET', /^\/files(?:\/|$)/, getUploadedFile],
  [
    'GET',
    /^\/(?:assets|auth|login|logout|projects|settings|stream)(?:\/|$)/,
    rejectReservedPath,
  ],
  ['GET', /^\/([a-z\d](?:[a-z\d-]*[a-z\d])?)(?:\/|$)/i, getProjectDocument],
];

module.exports = {DOCUMENT_ROUTES};
