const {Project} = require('./Project');
const {HttpError} = require('./http');
const {createId} = require('./ids');

const SESSION_COOKIE_NAME = 'connect.sid';
const TEST_USER = {id: createId(), name: 'test-user', displayName: 'Test User'};
const OTHER_USER = {
  id: createId(),
  name: 'other-user',
  displayName: 'Other User',
};
const USERS = [TEST_USER, OTHER_USER];

// Behaviour that is unknown on the real site. Each default is the harder case.
const DEFAULT_EDITOR_OPTIONS = {
  keepsCompositionOnBlur: false,
  isEmptySelectionNull: false,
  indentsWithCtrlArrows: false,
};

/** Everything that the server holds in memory. */
class WikiState {
  constructor() {
    this.reset();
  }

  reset() {
    this.projects = [
      new Project({name: 'demo', displayName: 'Demo', members: USERS}),
      new Project({name: 'team', displayName: 'Team', members: USERS}),
      new Project({name: 'private', displayName: 'Private', members: []}),
    ];
    this.usersBySessionId = new Map();
    this.savedSequencesByClientId = new Map();
    this.uploadedFiles = [];
    this.requests = [];
    this.isOnline = true;
    this.saveFault = null;
    this.restFault = null;
    this.missingPageStatus = 404;
    this.gyazoToken = 'test-gyazo-token';
    this.editorOptions = {...DEFAULT_EDITOR_OPTIONS};
  }

  /** Without `user`, returns a guest's cookie. */
  createSessionCookie(user) {
    const sessionId = createId();
    if (user) {
      this.usersBySessionId.set(sessionId, user);
    }
    return {name: SESSION_COOKIE_NAME, value: sessionId};
  }

  findProject(name) {
    return this.projects.find(project => project.name === name.toLowerCase());
  }

  /** Returns the project, or throws the `HttpError` that denies it to `user`. */
  authorizeProject(name, user) {
    const project = this.findProject(name);
    if (!project) {
      throw new HttpError(404, `Project "${name}" was not found.`);
    }
    requireUser(user);
    if (!project.hasMember(user)) {
      throw new HttpError(403, `You are not a member of project "${name}".`);
    }
    return project;
  }
}

function requireUser(user) {
  if (!user) {
    throw new HttpError(401, 'You are not signed in.');
  }
}

function readSessionId(request) {
  const cookies = (request.headers.cookie ?? '').split(/;\s*/);
  const prefix = `${SESSION_COOKIE_NAME}=`;
  return cookies
    .find(cookie => cookie.startsWith(prefix))
    ?.slice(prefix.length);
}

module.exports = {
  OTHER_USER,
  TEST_USER,
  USERS,
  WikiState,
  readSessionId,
  requireUser,
};
