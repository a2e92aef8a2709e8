import {screen, waitFor} from '@testing-library/react-native';
import {app, buildPagePin} from '../support/app';
import {fillField, findButton, pressButton} from '../support/controls';
import {LOG_SETTINGS} from '../support/notes';
import {
  getBrowserPage,
  getDocumentLoads,
  launchOnWiki,
  waitForPage,
  wiki,
} from '../support/wiki';

const FIELD = 'Search titles in /demo';

beforeEach(async () => {
  ['夏のカレー', 'カレー', 'カレーうどん', 'Ｒｅａｃｔ notes'].forEach(title =>
    wiki.setPage('demo', [title]),
  );
  const pins = [{...buildPagePin('Roadmap', 'team'), title: 'Big ideas'}];
  await launchOnWiki({
    page: ['Ideas'],
    records: {pins},
    settings: LOG_SETTINGS,
  });
});

function expectMatches(titles) {
  return waitFor(() =>
    expect(app.store.search.matches.map(page => page.title)).toEqual(titles),
  );
}

async function searchFor(query) {
  await pressButton('Search');
  await fillField(FIELD, query);
}

test('no title list is requested until Search opens', () => {
  expect(
    wiki.getRequests().filter(({url}) => url.includes('search/titles')),
  ).toEqual([]);
});

test('an empty field lists recent pages', async () => {
  await pressButton('Search');

  expect(await findButton('Ideas')).toBeOnTheScreen();
});

test("today's page is one tap away", async () => {
  await pressButton('Search', 'Today’s page');

  await waitForPage('Log');
  expect(getBrowserPage().url()).toBe(`${wiki.origin}/demo/Log`);
});

test('hiragana finds katakana titles, the exact one first', async () => {
  await searchFor('かれー');

  await expectMatches(['カレー', 'カレーうどん', '夏のカレー']);
});

test('a match opens its page', async () => {
  await searchFor('NOTES react');

  await pressButton('Ｒｅａｃｔ notes');

  expect(
    await findButton('Ｒｅａｃｔ notes, switch project'),
  ).toBeOnTheScreen();
});

test('titles beyond the first 10,000 are found', async () => {
  const titles = Array.from({length: 10010}, (_, index) => `Page ${index}`);
  titles.forEach(title => wiki.setPage('demo', [title]));
  await searchFor('page 10009');
  await expectMatches(['Page 10009']);

  await fillField(FIELD, 'うどん');

  await expectMatches(['カレーうどん']);
});

test('"Create this page" fills in the New page form', async () => {
  await searchFor('Unwritten');

  await pressButton('Create this page');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Unwritten');
});

test('"Search page text" opens the wiki\'s own search', async () => {
  await searchFor('a&b');

  await pressButton('Search page text');

  await waitFor(() =>
    expect(getDocumentLoads()).toContain('/demo/search/page?q=a%26b'),
  );
});

test('offline, pins and recent pages are searched', async () => {
  wiki.setOnline(false);

  await searchFor('ideas');

  await screen.findByText(/Pins and recent pages can still be found/);
  await expectMatches(['Ideas', 'Roadmap']);
});

test('a slow earlier query does not replace a later result', async () => {
  await searchFor('react');
  await waitFor(() => expect(app.store.search.isLoading).toBe(false));
  let answerSlowQuery;
  jest
    .spyOn(app.services.wikiBridge, 'sendRequest')
    .mockImplementationOnce(
      () => new Promise(resolve => (answerSlowQuery = resolve)),
    );
  const slowQuery = app.store.search.setQuery('夏');
  await fillField(FIELD, 'うどん');
  await expectMatches(['カレーうどん']);

  answerSlowQuery(['夏のカレー']);
  await slowQuery;

  await expectMatches(['カレーうどん']);
});
