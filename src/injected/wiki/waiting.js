const EDITOR_POLL_INTERVAL_MS = 4;
const EDITOR_TIMEOUT_MS = 300;
const NETWORK_POLL_INTERVAL_MS = 50;

// Timers and animation frames can stall in a covered web view, but message
// events do not. This keeps the event loop busy, so it suits only short delays.
function delayWithMessages(durationMs) {
  const endTime = performance.now() + durationMs;
  const {port1, port2} = new MessageChannel();
  return new Promise(resolve => {
    port1.onmessage = () => {
      if (performance.now() < endTime) {
        port2.postMessage(null);
      } else {
        port1.close();
        resolve();
      }
    };
    port2.postMessage(null);
  });
}

function delayWithTimer(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

// Attempts are counted instead of elapsed time, so that one slow render of a
// long page does not use up the timeout before the wiki's next task has run.
async function pollCondition(isMet, {delay, intervalMs, timeoutMs}) {
  for (let attempt = 0; !isMet(); attempt++) {
    if (attempt * intervalMs > timeoutMs) {
      return false;
    }
    // The first retry waits only for a render in a microtask.
    await (attempt === 0 ? Promise.resolve() : delay(intervalMs));
  }
  return true;
}

/** Resolves to whether `isMet()` became true. Needs no timer or frame. */
export function waitForEditor(isMet, timeoutMs = EDITOR_TIMEOUT_MS) {
  return pollCondition(isMet, {
    delay: delayWithMessages,
    intervalMs: EDITOR_POLL_INTERVAL_MS,
    timeoutMs,
  });
}

/** `waitForEditor` for long waits. It uses timers: keep it out of the edit queue. */
export function waitForNetwork(isMet, timeoutMs) {
  return pollCondition(isMet, {
    delay: delayWithTimer,
    intervalMs: NETWORK_POLL_INTERVAL_MS,
    timeoutMs,
  });
}
