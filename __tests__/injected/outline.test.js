import fc from 'fast-check';
import {setUpWikiSession} from './support/wiki_session';

const session = setUpWikiSession();

describe('moveLines', () => {
  test.each([
    ['line', 'up', ['a', '🍊|b'], ['🍊|b', 'a']],
    ['line', 'down', ['a|', ' b', 'c'], [' b', 'a|', 'c']],
    ['line', 'down', ['a|a', 'b^b', 'c'], ['c', 'a|a', 'b^b']],
    ['line', 'down', ['a|', 'a'], ['a', 'a|']],
    [
      'block',
      'down',
      ['a|', ' b', '\tc', 'd', ' e'],
      ['d', ' e', 'a|', ' b', '\tc'],
    ],
    ['block', 'up', ['親', '\u3000子', '次|'], ['次|', '親', '\u3000子']],
    ['block', 'down', ['^a', ' b|', 'c'], ['c', '|a', ' b']],
  ])('moves a %s %s in %j', async (unit, direction, body, expectedBody) => {
    await session.openPage(['Title', ...body]);
    await session.sendRequest('moveLines', {unit, direction});
    expect(await session.getMarkedLines()).toEqual(['Title', ...expectedBody]);
  });

  test.each([
    ['line', 'up', ['Title', 'a|', 'b']],
    ['line', 'down', ['Title', 'a', 'b|']],
    ['line', 'down', ['Title|', 'a']],
    ['line', 'down', ['Titl^e', 'a|', 'b']],
    ['block', 'up', ['Title', ' a', 'b|']],
    ['block', 'down', ['Title|', 'a']],
    ['block', 'down', ['Title', 'a', ' b|', 'c']],
  ])('does not move a %s %s in %j', async (unit, direction, lines) => {
    await session.openPage(lines);
    await session.sendRequest('moveLines', {unit, direction});
    expect(await session.getMarkedLines()).toEqual(lines);
  });

  test('sends one key event', async () => {
    await session.openPage(['Title', 'a|', ' b', 'c']);
    await session.evaluate(() => {
      window.keyCount = 0;
      document.addEventListener('keydown', () => window.keyCount++, true);
    });
    await session.sendRequest('moveLines', {unit: 'block', direction: 'down'});
    expect(await session.evaluate(() => window.keyCount)).toBe(1);
  });

  test('random moves keep the title and every line of a random outline', async () => {
    const line = fc
      .tuple(
        fc.string({unit: fc.constantFrom(' ', '\t', '\u3000'), maxLength: 3}),
        fc.constantFrom('', 'a', 'b', 'Title', '日本語', '👨‍👩‍👧', '`code`'),
      )
      .map(parts => parts.join(''));
    const command = fc.record({
      type: fc.constantFrom('moveLines', 'moveLines', 'moveCaret'),
      unit: fc.constantFrom('line', 'block'),
      direction: fc.constantFrom('up', 'down'),
      extendsSelection: fc.boolean(),
    });
    let runCount = 0;
    const property = fc.asyncProperty(
      fc.array(line, {minLength: 2, maxLength: 10}),
      fc.nat(),
      fc.array(command, {minLength: 20, maxLength: 40}),
      async (body, caretIndex, commands) => {
        const title = `Outline ${++runCount}`;
        const {pageId} = await session.openPage([title, ...body]);
        await session.setCaretPosition({
          line: caretIndex % (body.length + 1),
          char: 0,
        });
        const replies = await session.sendMessages(
          commands.map(({type, ...payload}) => ({
            type,
            payload: {...payload, pageId},
          })),
        );
        const [movedTitle, ...movedBody] = await session.getLines();
        expect(replies.filter(reply => !reply.ok)).toEqual([]);
        expect(movedTitle).toBe(title);
        expect(movedBody.sort()).toEqual([...body].sort());
      },
    );
    await fc.assert(property, {seed: 20270108, numRuns: 20});
  });
});

describe('changeIndent', () => {
  test.each([
    ['in', ['Title', '🍊|a'], ['Title', ' 🍊|a']],
    ['in', ['Title', '|'], ['Title', ' |']],
    ['in', ['Title', 'a^a', ' b|b', 'c'], ['Title', ' a^a', '  b|b', 'c']],
    ['in', ['Title|', 'a'], ['Title|', 'a']],
    ['out', ['Title', '\u3000\u3000あ|い'], ['Title', '\u3000あ|い']],
    ['out', ['Title', '\ta|a', 'b^b'], ['Title', 'a|a', 'b^b']],
    ['out', ['Title', '|a'], ['Title', '|a']],
  ])('"%s" turns %j into %j', async (direction, lines, expectedLines) => {
    await session.openPage(lines);
    await session.sendRequest('changeIndent', {direction});
    expect(await session.getMarkedLines()).toEqual(expectedLines);
  });

  test('keeps a selection of long lines', async () => {
    const text = '[* 長い] 行 '.repeat(20);
    await session.openPage(['Title', 'a|a', text, 'bb']);
    await session.browser.pressKey('Control+Shift+End');
    await session.sendRequest('changeIndent', {direction: 'in'});
    expect(await session.getMarkedLines()).toEqual([
      'Title',
      ' a^a',
      ` ${text}`,
      ' bb|',
    ]);
  });
});

describe('hardware keys', () => {
  test.each([
    ['Meta+ArrowUp', ['b|', 'a', ' c', 'd']],
    ['Meta+ArrowDown', ['a', ' c', 'b|', 'd']],
    ['Meta+Shift+ArrowUp', ['b|', ' c', 'a', 'd']],
    ['Meta+Shift+ArrowDown', ['a', 'd', 'b|', ' c']],
    ['ArrowUp', ['a|', 'b', ' c', 'd']],
    ['Control+ArrowUp', ['b|', 'a', ' c', 'd']],
    ['Meta+ArrowLeft', ['a', '|b', ' c', 'd']],
  ])('%s gives %j', async (shortcut, expectedBody) => {
    await session.openPage(['Title', 'a', 'b|', ' c', 'd']);
    await session.browser.pressKey(shortcut);
    expect(await session.getMarkedLines()).toEqual(['Title', ...expectedBody]);
  });
});

test('changeIndent updates several lines with no text in the textarea', async () => {
  await session.openPage(['Title', 'a^a', 'b|b']);
  await session.evaluate(() => {
    const {Page} = window.cosense;
    const {updateLine} = Page;
    window.inputValues = [];
    Page.updateLine = (text, index) => {
      updateLine(text, index);
      window.inputValues.push(document.getElementById('text-input').value);
    };
  });
  await session.sendRequest('changeIndent', {direction: 'in'});
  expect(await session.evaluate(() => window.inputValues)).toEqual(['', '']);
  expect(await session.getMarkedLines()).toEqual(['Title', ' a^a', ' b|b']);
});
