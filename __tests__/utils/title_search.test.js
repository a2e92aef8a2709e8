import fc from 'fast-check';
import {createTitleIndex, searchTitleIndex} from '../../src/utils/title_search';

function searchTitles(titles, query, limit = Infinity) {
  const indexes = searchTitleIndex(createTitleIndex(titles), query, limit);
  return indexes.map(index => titles[index]);
}

test.each([
  ['case', 'React', 'rEACT'],
  ['width', 'ＡＰＩ設計', 'api'],
  ['kana type', 'カレー', 'かれー'],
  ['half-width kana', 'ｶﾞｲﾄﾞ', 'がいど'],
  ['the order and separator of terms', '京都の旅行', '旅行　京都'],
  ['underscores', 'a_b', 'a b'],
])('a search ignores %s', (description, title, query) => {
  expect(searchTitles(['other', title], query)).toEqual([title]);
});

test('exact titles rank above prefixes, phrases and scattered terms', () => {
  const ranked = ['ｂ ｃ', 'b c', 'b c d', 'a b c', 'c a b'];

  expect(searchTitles([...ranked].reverse(), 'ｂ ｃ')).toEqual(ranked);
});

test('the limit never drops an exact title', () => {
  expect(searchTitles(['a 1', 'a 2', 'a'], 'a', 2)).toEqual(['a', 'a 1']);
});

test('the matches are exactly the titles that contain all the terms', () => {
  const word = fc.string({
    unit: fc.constantFrom(...'ab.(あ'),
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(
      fc.array(word),
      fc.array(
        word.map(text => text.slice(0, 2)),
        {minLength: 1, maxLength: 3},
      ),
      (titles, terms) => {
        const expected = titles.filter(title =>
          terms.every(term => title.includes(term)),
        );

        expect(searchTitles(titles, terms.join(' ')).sort()).toEqual(
          expected.sort(),
        );
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
