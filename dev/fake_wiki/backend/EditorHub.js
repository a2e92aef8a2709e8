const {Page} = require('./Page');
const {readSessionId} = require('./WikiState');
const {acceptWebSocket, sendMessage} = require('./web_socket');

/**
 * The server's end of each editor's WebSocket: it saves commits and publishes
 * changes. An editor sends `join` and `commit`, and receives `acknowledgement`,
 * `changes`, `snapshot`, `summary` and `deletion`.
 */
class EditorHub {
  constructor(state) {
    this.state = state;
    this.editors = new Set();
  }

  acceptEditor(request, socket) {
    const editor = {
      socket,
      sessionId: readSessionId(request),
      project: null,
      pageId: null,
    };
    this.editors.add(editor);
    socket.on('close', () => this.editors.delete(editor));
    acceptWebSocket(request, socket, message =>
      this.handleMessage(editor, message),
    );
  }

  /** Each editor then reconnects and sends its pending changes again. */
  disconnectEditors() {
    this.editors.forEach(editor => editor.socket.destroy());
  }

  handleMessage(editor, message) {
    const user = this.state.usersBySessionId.get(editor.sessionId);
    const project = this.state.findProject(message.projectName);
    if (!project?.hasMember(user)) {
      return;
    }
    editor.project = project;
    if (message.type === 'join') {
      this.joinPage(editor, message);
    } else {
      this.saveCommit(editor, message);
    }
  }

  joinPage(editor, {pageId, version}) {
    editor.pageId = pageId;
    const page = editor.project.pagesById.get(pageId);
    if (page && page.version !== version) {
      sendMessage(editor.socket, {type: 'snapshot', pageId, lines: page.lines});
      sendMessage(editor.socket, {type: 'summary', summary: page.getSummary()});
    }
  }

  saveCommit(editor, {clientId, pageId, titleLine, changes}) {
    const {savedSequencesByClientId, saveFault} = this.state;
    const {project} = editor;
    // A change that is sent again after a lost acknowledgement is skipped.
    const savedSequence = savedSequencesByClientId.get(clientId) ?? 0;
    const newChanges = changes.filter(({sequence}) => sequence > savedSequence);
    const acceptedChanges = this.applyPartialFault(newChanges);

    if (acceptedChanges.length > 0 && !project.deletedPageIds.has(pageId)) {
      const page =
        project.pagesById.get(pageId) ??
        new Page({id: pageId, title: titleLine.text, lines: [titleLine]});
      project.saveChanges(page, acceptedChanges);
      savedSequencesByClientId.set(clientId, acceptedChanges.at(-1).sequence);
      this.publishChanges(project, page, acceptedChanges, editor);
    }
    const isComplete = acceptedChanges.length === newChanges.length;
    if (isComplete && saveFault?.type !== 'dropAcknowledgement') {
      const {sequence} = changes.at(-1);
      sendMessage(editor.socket, {type: 'acknowledgement', sequence});
    }
  }

  /** Returns the changes that the fault's remaining `lineCount` allows. */
  applyPartialFault(changes) {
    const {saveFault} = this.state;
    if (saveFault?.type !== 'partial') {
      return changes;
    }
    const acceptedChanges = changes.slice(0, saveFault.lineCount);
    saveFault.lineCount -= acceptedChanges.length;
    return acceptedChanges;
  }

  publishChanges(project, page, changes, author) {
    this.publishPage(project, page, {type: 'changes', changes}, author);
  }

  publishSnapshot(project, page) {
    this.publishPage(project, page, {type: 'snapshot', lines: page.lines});
  }

  publishPage(project, page, message, author) {
    for (const editor of this.getEditors(project)) {
      if (editor !== author && editor.pageId === page.id) {
        sendMessage(editor.socket, {...message, pageId: page.id});
      }
      sendMessage(editor.socket, {type: 'summary', summary: page.getSummary()});
    }
  }

  publishDeletion(project, page) {
    for (const editor of this.getEditors(project)) {
      sendMessage(editor.socket, {type: 'deletion', pageId: page.id});
    }
  }

  getEditors(project) {
    return [...this.editors].filter(editor => editor.project === project);
  }
}

module.exports = {EditorHub};
