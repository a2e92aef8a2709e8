// Replaces each library that needs native code. Everything in src/ runs unchanged.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
// The phone has this URL implementation, not Node's.
import 'react-native-url-polyfill/auto';
import {
  Alert,
  AppState,
  BackHandler,
  Linking,
  NativeModules,
  Share,
  useColorScheme,
} from 'react-native';
import {resetDatabases} from './database_double';
import {device as mockDevice, resetDevice} from './device';
import './image_mocks';
import {photoLibrary} from './photo_library';

jest.mock('react-native-webview', () => require('./web_view_double'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./database_double'),
);
jest.mock('@react-native-documents/picker', () =>
  require('./document_picker_double'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-menu/menu', () => ({MenuView: 'MenuView'}));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: tags =>
    tags.includes(mockDevice.language)
      ? {languageTag: mockDevice.language}
      : undefined,
}));
jest.mock('react-native-simple-toast', () => ({
  showWithGravity: message => mockDevice.toasts.push(message),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  async getString() {
    mockDevice.clipboardReadCount++;
    return mockDevice.clipboard;
  },
  setString(text) {
    mockDevice.clipboard = text;
  },
}));
jest.mock('react-native-quick-actions', () => ({
  setShortcutItems(items) {
    mockDevice.quickActions = items;
  },
  popInitialAction: async () => mockDevice.launchQuickAction,
}));

function addDeviceListener(eventName, listener) {
  const {events} = mockDevice;
  events.on(eventName, listener);
  return {remove: () => events.off(eventName, listener)};
}

function addBackHandler(eventName, handler) {
  const {backHandlers} = mockDevice;
  backHandlers.push(handler);
  return {remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1)};
}

Object.assign(NativeModules, {
  KaishiWidget: {
    async setPins(json) {
      mockDevice.widgetPins = JSON.parse(json);
    },
  },
  KaishiSearchIndex: {
    indexPages: async pages =>
      pages.forEach(page => mockDevice.searchEntries.set(page.url, page)),
    removePages: async urls =>
      urls.forEach(url => mockDevice.searchEntries.delete(url)),
    removeAllPages: async () => mockDevice.searchEntries.clear(),
  },
  KaishiWebData: {clearData: () => mockDevice.browserContext.clearCookies()},
  KaishiKeyboard: {showKeyboard: async () => mockDevice.keyboardRequestCount++},
});

Alert.alert = (title, message, buttons) =>
  mockDevice.alerts.push({title, message, buttons});
AppState.addEventListener = (type, listener) =>
  addDeviceListener('appState', listener);
BackHandler.addEventListener = addBackHandler;
Linking.addEventListener = addDeviceListener;
Linking.getInitialURL = async () => mockDevice.launchUrl;
Linking.openURL = async url => mockDevice.openedUrls.push(url);
Share.share = async content => mockDevice.sharedContents.push(content);

beforeEach(() => {
  resetDevice();
  resetDatabases();
  useColorScheme.mockImplementation(() => mockDevice.colorScheme);
});

afterEach(() => photoLibrary.reset());
