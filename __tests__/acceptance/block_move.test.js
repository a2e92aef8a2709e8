import {PLATFORMS} from '../support/app';
import {pressButton} from '../support/controls';
import {expectSavedPage, launchEditing} from '../support/wiki';

test.each(PLATFORMS)(
  'on %s block down moves a parent and its children below the next sibling',
  async platform => {
    const page = [
      'Outline',
      'parent',
      ' child 1',
      ' child 2',
      'sibling',
      'end',
    ];
    await launchEditing(page, 1, {platform});

    await pressButton('Block down');

    await expectSavedPage([
      'Outline',
      'sibling',
      'parent',
      ' child 1',
      ' child 2',
      'end',
    ]);
  },
);
