import {fireEvent, screen} from '@testing-library/react-native';
import {app, buildPagePin, launchApp, recreateActivity} from '../support/app';
import {
  chooseMenuItem,
  fillField,
  findButton,
  pressButton,
  setSwitch,
  swipeToDelete,
} from '../support/controls';
import {databaseFaults} from '../support/database_double';
import {device, openLink} from '../support/device';

function launchWithPins(titles) {
  return launchApp({
    records: {pins: [...titles].map(title => buildPagePin(title))},
  });
}

function getWidgetTitles() {
  return device.widgetPins.map(pin => pin.title).join('');
}

async function addLinkPin(url) {
  await pressButton('Pinboard', 'Add link pin');
  await fillField('Title', 'Link');
  await fillField('URL', url);
  await pressButton('Save');
}

test('the widget gets the first eight pins', async () => {
  await launchWithPins('ABCDEFGHI');

  expect(getWidgetTitles()).toBe('ABCDEFGH');
});

test('Undo returns a deleted pin to its index', async () => {
  await launchWithPins('ABC');
  await pressButton('Pinboard');
  swipeToDelete('B');

  await pressButton('Undo');

  expect(getWidgetTitles()).toBe('ABC');
});

test('Undo keeps the order after an earlier record has left the list', async () => {
  await launchWithPins('ABC');
  await pressButton('Pinboard');
  swipeToDelete('B');
  // The wiki merged page A into C.
  app.store.pins.renamePage({project: 'demo', title: 'A'}, 'C');

  await pressButton('Undo');

  expect(getWidgetTitles()).toBe('BC');
});

test('a change that is not stored yet outlives an Android activity', async () => {
  await launchWithPins('A');
  databaseFaults.failsToWrite = true;
  await addLinkPin('https://example.com');

  await recreateActivity();

  expect(getWidgetTitles()).toBe('ALink');
});

test.each([
  ['Move up', 'BAC'],
  ['Move down', 'ACB'],
  ['Delete', 'AC'],
])('the screen reader action %s gives %s', async (actionName, expected) => {
  await launchWithPins('ABC');
  await pressButton('Pinboard');

  fireEvent(await findButton('B'), 'accessibilityAction', {
    nativeEvent: {actionName},
  });

  expect(getWidgetTitles()).toBe(expected);
});

test('renaming a pin changes its label and not its page', async () => {
  await launchWithPins('A');
  await pressButton('Pinboard');

  await chooseMenuItem('More actions for A', 'Rename');
  await fillField('Title', 'Favourite');
  await pressButton('Save');

  expect(device.widgetPins).toEqual([
    {title: 'Favourite', url: 'kaishi://open?project=demo&page=A'},
  ]);
});

test("a link pin typed without a scheme opens from the widget's URL", async () => {
  await launchApp();
  await addLinkPin(' example.com/a ');

  openLink(device.widgetPins[0].url);

  expect(device.openedUrls).toEqual(['https://example.com/a']);
});

test.each([
  ['ftp://example.com', /Enter a web address/],
  ['https://scrapbox.io/demo/Log?body=x', /adds text to its page each time/],
])('the link pin %s is refused', async (url, message) => {
  await launchApp();

  await addLinkPin(url);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(app.store.pins.records).toHaveLength(0);
});

test('quick actions use the first two of the top four pins that are on', async () => {
  await launchWithPins('ABCDE');
  await pressButton('Settings');

  await setSwitch('A', false);
  await setSwitch('B', false);
  await setSwitch('C', false);

  expect(device.quickActions.map(item => item.title)).toEqual([
    'New page',
    'Pinboard',
    'D',
  ]);
});
