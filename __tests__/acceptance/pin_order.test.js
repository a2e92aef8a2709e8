import {buildPagePin} from '../support/app';
import {dragRow, pressButton, swipeToDelete} from '../support/controls';
import {device, openLink} from '../support/device';
import {
  launchOnWiki,
  readEditorLines,
  waitForPage,
  wiki,
} from '../support/wiki';

beforeEach(async () => {
  const pins = ['A', 'B', 'C'].map(title => buildPagePin(title));
  await launchOnWiki({records: {pins}});
  await pressButton('Pinboard');
});

test('a pin dragged to the top becomes the first quick-action pin', async () => {
  wiki.setPage('demo', ['C', 'third']);

  dragRow('C', 0);

  const titles = device.quickActions.map(action => action.title);
  expect(titles).toEqual(['New page', 'Pinboard', 'C', 'A']);
  openLink(device.quickActions[2].userInfo.url);
  await waitForPage('C');
  expect(await readEditorLines()).toEqual(['C', 'third']);
});

test('deleting a pin with its swipe button updates the widget', () => {
  swipeToDelete('C');

  expect(device.widgetPins.map(pin => pin.title)).toEqual(['A', 'B']);
});
