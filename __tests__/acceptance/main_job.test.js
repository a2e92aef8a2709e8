import {screen} from '@testing-library/react-native';
import {PLATFORMS} from '../support/app';
import {chooseOption, pressButton} from '../support/controls';
import {
  clickInPage,
  expectSavedPage,
  launchOnWiki,
  signInThroughGuide,
  tapLineEnd,
  typeText,
  waitForPage,
  waitForPageList,
  wiki,
} from '../support/wiki';

test.each(PLATFORMS)(
  'on %s a new user signs in, picks a project and edits a page with the toolbar',
  async platform => {
    wiki.setPage('team', ['Plan', 'first', 'second']);
    await launchOnWiki({platform, isFreshInstall: true});

    await signInThroughGuide();
    await chooseOption('/team');
    await screen.findByText('Pull down to reload');
    await pressButton('Start writing');
    await waitForPageList('team');
    await clickInPage('text=Plan');
    await waitForPage('Plan');
    await tapLineEnd(2);
    await typeText(' step');
    await pressButton('Line up', 'Indent');

    await expectSavedPage(['Plan', ' second step', 'first'], 'team');
  },
);
