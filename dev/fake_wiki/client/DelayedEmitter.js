const EVENT_DELAY_MS = 50;

/** An event emitter that delivers late, and merges repeats of a queued event. */
export class DelayedEmitter {
  subscriptions = [];
  queuedEventNames = new Set();

  addListener(eventName, listener, {isOnce = false} = {}) {
    this.subscriptions.push({eventName, listener, isOnce});
  }

  removeListener(eventName, listener) {
    this.subscriptions = this.subscriptions.filter(
      entry => entry.eventName !== eventName || entry.listener !== listener,
    );
  }

  getSubscriptions(eventName) {
    return this.subscriptions.filter(entry => entry.eventName === eventName);
  }

  queueEvent(eventName) {
    if (!this.queuedEventNames.has(eventName)) {
      this.queuedEventNames.add(eventName);
      setTimeout(() => this.deliverEvent(eventName), EVENT_DELAY_MS);
    }
  }

  deliverEvent(eventName) {
    this.queuedEventNames.delete(eventName);
    for (const {listener, isOnce} of this.getSubscriptions(eventName)) {
      if (isOnce) {
        this.removeListener(eventName, listener);
      }
      listener();
    }
  }
}
