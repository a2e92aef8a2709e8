import {waitFor} from '@testing-library/react-native';
import {PLATFORMS} from '../support/app';
import {closeScreen, fillField, pressButton} from '../support/controls';
import {device} from '../support/device';
import {launchOnWiki} from '../support/wiki';

test.each(PLATFORMS)(
  "on %s a menu item writes the page's character count to the clipboard",
  async platform => {
    await launchOnWiki({platform, page: ['Ideas', 'twelve chars']});
    await pressButton('Settings', 'Menu items', 'Add menu item');
    await fillField('Label', 'Count');
    await fillField(
      'Script',
      "porter.writeClipboard(porter.getText().length+'')",
    );
    await pressButton('Save');
    closeScreen();
    closeScreen();

    await pressButton('Page Menu', 'Count');

    await waitFor(() => expect(device.clipboard).toBe('18'));
  },
);
