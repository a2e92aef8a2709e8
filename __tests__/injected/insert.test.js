import {createNumberedLines} from './support/sample_lines';
import {setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

describe('insert', () => {
  test.each([
    ['at the caret', ['a|b'], {text: 'X'}, ['aX|b']],
    ['after emoji', ['👨‍👩‍👧🇯🇵|語'], {text: '🍊'}, ['👨‍👩‍👧🇯🇵🍊|語']],
    ['over a selection', ['a^bc|d'], {text: 'X'}, ['aX|d']],
    ['over a reversed selection', ['a|b', 'c^d'], {text: 'X'}, ['aX|d']],
    ['over the same text', ['a^b|c'], {text: 'b'}, ['ab|c']],
    ['CRLF as clean lines', ['|'], {text: 'a\r\n b\rc'}, ['a', ' b', 'c|']],
    ['a lone bracket', ['a|'], {text: '['}, ['a[|']],
    ['a lone bracket over lines', ['a^b', 'c|'], {text: '['}, ['a[|']],
    ['with cursorOffset', ['|'], {text: '🍊()', cursorOffset: 3}, ['🍊(|)']],
    [
      'with cursorOffset after CRLF',
      ['|'],
      {text: 'a\r\nbc', cursorOffset: 4},
      ['a', 'b|c'],
    ],
  ])('writes %s', async (_, body, payload, expectedBody) => {
    await session.openPage(['Title', ...body]);
    await session.sendRequest('insert', payload);
    expect(await session.getMarkedLines()).toEqual(['Title', ...expectedBody]);
  });

  test('keeps quotes, backslashes, a script tag and U+2028 unchanged', async () => {
    const text = '"a" \'b\' \\n \\ `${c}` </script> \u2028 $&';
    await session.openPage(['Title', '|']);
    await session.sendRequest('insert', {text});
    await session.sendRequest('waitForSave');
    expect(session.wiki.getPageLines('demo', 'Title')).toEqual(['Title', text]);
  });

  test('places the caret inside notation far from the end of the text', async () => {
    const prefix = `\u3000${'[日本語 🍊] '.repeat(12)}[* bo`;
    const text = [`${prefix}ld]`, ...createNumberedLines(80)].join('\n');
    await session.openPage(['Title', '|']);
    await session.sendRequest('insert', {text, cursorOffset: prefix.length});
    expect((await session.getMarkedLines())[1]).toBe(`${prefix}|ld]`);
  });

  test('writes 50,000 characters whole', async () => {
    const text = `${'あ'.repeat(99)}\n`.repeat(500);
    await session.openPage(['Title', '|']);
    await session.sendRequest('insert', {text});
    expect(await session.sendRequest('getText')).toBe(`Title\n${text}`);
  });

  test('refuses 50,001 characters', async () => {
    await session.openPage(['Title', 'a|']);
    const text = 'x'.repeat(50001);
    expect(await session.getErrorCode('insert', {text})).toBe('textTooLong');
    expect(await session.getLines()).toEqual(['Title', 'a']);
  });

  test('returns to the last caret after a blur', async () => {
    await session.openPage(['Title', 'a|b', 'c']);
    await session.sendRequest('blurEditor');
    await session.sendRequest('insert', {text: 'X'});
    expect(await session.getMarkedLines()).toEqual(['Title', 'aX|b', 'c']);
  });

  test('adds a last line when the page never had a caret', async () => {
    await session.openPage(['Title', ' a']);
    await session.sendRequest('insert', {text: 'X\nY'});
    expect(await session.getMarkedLines()).toEqual(['Title', ' a', 'X', 'Y|']);
  });

  test("does not use the previous page's caret", async () => {
    session.wiki.setPage('demo', ['Other', 'cd']);
    await session.openPage(['Title', 'a|b']);
    await session.sendRequest('openPage', {title: 'Other'});
    await session.sendRequest('insert', {text: 'X'});
    expect(await session.getLines()).toEqual(['Other', 'cd', 'X']);
  });

  test('writes in the title when the caret is there', async () => {
    await session.openPage(['Title|', 'a']);
    await session.sendRequest('insert', {text: '2'});
    expect(await session.getLines()).toEqual(['Title2', 'a']);
  });

  test('adds a last line instead of the title with avoidsTitle', async () => {
    await session.openPage(['Ti^tle', 'a|']);
    await session.sendRequest('insert', {text: 'X', avoidsTitle: true});
    expect(await session.getMarkedLines()).toEqual(['Title', 'a', 'X|']);
  });
});
