import {expandPlaceholders} from '../../src/utils/placeholders';

const now = new Date(2027, 0, 1, 0, 5);

test.each([
  ['{date}', '2027-01-01'],
  ['{time}', '00:05'],
  ['{yesterday}', '2026-12-31'],
  ['{tomorrow}', '2027-01-02'],
  ['{date:YYYY/MM/DD}', '2027/01/01'],
  ['{time:H:mm:ss}', '0:05:00'],
  ['{title}', 'Trip'],
  ['{unknown} {date:} {', '{unknown} {date:} {'],
])('%s expands to %s', (text, expected) => {
  expect(expandPlaceholders(text, {now, title: 'Trip'})).toEqual({
    text: expected,
    cursorOffset: null,
  });
});

test('an inserted value is not expanded again', () => {
  const title = '{date} $& {cursor}';

  expect(expandPlaceholders('{title}', {now, title}).text).toBe(title);
});

test('{title} stays as typed when there is no title', () => {
  expect(expandPlaceholders('{title}', {now}).text).toBe('{title}');
});

test('the first {cursor} gives a UTF-16 offset and the others are removed', () => {
  expect(expandPlaceholders('😀{time}{cursor}a{cursor}', {now})).toEqual({
    text: '😀00:05a',
    cursorOffset: 7,
  });
});
