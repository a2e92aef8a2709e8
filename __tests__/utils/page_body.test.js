import {expandPageBody} from '../../src/utils/page_body';

test.each([
  ['{title}\r\na{cursor}b', {text: 'ab', cursorOffset: 1}],
  ['{title}{cursor}\na', {text: 'a', cursorOffset: 0}],
  ['{title}', {text: '', cursorOffset: null}],
  ['About {title}', {text: 'About Trip', cursorOffset: null}],
])('the template %j gives the body %j', (body, expected) => {
  expect(expandPageBody(body, {now: new Date(), title: 'Trip'})).toEqual(
    expected,
  );
});
