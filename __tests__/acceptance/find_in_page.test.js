import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../support/controls';
import {device} from '../support/device';
import {launchOnWiki} from '../support/wiki';

test('find treats regular expression metacharacters as text', async () => {
  await launchOnWiki({page: ['Notes', 'a.b(c)', 'c']});
  await pressButton('Page Menu', 'Find in page');

  await fillField('Find in page', '(c)');

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  expect(device.toasts).toEqual([]);
});
