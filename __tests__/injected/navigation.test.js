import {setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

beforeEach(() => session.wiki.setPage('demo', ['Other page', 'a', 'b']));

describe('openPage', () => {
  const openPage = title => session.sendRequest('openPage', {title});

  test.each([
    ['a saved page', 'other_page', {title: 'Other page', isPersistent: true}],
    [
      'a missing page',
      'a/b? 100% 🍊',
      {title: 'a/b? 100% 🍊', isPersistent: false},
    ],
    ['the open page', 'Title', {title: 'Title', isPersistent: true}],
  ])('shows %s in the same document', async (_, title, expectedState) => {
    const {documentId} = await session.openPage(['Title', 'a']);
    expect(await openPage(title)).toMatchObject({...expectedState, documentId});
  });

  test.each(['Title', 'Renamed'])(
    'follows a rename from page "%s"',
    async startTitle => {
      session.wiki.renamePage('demo', 'Other page', 'Renamed');
      await session.openTitle(startTitle);
      expect(await openPage('Other page')).toMatchObject({title: 'Renamed'});
    },
  );

  test('rejects with offline when the page cannot be loaded', async () => {
    await session.openPage(['Title', 'a']);
    session.wiki.setOnline(false);
    await expect(openPage('Other page')).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

test('edits work after going from a page to the list and to another page', async () => {
  const {documentId} = await session.openPage(['Title', 'a|']);
  await session.clickElement('nav a[href="/demo/"]');
  await session.waitForState({layout: 'list', pageId: null, hasFocus: false});
  await session.clickElement('a[href="/demo/Other_page"]');
  await session.waitForState({title: 'Other page', documentId});
  await session.setCaretPosition({line: 1, char: 0});
  await session.sendRequest('moveLines', {unit: 'line', direction: 'down'});
  expect(await session.getLines()).toEqual(['Other page', 'b', 'a']);
});

describe('links', () => {
  async function pressLink(notation) {
    await session.openPage(['Title', notation]);
    await session.clickElement('.lines a');
    return session.getNotifications('linkPressed');
  }

  test.each(['[Other page]', '#Other_page', '[Other page.icon]'])(
    '%s is left to the wiki',
    async notation => {
      expect(await pressLink(notation)).toEqual([]);
      await session.waitForState({title: 'Other page'});
    },
  );

  test.each(['[/team/Notes]', '[/team/Notes.icon]'])(
    '%s is posted as wiki notation',
    async notation => {
      expect(await pressLink(notation)).toEqual([
        {url: `${session.wiki.origin}/team/Notes`, isWikiNotation: true},
      ]);
    },
  );

  test('a URL of another site is posted', async () => {
    const url = `${session.wiki.externalOrigin}/article?a=1`;
    expect(await pressLink(`[${url} label]`)).toEqual([
      {url, isWikiNotation: false},
    ]);
  });

  test('a wiki URL in the text is posted and not routed', async () => {
    const url = `${session.wiki.origin}/demo/Other_page`;
    expect(await pressLink(`[${url} label]`)).toEqual([
      {url, isWikiNotation: false},
    ]);
    expect(await session.evaluate(() => location.pathname)).toBe('/demo/Title');
  });
});
