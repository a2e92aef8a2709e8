import dayjs from 'dayjs';
import {fillField, pressButton, setSwitch} from '../support/controls';
import {openLink} from '../support/device';
import {expectSavedPage, launchOnWiki, readEditorLines} from '../support/wiki';

test('a new page opens with the default template expanded', async () => {
  await launchOnWiki();
  await pressButton('Settings', 'Templates');
  await pressButton('Add template');
  await fillField('Name', 'Dated');
  await fillField('Body', '{title}\n{date}');
  await setSwitch('Default template', true);
  await pressButton('Save');

  openLink('kaishi://new');
  await fillField('Title', 'Trip');
  await pressButton('Create');

  const expectedLines = ['Trip', dayjs().format('YYYY-MM-DD')];
  await expectSavedPage(expectedLines);
  expect(await readEditorLines()).toEqual(expectedLines);
});
