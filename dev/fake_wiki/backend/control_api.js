const {Page, createLine} = require('./Page');
const {OTHER_USER, TEST_USER, USERS} = require('./WikiState');

function assertOneOf(parameterName, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new RangeError(
      `${parameterName} must be one of ${allowedValues.join(
        ', ',
      )}; received ${value}.`,
    );
  }
}

function assertLineIndex(lineIndex, maxIndex) {
  if (!Number.isInteger(lineIndex) || lineIndex < 0 || lineIndex > maxIndex) {
    throw new RangeError(
      `lineIndex must be from 0 to ${maxIndex}; received ${lineIndex}.`,
    );
  }
}

/** The methods with which a test reads and changes the server's state. */
function createControlApi(state, hub) {
  function getProject(projectName) {
    const projectNames = state.projects.map(project => project.name);
    assertOneOf('project', projectName, projectNames);
    return state.findProject(projectName);
  }

  function getPage(projectName, title) {
    const page = getProject(projectName).findPage(title);
    if (!page) {
      throw new Error(`Project "${projectName}" has no page "${title}".`);
    }
    return page;
  }

  function saveChange(projectName, page, change) {
    const project = getProject(projectName);
    project.saveChanges(page, [change]);
    hub.publishChanges(project, page, [change]);
  }

  function updateLineAsOtherUser(projectName, title, lineIndex, text) {
    const page = getPage(projectName, title);
    assertLineIndex(lineIndex, page.lines.length - 1);
    const {id, created} = page.lines[lineIndex];
    const line = {...createLine(text, OTHER_USER), id, created};
    saveChange(projectName, page, {type: 'update', line});
  }

  return {
    setPage(projectName, texts) {
      const project = getProject(projectName);
      const [title] = texts;
      const page = project.findPage(title) ?? new Page({title, lines: []});
      page.title = title;
      page.lines = texts.map(text => createLine(text, TEST_USER));
      page.incrementVersion();
      project.addPage(page);
      hub.publishSnapshot(project, page);
    },
    getPageLines(projectName, title) {
      const page = getProject(projectName).findPage(title);
      return page ? page.lines.map(line => line.text) : null;
    },
    getPageTitles(projectName) {
      return getProject(projectName)
        .getPages()
        .map(page => page.title);
    },
    renamePage(projectName, title, newTitle) {
      updateLineAsOtherUser(projectName, title, 0, newTitle);
    },
    deletePage(projectName, title) {
      const project = getProject(projectName);
      const page = getPage(projectName, title);
      project.deletePage(page);
      hub.publishDeletion(project, page);
    },
    updateLineAsOtherUser,
    insertLineAsOtherUser(projectName, title, lineIndex, text) {
      const page = getPage(projectName, title);
      assertLineIndex(lineIndex, page.lines.length);
      saveChange(projectName, page, {
        type: 'insert',
        line: createLine(text, OTHER_USER),
        nextLineId: page.lines[lineIndex]?.id,
      });
    },
    createSessionCookie(userName = TEST_USER.name) {
      const userNames = USERS.map(user => user.name);
      assertOneOf('userName', userName, userNames);
      return state.createSessionCookie(USERS[userNames.indexOf(userName)]);
    },
    expireSessions() {
      state.usersBySessionId.clear();
      hub.disconnectEditors();
    },
    setSaveFault(fault) {
      if (fault) {
        assertOneOf('fault.type', fault.type, [
          'partial',
          'dropAcknowledgement',
        ]);
      }
      if (state.saveFault) {
        hub.disconnectEditors();
      }
      state.saveFault = fault ? {...fault} : null;
    },
    setRestFault(fault) {
      state.restFault = fault;
    },
    setMissingPageStatus(status) {
      assertOneOf('status', status, [404, 200]);
      state.missingPageStatus = status;
    },
    setEditorOptions(options) {
      for (const name of Object.keys(options)) {
        assertOneOf('option name', name, Object.keys(state.editorOptions));
      }
      Object.assign(state.editorOptions, options);
    },
    updateProject(projectName, settings) {
      Object.assign(getProject(projectName).settings, settings);
    },
    setGyazoToken(token) {
      state.gyazoToken = token;
    },
    getUploadedFiles() {
      return state.uploadedFiles.map(upload => upload.file);
    },
    getRequests() {
      return [...state.requests];
    },
    clearRequests() {
      state.requests = [];
    },
  };
}

module.exports = {createControlApi};
