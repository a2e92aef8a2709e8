import fc from 'fast-check';
import {findTitleError, getTitleKey} from '../../src/utils/page_title';
import {
  WIKI_ORIGINS,
  buildPageUrl,
  parseWikiUrl,
} from '../../src/utils/wiki_url';
import {titleArbitrary} from '../support/arbitraries';

const origin = 'https://scrapbox.io';

test.each([
  ['a b', 'a_b'],
  ['50%/?#', '50%25%2F%3F%23'],
  ["!'()*", '%21%27%28%29%2A'],
  ['\ud83d', '%EF%BF%BD'],
  [undefined, ''],
])('the title %j has the path %j', (title, expected) => {
  expect(buildPageUrl({origin, project: 'p', title})).toBe(
    `${origin}/p/${expected}`,
  );
});

test.each([
  ['/p/a_b/c?x=1#id', 'page', 'p', 'a b/c'],
  ['/p/a%20b', 'page', 'p', 'a b'],
  ['/p/new_', 'page', 'p', 'new_'],
  ['/p/100%', 'page', 'p', '100%'],
  ['/p/settings', 'page', 'p', 'settings'],
  ['/p/', 'project', 'p', null],
  ['/p', 'project', 'p', null],
  ['/settings/profile', 'settings', null, null],
  ['/projects/p/settings/basic', 'settings', 'p', null],
  ['/login/google', 'login', null, null],
  ['/auth/callback', 'login', null, null],
  ['/p/new', 'other', 'p', null],
  ['/p/search/page?q=a', 'other', 'p', null],
  ['/files/1.png', 'other', null, null],
  ['/', 'other', null, null],
])('the path %s has the kind %s', (path, kind, project, title) => {
  expect(parseWikiUrl(origin + path, WIKI_ORIGINS)).toEqual({
    kind,
    project,
    title,
  });
});

test.each([
  'http://scrapbox.io',
  'https://www.scrapbox.io',
  'HTTPS://COSEN.SE',
])('%s is a form of a wiki origin', form => {
  expect(parseWikiUrl(`${form}/p/`, WIKI_ORIGINS).project).toBe('p');
});

test.each([
  'https://scrapbox.io.example.com/p/',
  'https://scrapbox.io@example.com/p/',
  'https://box.io/p/',
  'https://scrapbox.io:8443/p/',
  'ftp://scrapbox.io/p/',
  'https://scrapbox.io/p/%E3%81',
  'not a URL',
  undefined,
])('%s is not a wiki URL', url => {
  expect(parseWikiUrl(url, WIKI_ORIGINS)).toBeNull();
});

test('any valid title reaches the same page through its URL', () => {
  const validTitles = titleArbitrary.filter(title => !findTitleError(title));
  fc.assert(
    fc.property(validTitles, title => {
      const url = buildPageUrl({origin, project: 'p', title});

      expect(getTitleKey(parseWikiUrl(url, WIKI_ORIGINS).title)).toBe(
        getTitleKey(title),
      );
    }),
    {seed: 1, numRuns: 1000},
  );
});
