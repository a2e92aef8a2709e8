import {DeviceEventEmitter} from 'react-native';
import {screen, waitFor} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {
  closeScreen,
  fillField,
  findButton,
  getScreenName,
  pressButton,
} from '../support/controls';
import {device, openLink, setAppState} from '../support/device';

const SCREEN_LINKS = [
  ['kaishi://pinboard', 'Pinboard'],
  ['kaishi://new', 'NewPage'],
  ['kaishi://search', 'Search'],
  ['kaishi://note', 'QuickNote'],
];

function expectScreen(screenName) {
  return waitFor(() => expect(getScreenName()).toBe(screenName));
}

test.each(SCREEN_LINKS)(
  '%s opens %s on a cold start',
  async (launchUrl, screenName) => {
    await launchApp({launchUrl});

    await expectScreen(screenName);
  },
);

test.each(SCREEN_LINKS)(
  '%s opens %s from another screen',
  async (url, screenName) => {
    await launchApp();
    await pressButton('Settings');

    openLink(url);

    await expectScreen(screenName);
  },
);

test('a link that arrives before storage has loaded is kept', async () => {
  const launch = launchApp();

  openLink('kaishi://pinboard');
  await launch;

  await expectScreen('Pinboard');
});

test("a link keeps an open form's input", async () => {
  await launchApp();
  await pressButton('Settings', 'Snippets', 'Add snippet');
  await fillField('Trigger', 'typed');

  openLink('kaishi://pinboard');
  await expectScreen('Pinboard');
  closeScreen();

  expect(await screen.findByLabelText('Trigger')).toHaveDisplayValue('typed');
});

test('a second new-page link fills in its title', async () => {
  await launchApp({launchUrl: 'kaishi://new?title=First'});
  await screen.findByDisplayValue('First');

  openLink('kaishi://new?title=Second');

  expect(await screen.findByDisplayValue('Second')).toBeOnTheScreen();
});

test('an Android quick action opens its screen on a cold start', async () => {
  device.launchQuickAction = {userInfo: {url: 'kaishi://new'}};

  await launchApp({platform: 'android'});

  await expectScreen('NewPage');
});

test('an Android quick action opens its screen in the running app', async () => {
  await launchApp({platform: 'android'});

  DeviceEventEmitter.emit('quickActionShortcut', device.quickActions[1]);

  await expectScreen('Pinboard');
});

test.each([
  ['kaishi://unknown', 'Kaishi does not understand this link.'],
  ['kaishi://pin?id=deleted', 'That pin has been deleted.'],
])(
  '%s gets a toast, and the app starts normally',
  async (launchUrl, message) => {
    await launchApp({launchUrl});

    await findButton('Pinboard');
    expect(device.toasts).toEqual([message]);
    expect(device.webViews).toHaveLength(1);
  },
);

test('a toast during launch waits until the app is active', async () => {
  setAppState('inactive');
  await launchApp({launchUrl: 'kaishi://unknown'});
  expect(device.toasts).toEqual([]);

  setAppState('active');

  expect(device.toasts).toHaveLength(1);
});
