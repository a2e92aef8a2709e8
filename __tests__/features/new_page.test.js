import {screen} from '@testing-library/react-native';
import {app} from '../support/app';
import {
  chooseOption,
  fillField,
  findButton,
  pressButton,
  waitForToast,
} from '../support/controls';
import {
  clickInPage,
  expectSavedPage,
  launchOnWiki,
  readEditorLines,
  typeText,
  waitForNewDocument,
  waitForPage,
  wiki,
} from '../support/wiki';

async function openForm(body = 'template text') {
  const templates = [{name: 'Default', body, isDefault: true}];
  await launchOnWiki({
    page: ['Start', '{date}', ' child'],
    records: {templates},
  });
  await pressButton('New page');
}

async function createPage(title) {
  await fillField('Title', title);
  await pressButton('Create');
}

test('the caret lands at {cursor}', async () => {
  await openForm('above\nmiddle {cursor}!\nbelow');
  await createPage(' Trip ');
  await expectSavedPage(['Trip', 'above', 'middle !', 'below']);
  await findButton('Hide keyboard');

  await typeText('X');

  await expectSavedPage(['Trip', 'above', 'middle X!', 'below']);
});

test('a 20,000-character Japanese template arrives whole, and only once', async () => {
  const lines = [...Array(199).fill('あ'.repeat(99)), '終'.repeat(100)];
  await openForm(lines.join('\n'));
  await createPage('長い');
  await expectSavedPage(['長い', ...lines]);

  await waitForNewDocument(() => pressButton('Page Menu', 'Reload'));

  expect(await readEditorLines()).toEqual(['長い', ...lines]);
});

test('a title keeps its underscores', async () => {
  await openForm();

  await createPage('snake_case name');

  await expectSavedPage(['snake_case name', 'template text']);
});

test('"No template" opens the page ready for typing below the title', async () => {
  await openForm();
  await chooseOption('No template');
  await createPage('Blank');
  await findButton('Hide keyboard');

  await typeText('X');

  await expectSavedPage(['Blank', 'X']);
});

test("a page can be created from the wiki's settings, which needs a document load", async () => {
  await openForm();
  await clickInPage('a[href="/settings/profile"]');
  await screen.findByText('Cosense settings', {includeHiddenElements: true});

  await createPage('Trip');

  await expectSavedPage(['Trip', 'template text']);
});

test('a duplicate copies this page literally', async () => {
  await launchOnWiki({page: ['Start', '{date}', ' child']});
  await pressButton('Page Menu', 'Duplicate from template');

  await createPage('Copy');

  await expectSavedPage(['Copy', '{date}', ' child']);
});

test('a title that the wiki would not keep gets an inline error', async () => {
  await openForm();

  for (const [title, message] of [
    ['　 ', 'Enter a title.'],
    ['a'.repeat(241), 'A title can have at most 240 characters.'],
    ['[a]', 'A title cannot contain [ or ].'],
    ['me.icon', 'A title cannot end in “.icon”.'],
    ['https://a', 'A title cannot contain http:// or https://.'],
    ['new', 'Cosense cannot use this title. Choose another.'],
  ]) {
    await createPage(title);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

test('an existing title offers its page, which is not changed', async () => {
  wiki.setPage('demo', ['Old page', 'kept']);
  await openForm();

  await createPage('old_PAGE');
  await pressButton('Open the existing page');

  await waitForPage('Old page');
  expect(await readEditorLines()).toEqual(['Old page', 'kept']);
});

test('a page that appears after the check is not changed', async () => {
  await openForm();
  const {navigator} = app.services;
  jest.spyOn(navigator, 'showEditor').mockImplementationOnce(() => {
    wiki.setPage('demo', ['Trip', 'kept']);
    navigator.showEditor();
  });

  await createPage('Trip');

  await waitForToast('already exists');
  expect(await readEditorLines()).toEqual(['Trip', 'kept']);
});

test('the form keeps its input when the wiki cannot be reached', async () => {
  await openForm();
  wiki.setOnline(false);

  await createPage('Trip');

  expect(
    await screen.findByText(/Cosense cannot be reached/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Trip');
});
