import {screen, waitFor} from '@testing-library/react-native';
import {PLATFORMS} from '../support/app';
import {pressButton} from '../support/controls';
import {
  clickInPage,
  expectSavedPage,
  launchOnWiki,
  pullToReload,
  tapLineEnd,
  waitForNewDocument,
  waitForPage,
} from '../support/wiki';

const BANNER = 'Reload after returning to your project';

describe.each(PLATFORMS)(
  "on %s, after a visit to the wiki's settings",
  platform => {
    beforeEach(async () => {
      await launchOnWiki({platform, page: ['Ideas', 'first', 'second']});
      await clickInPage('a[href="/settings/profile"]');
      await screen.findByText(BANNER);
      await clickInPage('a[href="/demo/"]');
      await clickInPage('.page-list-item a');
      await waitForPage('Ideas');
    });

    test('the banner stays until a pull to reload, after which the toolbar works', async () => {
      expect(screen.getByText(BANNER)).toBeOnTheScreen();

      await waitForNewDocument(() => pullToReload(platform));

      await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
      await tapLineEnd(1);
      await pressButton('Line down');
      await expectSavedPage(['Ideas', 'second', 'first']);
    });

    test('the toolbar works without a reload', async () => {
      await pressButton('Dismiss');
      await tapLineEnd(1);

      await pressButton('Line down');

      await expectSavedPage(['Ideas', 'second', 'first']);
    });
  },
);
