import {setTimeout as delay} from 'node:timers/promises';

const TIMEOUT_MS = 20000;
const POLL_INTERVAL_MS = 10;

/** Resolves to the first truthy result of `getValue`. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within ${TIMEOUT_MS} ms: ${getValue}`);
}
