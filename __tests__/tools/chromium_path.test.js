import {findChromium} from '../support/chromium_path';

test('a missing Chromium is reported with the remedy', () => {
  expect(() => findChromium({PATH: __dirname})).toThrow(
    'The tests need Chromium, which was not found on PATH. Install it, or set CHROMIUM_PATH',
  );
});

test('CHROMIUM_PATH selects the executable', () => {
  expect(findChromium({CHROMIUM_PATH: __filename})).toBe(__filename);
});
