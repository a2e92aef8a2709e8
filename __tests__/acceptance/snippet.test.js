import {PLATFORMS} from '../support/app';
import {
  expectSavedPage,
  launchEditing,
  pressKeys,
  typeText,
} from '../support/wiki';

test.each(PLATFORMS)('on %s Tab expands a typed trigger', async platform => {
  const snippets = [{trigger: 'sig', expansion: '— me'}];
  await launchEditing(['Letter', ''], 1, {platform, records: {snippets}});

  await typeText('sig');
  await pressKeys('Tab');

  await expectSavedPage(['Letter', '— me']);
});
