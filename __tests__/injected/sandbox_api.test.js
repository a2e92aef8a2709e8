import {
  buildFailure,
  CLIPBOARD_TEXT,
  DEFAULT_CONTEXT,
  setUpSandbox,
} from './support/sandbox';

const sandbox = setUpSandbox();

describe('result', () => {
  test('an empty script succeeds with no value and no effects', async () => {
    expect(await sandbox.runScript('')).toStrictEqual({
      ok: true,
      value: null,
      error: null,
      ms: expect.any(Number),
      effects: [],
    });
  });

  test.each([
    ["'text'", 'text'],
    ["''", ''],
    ['0', '0'],
    ['NaN', 'NaN'],
    ['false', 'false'],
    ['10n', '10'],
    ['null', null],
    ["[1, 'a']", '[1,"a"]'],
    ['{count: 2}', '{"count":2}'],
    ['/a+/g', '/a+/g'],
    ["Symbol('name')", 'Symbol(name)'],
    ['await Promise.resolve(7)', '7'],
  ])('return %s gives the value %j', async (expression, value) => {
    const result = await sandbox.runScript(`return ${expression}`);
    expect(result).toMatchObject({ok: true, value});
  });

  test('a cyclic return value does not fail the run', async () => {
    const result = await sandbox.runScript('const a = {}; a.a = a; return a');
    expect(result).toMatchObject({ok: true, value: '[object Object]'});
  });

  test('a script can end with a line comment', async () => {
    expect((await sandbox.runScript('return 1 // one')).value).toBe('1');
  });
});

describe('getters', () => {
  test.each([
    ['getText', 'text'],
    ['getTitle', 'title'],
    ['getProject', 'project'],
    ['getPageUrl', 'pageUrl'],
    ['getSelection', 'selection'],
    ['getCurrentLine', 'currentLine'],
  ])('%s returns context.%s synchronously', async (getter, field) => {
    const {value} = await sandbox.runScript(`return '' + porter.${getter}()`);
    expect(value).toBe(DEFAULT_CONTEXT[field]);
  });

  test('getCurrentLine returns an empty string without a current line', async () => {
    const {value} = await sandbox.runScript('return porter.getCurrentLine()', {
      currentLine: null,
    });
    expect(value).toBe('');
  });

  test('getText does not reflect an insert of the same run', async () => {
    const {value} = await sandbox.runScript(
      "porter.insert('x'); return porter.getText()",
    );
    expect(value).toBe(DEFAULT_CONTEXT.text);
  });
});

describe('effects', () => {
  test('are listed in call order', async () => {
    const {effects} = await sandbox.runScript(`
      porter.showToast('a');
      porter.openPage('b');
      porter.insert('c');
      porter.writeClipboard('d');
      porter.replaceCurrentLine('e');
    `);
    expect(effects).toEqual([
      {type: 'showToast', text: 'a'},
      {type: 'openPage', title: 'b'},
      {type: 'insert', text: 'c'},
      {type: 'writeClipboard', text: 'd'},
      {type: 'replaceCurrentLine', text: 'e'},
    ]);
  });

  test('openPage trims the title', async () => {
    const {effects} = await sandbox.runScript("porter.openPage(' Trip\\n')");
    expect(effects).toEqual([{type: 'openPage', title: 'Trip'}]);
  });
});

describe('readClipboard', () => {
  test('is not called for a script that does not ask', async () => {
    const readClipboard = jest.fn();
    await sandbox.runScript("porter.writeClipboard('x')", {readClipboard});
    expect(readClipboard).not.toHaveBeenCalled();
  });

  test('reads once for any number of calls in a run', async () => {
    const readClipboard = jest.fn(async () => 'a');
    const {value} = await sandbox.runScript(
      'return (await porter.readClipboard()) + (await porter.readClipboard())',
      {readClipboard},
    );
    expect(value).toBe('aa');
    expect(readClipboard).toHaveBeenCalledTimes(1);
  });

  test('rejects in the script when the clipboard cannot be read', async () => {
    const result = await sandbox.runScript('await porter.readClipboard()', {
      readClipboard: () => Promise.reject(new Error('denied')),
    });
    expect(result).toEqual(buildFailure('Error: porter.readClipboard: denied'));
  });
});

describe('end of a run', () => {
  test('waits for a clipboard read that is not awaited', async () => {
    const {effects} = await sandbox.runScript(
      'porter.readClipboard().then(text => porter.insert(text))',
    );
    expect(effects).toEqual([{type: 'insert', text: CLIPBOARD_TEXT}]);
  });

  test.each([
    ['a timer', "setTimeout(() => porter.insert('x'), 50)"],
    ['a timer with arguments', "setTimeout(porter.insert, 50, 'x')"],
    [
      'a timer that a timer starts',
      "setTimeout(() => setTimeout(() => porter.insert('x'), 50))",
    ],
    [
      'an interval until it is cleared',
      `let count = 0;
       const id = setInterval(() => {
         if (++count === 3) { clearInterval(id); porter.insert('x'); }
       }, 10);`,
    ],
    [
      'a timer that a long promise chain starts',
      `(async () => {
         for (let i = 0; i < 1000; i++) await null;
         setTimeout(() => porter.insert('x'), 50);
       })();`,
    ],
  ])('waits for %s', async (_name, script) => {
    const {effects} = await sandbox.runScript(script);
    expect(effects).toEqual([{type: 'insert', text: 'x'}]);
  });

  test('does not wait for a cleared timer', async () => {
    const result = await sandbox.runScript(
      "clearTimeout(setTimeout(() => porter.insert('x'), 60000))",
    );
    expect(result).toMatchObject({ok: true, effects: []});
  });
});

describe.each([
  ['quotes and backslashes', '\'"`\\ \\n ${name} $& %s %@'],
  ['markup', '</script><!-- <script>'],
  ['line separators', 'a\r\nb\u2028c\u2029d'],
  ['control characters', 'a\0b\x1bc\ufeff'],
  ['Japanese and emoji', '懐紙\u3000👨‍👩‍👧‍👦'],
  ['lone surrogates', '\udc00 \ud83d'],
])('text with %s', (_name, text) => {
  const expectedEffects = [{type: 'insert', text}];

  test('is unchanged from the page', async () => {
    const script = 'porter.insert(porter.getText())';
    const {effects} = await sandbox.runScript(script, {text});
    expect(effects).toEqual(expectedEffects);
  });

  test('is unchanged from the clipboard', async () => {
    const {effects} = await sandbox.runScript(
      'porter.insert(await porter.readClipboard())',
      {readClipboard: async () => text},
    );
    expect(effects).toEqual(expectedEffects);
  });

  test('is unchanged from the script', async () => {
    const script = `porter.insert(${JSON.stringify(text)})`;
    expect((await sandbox.runScript(script)).effects).toEqual(expectedEffects);
  });
});
