import {finishPendingEdits} from '../editor/edit_queue';
import {waitUntilSaved} from '../site/cosense_api';

export async function waitForSave() {
  await finishPendingEdits();
  await waitUntilSaved();
}
