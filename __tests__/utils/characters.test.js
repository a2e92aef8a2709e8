import {splitCharacters, truncateText} from '../../src/utils/characters';

test.each(['a', 'あ', '😀', '👍🏽', '👨‍👩‍👧‍👦', '🇯🇵', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'か\u3099', 'ｶﾞ'])(
  '%s is one character',
  character => {
    expect(splitCharacters(character.repeat(2))).toEqual([
      character,
      character,
    ]);
  },
);

test('text within the limit is not truncated', () => {
  expect(truncateText('😀😀😀', 3)).toBe('😀😀😀');
});

test('truncation does not split a character', () => {
  expect(truncateText('ab👨‍👩‍👧‍👦', 5)).toBe('ab…');
});
