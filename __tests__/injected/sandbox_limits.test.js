import {
  MAX_CLIPBOARD_LENGTH,
  MAX_EFFECT_COUNT,
  MAX_ERROR_LENGTH,
  MAX_SCRIPT_LENGTH,
  MAX_TOAST_LENGTH,
  MAX_VALUE_LENGTH,
} from '../../src/utils/script_limits';
import {MAX_INSERT_LENGTH} from '../../src/utils/text';
import {buildFailure, setUpSandbox} from './support/sandbox';

const sandbox = setUpSandbox();

describe.each([
  ['insert', 'insert', MAX_INSERT_LENGTH],
  ['insert', 'replaceCurrentLine', MAX_INSERT_LENGTH],
  ['writeClipboard', 'writeClipboard', MAX_CLIPBOARD_LENGTH],
  ['showToast', 'showToast', MAX_TOAST_LENGTH],
])('the total text of %s and %s', (first, second, limit) => {
  function runWithLength(length) {
    return sandbox.runScript(
      `porter.${first}('x'.repeat(${length - 1})); porter.${second}('x');`,
    );
  }

  test(`can have ${limit} characters`, async () => {
    expect((await runWithLength(limit)).effects).toHaveLength(2);
  });

  test('cannot have one more', async () => {
    const length = limit + 1;
    expect(await runWithLength(length)).toEqual(
      buildFailure(
        `RangeError: porter.${second}: text totals ${length} characters in this run, but the limit is ${limit}`,
      ),
    );
  });
});

describe('effect count', () => {
  test('can equal the limit', async () => {
    const {effects} = await sandbox.runScript(
      `for (let i = 0; i < ${MAX_EFFECT_COUNT}; i++) porter.insert('x')`,
    );
    expect(effects).toHaveLength(MAX_EFFECT_COUNT);
  });

  test('ends an endless loop of effects', async () => {
    expect(await sandbox.runScript("while (true) porter.insert('')")).toEqual(
      buildFailure(
        `RangeError: porter.insert: a run can have at most ${MAX_EFFECT_COUNT} effects`,
      ),
    );
  });
});

describe('script length', () => {
  test('can equal the limit', async () => {
    const script = 'return 1'.padEnd(MAX_SCRIPT_LENGTH);
    expect((await sandbox.runScript(script)).value).toBe('1');
  });

  test('cannot exceed the limit', async () => {
    const script = 'return 1'.padEnd(MAX_SCRIPT_LENGTH + 1);
    expect(await sandbox.runScript(script)).toEqual(
      buildFailure(expect.any(String), 'scriptTooLong'),
    );
  });
});

describe('truncation', () => {
  test('bounds the value', async () => {
    const {value} = await sandbox.runScript("return 'x'.repeat(1e6)");
    expect(value).toBe(`${'x'.repeat(MAX_VALUE_LENGTH - 1)}…`);
  });

  test('bounds the error', async () => {
    const {error} = await sandbox.runScript("throw 'x'.repeat(1e6)");
    expect(error).toBe(`${'x'.repeat(MAX_ERROR_LENGTH - 1)}…`);
  });

  test('does not split a surrogate pair', async () => {
    const {value} = await sandbox.runScript("return '😀'.repeat(1e4)");
    expect(value).toMatch(/^😀+…$/u);
  });
});

describe('a result that the script posts itself', () => {
  function postResult(fields, overrides) {
    return sandbox.runScript(
      `postMessage({type: 'finished', payload: {ok: true, ${fields}}})`,
      overrides,
    );
  }

  test.each([
    ['no effect list', 'null'],
    ['a list of another type', '{length: 0}'],
    ['a null effect', '[null]'],
    ['an unknown effect', "[{type: 'deletePage', text: ''}]"],
    ['text of another type', "[{type: 'insert', text: 1}]"],
    ['an invalid title', "[{type: 'openPage', title: '..'}]"],
    ['no line to replace', "[{type: 'replaceCurrentLine', text: ''}]"],
    [
      'too much text',
      `[{type: 'insert', text: 'x'.repeat(${MAX_INSERT_LENGTH + 1})}]`,
    ],
    [
      'too many effects',
      `Array(${MAX_EFFECT_COUNT + 1}).fill({type: 'insert', text: ''})`,
    ],
  ])('is rejected if it has %s', async (_name, effects) => {
    const result = await postResult(`effects: ${effects}`, {currentLine: null});
    expect(result).toEqual(buildFailure(expect.any(String), 'sandboxFailed'));
  });

  test('loses the unknown fields of an effect', async () => {
    const {effects} = await postResult(
      "effects: [{type: 'openPage', title: 'a', project: 'other'}]",
    );
    expect(effects).toEqual([{type: 'openPage', title: 'a'}]);
  });

  test('has its value truncated', async () => {
    const {value} = await postResult("effects: [], value: 'x'.repeat(1e4)");
    expect(value).toHaveLength(MAX_VALUE_LENGTH);
  });
});
