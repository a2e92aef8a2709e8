import {config} from './config.js';
import {requestJson} from './requests.js';

const RECONNECT_DELAY_MS = 200;

/** A WebSocket that reconnects. It drops messages while it is closed. */
export class Connection {
  socket = null;

  constructor({onOpen, onMessage}) {
    this.onOpen = onOpen;
    this.onMessage = onMessage;
  }

  async connect() {
    try {
      // Chromium delays new WebSockets after failed ones, so probe with HTTP.
      await requestJson('session');
    } catch {
      this.scheduleReconnect();
      return;
    }
    this.socket = new WebSocket(`ws://${location.host}/api/fake/socket`);
    this.socket.onopen = this.onOpen;
    this.socket.onmessage = event => this.onMessage(JSON.parse(event.data));
    this.socket.onclose = () => this.scheduleReconnect();
  }

  scheduleReconnect() {
    setTimeout(() => this.connect(), RECONNECT_DELAY_MS);
  }

  sendMessage(message) {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(
        JSON.stringify({...message, projectName: config.projectName}),
      );
    }
  }
}
