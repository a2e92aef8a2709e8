// The faults that the seeded runs inject. Each lasts until `endFaults`.
import {endApp} from '../support/app';
import {databaseFaults} from '../support/database_double';
import {device} from '../support/device';
import {getEditorTab, wiki} from '../support/wiki';

export function disconnectNetwork() {
  wiki.setOnline(false);
}

export function failStorageWrites() {
  databaseFaults.failsToWrite = true;
}

export function terminateHiddenViews() {
  const editorTab = getEditorTab();
  device.webViews
    .filter(tab => tab !== editorTab)
    .forEach(tab => tab.terminateProcess());
}

/** Unlike `endApp` alone, this also drops the writes that are still queued. */
export function killApp() {
  failStorageWrites();
  endApp();
}

export function endFaults() {
  databaseFaults.failsToWrite = false;
  wiki.setOnline(true);
  wiki.setSaveFault(null);
  wiki.setRestFault(null);
}
