import fc from 'fast-check';
import {buildAppLink, parseAppLink} from '../../src/utils/app_link';
import {titleArbitrary} from '../support/arbitraries';

test.each([
  [
    'kaishi://open?project=p&page=a%20b',
    {action: 'open', project: 'p', page: 'a b'},
  ],
  [' KAISHI://Open/?page=メモ ', {action: 'open', page: 'メモ'}],
  ['kaishi://open?project=%20ｐ&page=', {action: 'open', project: 'p'}],
  ['kaishi://open?action=note&other=1', {action: 'open'}],
  ['kaishi://pin?id=1', {action: 'pin', id: '1'}],
  ['kaishi://new?title=T', {action: 'new', title: 'T'}],
  ['kaishi://pinboard', {action: 'pinboard'}],
  ['kaishi://search?query=a+b', {action: 'search', query: 'a b'}],
  [
    'kaishi://note?text=a%0Ab&page=T',
    {action: 'note', text: 'a\nb', page: 'T'},
  ],
  ['kaishi://today', {action: 'today'}],
  ['kaishi://scrapbox.io/p/a_b', {action: 'open', project: 'p', page: 'a b'}],
  ['kaishi://cosen.se/p/', {action: 'open', project: 'p'}],
  [
    'kaishi://scrapbox.io/p/T?body=x',
    {action: 'note', project: 'p', page: 'T', text: 'x'},
  ],
  [
    'kaishi://scrapbox.io/p/new?body=x',
    {action: 'note', project: 'p', text: 'x'},
  ],
])('%s is parsed', (url, expected) => {
  expect(parseAppLink(url)).toStrictEqual(expected);
});

test.each([
  ['another scheme', 'https://open?page=T'],
  ['an unknown action', 'kaishi://delete'],
  ['an inherited property name', 'kaishi://constructor'],
  ['a pin with no id', 'kaishi://pin'],
  ['a project that is a path', 'kaishi://open?project=../logout'],
  ['a reserved project name', 'kaishi://open?project=logout'],
  ['an over-long page', `kaishi://open?page=${'a'.repeat(241)}`],
  ['a wiki URL that is not a page', 'kaishi://scrapbox.io/logout'],
  ['an over-long link', `kaishi://note?text=${'a'.repeat(1000000)}`],
  ['null', null],
])('%s is an invalid link', (description, url) => {
  expect(parseAppLink(url)).toBeNull();
});

test('any title survives the round trip through an app link', () => {
  fc.assert(
    fc.property(titleArbitrary, page => {
      const link = {action: 'open', project: 'p', page};

      expect(parseAppLink(buildAppLink(link))).toEqual(link);
    }),
    {seed: 1, numRuns: 1000},
  );
});

test('any string gives null or a link whose values are all strings', () => {
  const prefixes = [
    '',
    'kaishi://',
    'kaishi://open?page=',
    'kaishi://scrapbox.io/p/',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...prefixes),
      titleArbitrary,
      (prefix, text) => {
        const values = Object.values(parseAppLink(prefix + text) ?? {});

        expect(values.filter(value => typeof value !== 'string')).toEqual([]);
      },
    ),
    {seed: 2, numRuns: 1000},
  );
});
