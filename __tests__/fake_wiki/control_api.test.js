import {startFakeWiki} from '../../dev/fake_wiki/server';
import {setUpWiki} from './support/fixture';

const wiki = setUpWiki();

test('setPage replaces a page with an equivalent title', () => {
  wiki.setPage('demo', ['My page', 'old']);
  wiki.setPage('demo', ['my_page', 'new']);
  expect(wiki.getPageLines('demo', 'My page')).toEqual(['my_page', 'new']);
});

test('getPageLines returns null for a deleted page', () => {
  wiki.setPage('demo', ['Title']);
  wiki.deletePage('demo', 'Title');
  expect(wiki.getPageLines('demo', 'Title')).toBeNull();
});

test.each([
  ['trims', '  Trip ', 'Trip'],
  ['replaces square brackets', '[a]b', 'a b'],
  ['removes https://', 'https://example.com', 'example.com'],
  ['removes a final .icon', 'me.icon', 'me'],
  ['escapes "new"', 'new', 'new_'],
  ['numbers a duplicate', 'other', 'other_2'],
  ['keeps 240 UTF-16 units', 'x'.repeat(241), 'x'.repeat(240)],
])('a rename %s', (description, newTitle, expectedTitle) => {
  wiki.setPage('demo', ['Other']);
  wiki.setPage('demo', ['Title']);
  wiki.renamePage('demo', 'Title', newTitle);
  expect(wiki.getPageTitles('demo')).toEqual(['Other', expectedTitle]);
});

test('an unknown project is named in the error', () => {
  expect(() => wiki.setPage('dmeo', ['Title'])).toThrow('received dmeo');
});

test('getRequests lists the method, path and query', async () => {
  await fetch(`${wiki.origin}/api/users/me?a=1`);
  expect(wiki.getRequests()).toEqual([
    {method: 'GET', url: '/api/users/me?a=1', isDocument: false},
  ]);
});

test('reset removes the pages', () => {
  wiki.setPage('demo', ['Title']);
  wiki.reset();
  expect(wiki.getPageTitles('demo')).toEqual([]);
});

test('reset removes a fault', async () => {
  wiki.setRestFault({status: 503});
  wiki.reset();
  const response = await fetch(`${wiki.origin}/api/users/me`);
  expect(response.status).toBe(200);
});

test('a busy port rejects with EADDRINUSE', async () => {
  const port = Number(new URL(wiki.origin).port);
  await expect(startFakeWiki({port})).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
});
