import {screen} from '@testing-library/react-native';
import {PLATFORMS, restartApp} from '../support/app';
import {findButton, pressButton} from '../support/controls';
import {device} from '../support/device';
import {launchOnWiki, readEditorLines, waitForPage} from '../support/wiki';

test('a pinned page appears on the Pinboard and in the widget', async () => {
  await launchOnWiki({page: ['Ideas']});

  await pressButton('Pin', 'Pinboard');

  expect(await findButton('Ideas')).toBeOnTheScreen();
  expect(screen.getByText('/demo')).toBeOnTheScreen();
  expect(device.widgetPins.map(pin => pin.title)).toEqual(['Ideas']);
});

test.each(PLATFORMS)(
  'on %s a tap in the widget opens the page',
  async platform => {
    await launchOnWiki({platform, page: ['Ideas', 'first']});
    await pressButton('Pin');

    await restartApp({launchUrl: device.widgetPins[0].url});

    await waitForPage('Ideas');
    expect(await readEditorLines()).toEqual(['Ideas', 'first']);
  },
);
