const {once} = require('node:events');
const http = require('node:http');
const {EditorHub} = require('./backend/EditorHub');
const {WikiState} = require('./backend/WikiState');
const {createControlApi} = require('./backend/control_api');
const {handleRequest} = require('./backend/request_handler');

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Starts the fake wiki and returns its control API: see docs/fake_wiki.md. */
async function startFakeWiki({port = 0} = {}) {
  const server = http.createServer();
  server.listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  // One port serves two origins; the Host header selects the site.
  const origin = `http://localhost:${server.address().port}`;
  const externalOrigin = `http://${LOOPBACK_ADDRESS}:${server.address().port}`;
  const state = new WikiState();
  const hub = new EditorHub(state);
  const sockets = new Set();

  function destroySockets() {
    sockets.forEach(socket => socket.destroy());
  }

  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (!state.isOnline) {
      socket.destroy();
    }
  });
  server.on('request', (request, response) =>
    handleRequest({request, response, state, hub, origin, externalOrigin}),
  );
  server.on('upgrade', (request, socket) => hub.acceptEditor(request, socket));

  return {
    origin,
    externalOrigin,
    ...createControlApi(state, hub),
    setOnline(isOnline) {
      state.isOnline = isOnline;
      if (!isOnline) {
        destroySockets();
      }
    },
    reset() {
      state.reset();
      hub.disconnectEditors();
    },
    close() {
      return new Promise(resolve => {
        server.close(() => resolve());
        destroySockets();
      });
    },
  };
}

module.exports = {startFakeWiki};
