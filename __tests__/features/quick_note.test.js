import {screen, waitFor} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {PLATFORMS, app, restartApp} from '../support/app';
import {
  chooseOption,
  closeScreen,
  fillField,
  pressButton,
} from '../support/controls';
import {device, openLink} from '../support/device';
import {LOG_SETTINGS, expectEmptyOutbox, saveNote} from '../support/notes';
import {
  expectSavedPage,
  launchOnWiki,
  readEditorLines,
  waitForPage,
} from '../support/wiki';

const templates = [{name: 'Diary', body: '{title}\n#diary\n{cursor}'}];

test.each(PLATFORMS)(
  "on %s a note goes to today's page and the open page stays",
  async platform => {
    await launchOnWiki({platform, page: ['Ideas', 'text']});

    await saveNote('思いつき\n detail');

    await expectSavedPage([
      dayjs().format('YYYY-MM-DD'),
      '思いつき',
      ' detail',
    ]);
    expect(await readEditorLines()).toEqual(['Ideas', 'text']);
  },
);

test('the hidden web view is mounted only while there is work', async () => {
  await launchOnWiki({page: ['Ideas']});
  await saveNote('note');
  await waitFor(() => expect(device.webViews).toHaveLength(2));

  await expectEmptyOutbox();

  await waitFor(() => expect(device.webViews).toHaveLength(1));
});

test('two identical notes both arrive', async () => {
  await launchOnWiki({page: ['Log', 'same'], settings: LOG_SETTINGS});

  await saveNote('same');
  await saveNote('same');

  await expectEmptyOutbox();
  await expectSavedPage(['Log', 'same', 'same', 'same']);
});

test('the title pattern and template from Settings shape a new page once', async () => {
  await launchOnWiki({records: {templates}});
  await pressButton('Settings', 'Today’s page');
  await fillField('Title', 'log_{date:YYYY}');
  await chooseOption('Diary');
  await pressButton('Save');
  closeScreen();

  await saveNote('first');
  await saveNote('second');

  await expectSavedPage([`log_${dayjs().year()}`, '#diary', 'first', 'second']);
});

test('a title pattern that the wiki would rewrite is refused', async () => {
  await launchOnWiki();
  await pressButton('Settings', 'Today’s page');
  await fillField('Title', '[{date}]');

  await pressButton('Save');

  expect(screen.getByText('A title cannot contain [ or ].')).toBeOnTheScreen();
});

test('the draft survives the app being ended', async () => {
  await launchOnWiki({launchUrl: 'kaishi://note'});
  await fillField('Note', 'unfinished');

  await restartApp({launchUrl: 'kaishi://note'});

  expect(await screen.findByDisplayValue('unfinished')).toBeOnTheScreen();
});

test('a shared link is added below the draft', async () => {
  await launchOnWiki({
    platform: 'android',
    launchUrl: 'kaishi://note?text=draft',
    settings: LOG_SETTINGS,
  });

  openLink('kaishi://note?text=https%3A%2F%2Fexample.com%2F&title=Example');
  await pressButton('Save');

  await expectSavedPage(['Log', 'draft', '[https://example.com/ Example]']);
});

test.each([
  'kaishi://note?project=team&page=Inbox&text=hello',
  'kaishi://scrapbox.io/team/Inbox?body=hello',
])('%s writes only after Save', async url => {
  await launchOnWiki({page: ['Ideas']});
  openLink(url);
  await screen.findByDisplayValue('hello');
  expect([app.store.outbox.records, device.webViews.length]).toEqual([[], 1]);

  await pressButton('Save');

  await expectSavedPage(['Inbox', 'hello'], 'team');
});

test('an over-long note is refused and kept', async () => {
  await launchOnWiki();

  await saveNote('x'.repeat(50001));

  expect(screen.getByText(/at most 50000 characters/)).toBeOnTheScreen();
  expect(app.store.draft.text).toHaveLength(50001);
});

test("the link to today's page writes its template only when asked", async () => {
  await launchOnWiki({
    launchUrl: 'kaishi://today',
    settings: {...LOG_SETTINGS, dailyTemplateId: 'templates-0'},
    records: {templates},
  });
  await waitForPage('Log');
  await screen.findByText('Today’s page is new.');
  expect(await readEditorLines()).toEqual(['Log']);

  await pressButton('Use template');

  await expectSavedPage(['Log', '#diary', '']);
});
