import {screen} from '@testing-library/react-native';
import {chooseOption, pressButton} from '../support/controls';
import {device} from '../support/device';
import {launchOnWiki, signInThroughGuide} from '../support/wiki';

test('after a fresh install the Pinboard shows its empty state and no items', async () => {
  await launchOnWiki({isFreshInstall: true});
  await signInThroughGuide();
  await chooseOption('/demo');

  await pressButton('Start writing', 'Pinboard');

  expect(
    await screen.findByText("Pin pages from the editor's pin button"),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /More actions/})).toBeNull();
  expect(device.widgetPins).toEqual([]);
});
