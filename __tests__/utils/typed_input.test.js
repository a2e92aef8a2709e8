import {parseTypedProject, parseTypedUrl} from '../../src/utils/typed_input';
import {WIKI_ORIGINS} from '../../src/utils/wiki_url';

test.each([
  'my-notes',
  '　my-notes \r\n',
  '/my-notes/',
  'ｍｙ－ｎｏｔｅｓ',
  'https://scrapbox.io/my-notes/',
  'https://cosen.se/my-notes/Some_page#1',
  'scrapbox.io/my-notes',
])('%j names the project my-notes', input => {
  expect(parseTypedProject(input, WIKI_ORIGINS)).toBe('my-notes');
});

test.each(['', 'my notes', '-a', 'メモ', 'settings', 'https://example.com/a'])(
  '%j names no project',
  input => {
    expect(parseTypedProject(input, WIKI_ORIGINS)).toBeNull();
  },
);

test.each([
  [' example.com/a ', 'https://example.com/a'],
  ['HTTP://Example.com', 'http://example.com/'],
  ['example.com:8080', 'https://example.com:8080/'],
  ['ｅｘａｍｐｌｅ．ｃｏｍ', 'https://example.com/'],
  ['https://example.com/（a）', 'https://example.com/%EF%BC%88a%EF%BC%89'],
  ['mailto:a@example.com', null],
  ['file:///a', null],
  ['two words', null],
  ['word', null],
  ['', null],
])('the typed address %j is %j', (input, expected) => {
  expect(parseTypedUrl(input)).toBe(expected);
});
