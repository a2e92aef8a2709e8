import {SANDBOX_HTML} from '../../src/api/sandbox_source';
import {buildFailure, createSandbox, setUpSandbox} from './support/sandbox';

const TIMEOUT_FAILURE = buildFailure(
  'The script did not finish within 3000 ms',
  'scriptTimeout',
);

const sandbox = setUpSandbox();

/** The insert shows that a failure discards earlier effects. */
function runAfterInsert(script, overrides) {
  return sandbox.runScript(`porter.insert('x'); ${script}`, overrides);
}

describe('errors', () => {
  test.each(['if (', "'unterminated", '}); (function () {'])(
    'the source %s is a syntax error',
    async script => {
      expect(await runAfterInsert(script)).toEqual(
        buildFailure(expect.stringMatching(/^SyntaxError: /)),
      );
    },
  );

  test.each([
    ['the body', 'fail()'],
    ['the body after an await', 'await porter.readClipboard(); fail()'],
    ['an async function that is not awaited', '(async () => fail())()'],
    [
      'a long promise chain',
      '(async () => { for (let i = 0; i < 1000; i++) await null; fail(); })()',
    ],
    [
      'a promise callback after a busy timer',
      `setTimeout(() => {
         clearTimeout(setTimeout(fail));
         for (const end = Date.now() + 20; Date.now() < end; );
         Promise.resolve().then(fail);
       })`,
    ],
    ['a clipboard callback', 'porter.readClipboard().then(fail)'],
    ['a microtask', 'queueMicrotask(fail)'],
    ['a timer', 'setTimeout(fail, 10)'],
    ['an async timer', 'setTimeout(async () => fail(), 10)'],
    ['an interval', 'setInterval(fail, 10)'],
  ])('an exception in %s fails the run', async (_name, script) => {
    const result = await runAfterInsert(
      `function fail() { throw new Error('failed'); } ${script}`,
    );
    expect(result).toEqual(buildFailure('Error: failed'));
  });

  test('a handled rejection does not fail the run', async () => {
    const result = await sandbox.runScript(
      "Promise.reject(new Error('failed')).catch(() => {})",
    );
    expect(result.ok).toBe(true);
  });

  test.each([
    ["new RangeError('first\\nsecond')", 'RangeError: first'],
    ["'\\nfirst\\r\\nsecond'", 'first'],
    ['{code: 7}', '{"code":7}'],
    ['undefined', 'undefined'],
    ["''", 'Error'],
  ])('throw %s gives the error %j', async (expression, error) => {
    const result = await runAfterInsert(`throw ${expression}`);
    expect(result).toEqual(buildFailure(error));
  });
});

describe('wrong arguments', () => {
  test.each([
    ['porter.insert', '42', 'text must be a string'],
    ['porter.insert', 'undefined', 'text must be a string'],
    ['porter.replaceCurrentLine', 'null', 'text must be a string'],
    ['porter.writeClipboard', '["a"]', 'text must be a string'],
    ['porter.showToast', '{"a":1}', 'text must be a string'],
    ['porter.openPage', '7', 'title must be a string'],
    ['porter.openPage', '" "', 'title must not be blank'],
    ['porter.openPage', '"[a]"', 'title must not contain square brackets'],
    ['porter.openPage', '".."', 'title must not be a reserved name'],
    ['setTimeout', '"run()"', 'callback must be a function'],
  ])('%s(%s) fails with "%s"', async (name, argument, requirement) => {
    expect(await runAfterInsert(`${name}(${argument})`)).toEqual(
      buildFailure(
        `TypeError: ${name}: ${requirement}, but received ${argument}`,
      ),
    );
  });

  test('a missing await is reported as a promise', async () => {
    const {error} = await runAfterInsert(
      'porter.insert(porter.readClipboard())',
    );
    expect(error).toContain('received [object Promise]');
  });

  test('replaceCurrentLine fails without a current line', async () => {
    const result = await runAfterInsert("porter.replaceCurrentLine('a')", {
      currentLine: null,
    });
    expect(result).toEqual(
      buildFailure(
        'Error: porter.replaceCurrentLine: the caret must be on a line below the title',
      ),
    );
  });
});

describe('timeout', () => {
  test.each([
    ['an endless loop', 'while (true) {}'],
    ['an endless promise chain', 'while (true) await porter.readClipboard()'],
    ['a promise that never settles', 'await new Promise(() => {})'],
    ['an interval that is never cleared', 'setInterval(() => {}, 100)'],
  ])('ends %s', async (_name, script) => {
    expect(await runAfterInsert(script)).toEqual(TIMEOUT_FAILURE);
  });

  test('the script after an endless loop runs', async () => {
    await runAfterInsert('while (true) {}');
    const {effects} = await sandbox.runScript("porter.insert('next')");
    expect(effects).toEqual([{type: 'insert', text: 'next'}]);
  });

  test('terminates the Worker of an endless loop', async () => {
    await sandbox.runScript('');
    await sandbox.browser.evaluate(() => {
      window.workers = [];
      window.Worker = class extends Worker {
        constructor(url) {
          super(url);
          window.workers.push(this);
        }
        terminate() {
          super.terminate();
          this.isTerminated = true;
        }
      };
    });
    await sandbox.runScript('while (true) {}');
    // Messages arrive in order, so this run follows the request to stop.
    await sandbox.runScript('');
    expect(
      await sandbox.browser.evaluate(() => window.workers[0].isTerminated),
    ).toBe(true);
  });
});

describe('hidden document', () => {
  async function runInDocument(html) {
    const otherSandbox = createSandbox(sandbox.browser, html);
    return otherSandbox.runScript('return 1').finally(otherSandbox.close);
  }

  test('is recreated if it stops answering', async () => {
    await sandbox.runScript('');
    await sandbox.browser.evaluate(() => delete window.kaishiSandbox);
    expect((await sandbox.runScript('return 1')).value).toBe('1');
  });

  test('starts a Worker in an engine that ignores worker-src', async () => {
    const html = SANDBOX_HTML.replace('worker-src blob:', '');
    expect((await runInDocument(html)).value).toBe('1');
  });

  test('reports a Worker that cannot start', async () => {
    const html = SANDBOX_HTML.replace('worker-src blob:', "worker-src 'none'");
    expect(await runInDocument(html)).toEqual(
      buildFailure(
        expect.stringMatching(/^The Worker failed/),
        'sandboxFailed',
      ),
    );
  });
});
