const ERROR_NAMES = {
  400: 'BadRequestError',
  401: 'NotLoggedInError',
  403: 'NotMemberError',
  404: 'NotFoundError',
};

class HttpError extends Error {
  constructor(status, message) {
    super(message);
    this.name = ERROR_NAMES[status] ?? 'ServerError';
    this.status = status;
  }
}

// A route handler returns a reply: `{status, headers, body}`.
function createReply(contentType, body, status = 200) {
  return {status, headers: {'Content-Type': contentType}, body};
}

function createJsonReply(value, status) {
  return createReply(
    'application/json; charset=utf-8',
    JSON.stringify(value),
    status,
  );
}

function createHtmlReply(html, status) {
  return createReply('text/html; charset=utf-8', html, status);
}

function createRedirect(location) {
  return {status: 302, headers: {Location: location}, body: ''};
}

function setCookie(response, {name, value}) {
  response.setHeader(
    'Set-Cookie',
    `${name}=${value}; Path=/; Max-Age=5184000; HttpOnly; SameSite=Lax`,
  );
}

function decodePathParameter(parameter) {
  try {
    return decodeURIComponent(parameter);
  } catch {
    throw new HttpError(400, `Invalid percent-encoding in "${parameter}".`);
  }
}

/**
 * Runs the first of `routes`, each `[method, pattern, handler]`, that matches.
 * The handler receives `context`, then the pattern's decoded groups.
 */
function dispatchRoute(routes, context) {
  const {request, url} = context;
  for (const [method, pattern, handler] of routes) {
    const match = method === request.method && pattern.exec(url.pathname);
    if (match) {
      return handler(context, ...match.slice(1).map(decodePathParameter));
    }
  }
  throw new HttpError(404, `No route for ${request.method} ${url.pathname}.`);
}

module.exports = {
  HttpError,
  createHtmlReply,
  createJsonReply,
  createRedirect,
  createReply,
  dispatchRoute,
  setCookie,
};
