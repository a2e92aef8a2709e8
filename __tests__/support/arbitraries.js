import fc from 'fast-check';

const SPECIAL_CHARACTERS = [...' _%/?#&=+.\\"\'<>　あ😀\u2028'];

/** Text of up to 240 UTF-16 units, rich in characters that URLs treat specially. */
export const titleArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_CHARACTERS),
    fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
    fc.string({unit: 'grapheme-ascii', minLength: 1, maxLength: 1}),
  ),
  minLength: 1,
  maxLength: 120,
});
