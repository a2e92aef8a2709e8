const {readSessionId} = require('./WikiState');
const {DOCUMENT_ROUTES} = require('./document_routes');
const {EDITOR_ROUTES} = require('./editor_routes');
const {EXTERNAL_ROUTES} = require('./external_routes');
const {createJsonReply, dispatchRoute, setCookie} = require('./http');
const {handleRestRequest} = require('./rest_routes');

function buildContentSecurityPolicy({origin, externalOrigin}) {
  return [
    "default-src 'self'",
    "script-src 'self' 'unsafe-eval'",
    "worker-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    'img-src * data: blob:',
    `connect-src 'self' ${origin.replace('http:', 'ws:')}`,
    `frame-src 'self' ${externalOrigin}`,
  ].join('; ');
}

function isDocumentRequest({headers}) {
  const destination = headers['sec-fetch-dest'];
  return destination
    ? destination === 'document'
    : (headers.accept ?? '').startsWith('text/html');
}

function routeWikiRequest(context) {
  const {request, response, state, url} = context;
  state.requests.push({
    method: request.method,
    url: request.url,
    isDocument: isDocumentRequest(request),
  });
  response.setHeader(
    'Content-Security-Policy',
    buildContentSecurityPolicy(context),
  );
  const sessionId = readSessionId(request);
  if (!sessionId) {
    setCookie(response, state.createSessionCookie());
  }

  const userContext = {...context, user: state.usersBySessionId.get(sessionId)};
  if (url.pathname.startsWith('/api/fake/')) {
    return dispatchRoute(EDITOR_ROUTES, userContext);
  }
  if (/^\/api(\/|$)/.test(url.pathname)) {
    return handleRestRequest(userContext);
  }
  return dispatchRoute(DOCUMENT_ROUTES, userContext);
}

async function routeRequest(context) {
  const {request, origin, externalOrigin} = context;
  const urlContext = {...context, url: new URL(origin + request.url)};
  return `http://${request.headers.host}` === externalOrigin
    ? dispatchRoute(EXTERNAL_ROUTES, urlContext)
    : routeWikiRequest(urlContext);
}

function createErrorReply({name, message, status = 500}) {
  return createJsonReply({name, message}, status);
}

async function handleRequest(context) {
  const {status, headers, body} = await routeRequest(context).catch(
    createErrorReply,
  );
  context.response.writeHead(status, {'Cache-Control': 'no-store', ...headers});
  context.response.end(body);
}

module.exports = {handleRequest};
