import {
  findMissingTexts,
  formatSharedText,
  splitNoteLines,
} from '../../src/utils/note_text';

test.each([
  [
    {text: 'https://example.com/a', title: 'A page'},
    '[https://example.com/a A page]',
  ],
  [
    {text: 'https://example.com/?a[]=1', title: '[PR]\n x'},
    '[https://example.com/?a%5B%5D=1 PR x]',
  ],
  [{text: 'https://example.com/a'}, 'https://example.com/a'],
  [{text: 'a\r\nb', title: 'Subject'}, 'Subject\na\nb'],
  [{text: 'Subject and more', title: 'Subject'}, 'Subject and more'],
])('the shared content %j becomes %j', (content, expected) => {
  expect(formatSharedText(content)).toBe(expected);
});

test('a note keeps its indents and inner blank lines only', () => {
  expect(splitNoteLines('\n　\n a\r\n\r\nb\n \n')).toEqual([' a', '', 'b']);
});

describe('findMissingTexts', () => {
  function findMissing(expectedTexts, bodyLines) {
    return findMissingTexts({
      expectedTexts,
      savedLines: [{text: 'title'}, ...bodyLines].map(line => ({
        id: 'new',
        userId: 'me',
        ...line,
      })),
      baselineLineIds: ['old'],
      userId: 'me',
    });
  }

  test('a written line counts once', () => {
    expect(findMissing(['a', 'b', 'a'], [{text: 'a'}])).toEqual(['b', 'a']);
  });

  test.each([
    ['a line of the baseline', 'a', [{text: 'a', id: 'old'}]],
    ["another user's line", 'a', [{text: 'a', userId: 'other'}]],
    ['the title line', 'title', []],
    ['a blank line alone', '', [{text: ''}]],
  ])('%s is not taken for a written line', (description, text, bodyLines) => {
    expect(findMissing(['x', text, 'y'], bodyLines)).toEqual(['x', text, 'y']);
  });
});
