import {revertSmartPunctuation} from '../../src/utils/smart_punctuation';

test.each([
  ['f()', 'f(‘)', "f(')"],
  ['"a', '"a”', '"a"'],
  ['i-;', 'i—;', 'i--;'],
  ['f(abc)', 'f(“)', 'f(")'],
])(
  'a keystroke that turns %j into %j gives %j',
  (previousText, text, expected) => {
    expect(revertSmartPunctuation(previousText, text)).toBe(expected);
  },
);

test.each([
  ['pasted text', "''", "'“a”'"],
  ['a deletion before a curly quote', 'a“', '“'],
  ['Japanese input', "''", "'済'"],
])('%s is not changed', (description, previousText, text) => {
  expect(revertSmartPunctuation(previousText, text)).toBe(text);
});
