// The wiki has no flag for unsaved edits, only a promise that waits for them.
import {waitUntilSaved} from './site/cosense_api';

// The promise can take a moment to resolve when nothing is pending.
const SAVE_DELAY_MS = 50;

let latestCheck = null;
let isPending = false;

export function isSavePending() {
  return isPending;
}

/** Calls `onChange` when the result of `isSavePending` changes. */
export async function checkPendingSave(onChange) {
  const check = waitUntilSaved().catch(() => {});
  latestCheck = check;
  // Only the latest check counts, because an earlier one may never settle.
  const setPending = value => {
    if (latestCheck === check && isPending !== value) {
      isPending = value;
      onChange();
    }
  };
  const timer = setTimeout(() => setPending(true), SAVE_DELAY_MS);
  await check;
  clearTimeout(timer);
  setPending(false);
}
