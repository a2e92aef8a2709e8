import {DeviceEventEmitter, Platform} from 'react-native';
import QuickActions from 'react-native-quick-actions';
import {QuickActionsApi} from '../../src/api/QuickActionsApi';

jest.mock('react-native-quick-actions', () => ({
  setShortcutItems: jest.fn(),
  clearShortcutItems: jest.fn(),
  popInitialAction: jest.fn(),
}));

const url = 'kaishi://pinboard';
const api = new QuickActionsApi();

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('an item carries its URL in userInfo and names a native icon', () => {
  api.setItems([{title: 'Pinboard', url, icon: 'pinboard'}]);

  expect(QuickActions.setShortcutItems).toHaveBeenCalledWith([
    {type: url, title: 'Pinboard', icon: 'shortcut_pinboard', userInfo: {url}},
  ]);
});

test('an empty array clears the items', () => {
  api.setItems([]);

  expect(QuickActions.clearShortcutItems).toHaveBeenCalled();
});

test.each([
  ['android', {userInfo: {url}}, url],
  ['android', null, null],
  ['ios', {userInfo: {url}}, null],
])('on %s, launch item %j gives initial URL %s', async (os, item, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  QuickActions.popInitialAction.mockResolvedValue(item);

  expect(await api.getInitialUrl()).toBe(expected);
});

test('a listener receives the URL of the selected item', () => {
  const listener = jest.fn();
  const removeListener = api.addUrlListener(listener);

  DeviceEventEmitter.emit('quickActionShortcut', {userInfo: {url}});
  removeListener();

  expect(listener.mock.calls).toEqual([[url]]);
});

test('a removed listener is not called', () => {
  const listener = jest.fn();
  const removeListener = api.addUrlListener(listener);

  removeListener();
  DeviceEventEmitter.emit('quickActionShortcut', {userInfo: {url}});

  expect(listener).not.toHaveBeenCalled();
});
