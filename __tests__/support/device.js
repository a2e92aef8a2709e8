// The state of the simulated phone. `device_mocks.js` connects it to the
// libraries that need native code; tests read and change it directly.
import {EventEmitter} from 'node:events';
import {AppState} from 'react-native';

function createState() {
  return {
    language: 'en',
    colorScheme: 'light',
    clipboard: '',
    clipboardReadCount: 0,
    toasts: [],
    alerts: [],
    openedUrls: [],
    sharedContents: [],
    launchUrl: null,
    launchQuickAction: null,
    quickActions: [],
    widgetPins: [],
    // The OS's search index: each entry by its URL.
    searchEntries: new Map(),
    keyboardRequestCount: 0,
    // The bytes of the file that the user picks, or null to cancel the picker.
    pickedFile: null,
    savedFiles: [],
    backHandlers: [],
    // Emits 'url', 'appState' and 'databaseWrite'.
    events: new EventEmitter(),
    // The Playwright context that holds the web views' cookies.
    browserContext: null,
    webViews: [],
  };
}

export const device = createState();

export function resetDevice() {
  Object.assign(device, createState());
  AppState.currentState = 'active';
}

export function openLink(url) {
  device.events.emit('url', {url});
}

export function setAppState(appState) {
  AppState.currentState = appState;
  device.events.emit('appState', appState);
}

/** Returns false if no handler took the press, in which case Android exits. */
export function pressAndroidBack() {
  return [...device.backHandlers].reverse().some(handler => handler());
}

export function getIndexedTitles() {
  return [...device.searchEntries.values()].map(entry => entry.title);
}
