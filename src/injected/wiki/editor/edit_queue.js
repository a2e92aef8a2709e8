import {AppError} from '../../../utils/app_error';
import {createSerialQueue} from '../../../utils/serial_queue';
import {runWithStableFocus} from '../page_state';
import {assertApiUsable, assertPageLayout} from '../site/cosense_api';
import {hasEditorElements} from '../site/editor_dom';
import {waitForEditor} from '../waiting';
import {commitComposition} from './composition';
import {assertPageId} from './verification';

const enqueueTask = createSerialQueue();

function assertDeadline(deadline) {
  if (Date.now() > (deadline ?? Infinity)) {
    throw new AppError('timeout', `deadline ${deadline} has passed`);
  }
}

async function assertEditablePage(pageId) {
  assertApiUsable();
  // A request for a page that the user has left is `pageChanged` in any layout.
  assertPageId(pageId ?? null);
  assertPageLayout();
  if (!(await waitForEditor(hasEditorElements))) {
    throw new AppError('hooksMissing', 'The editor elements are not mounted');
  }
  assertPageId(pageId);
}

/**
 * Returns a request handler that runs `command(payload)` after all earlier
 * commands, with no unfinished composition, and not after the request's
 * deadline. `command` must not wait for the network, a timer or a frame.
 */
export function createQueuedHandler(command) {
  return (payload, deadline) =>
    enqueueTask(() =>
      runWithStableFocus(async () => {
        assertDeadline(deadline);
        await commitComposition();
        assertDeadline(deadline);
        return command(payload);
      }),
    );
}

/** `createQueuedHandler` for a command that acts on the page `payload.pageId`. */
export function createEditHandler(command) {
  return createQueuedHandler(async payload => {
    await assertEditablePage(payload.pageId);
    return command(payload);
  });
}

/** Resolves when earlier edits and any composition are part of the page. */
export const finishPendingEdits = createQueuedHandler(() => {});
