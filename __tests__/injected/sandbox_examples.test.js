import fs from 'node:fs';
import path from 'node:path';
import {SCRIPT_EXAMPLES} from '../../src/utils/script_examples';
import {setUpSandbox} from './support/sandbox';

const MANUAL = fs.readFileSync(
  path.join(__dirname, '../../docs/scripting.md'),
  'utf8',
);

const sandbox = setUpSandbox();

async function runExample(key, overrides) {
  const result = await sandbox.runScript(
    SCRIPT_EXAMPLES[key].script,
    overrides,
  );
  expect(result.error).toBeNull();
  return result.effects;
}

describe('countCharacters', () => {
  test('counts the page without its line breaks', async () => {
    expect(
      await runExample('countCharacters', {text: '懐紙\n😀 a', selection: ''}),
    ).toEqual([{type: 'showToast', text: 'Characters: 5'}]);
  });

  test('counts the selection if there is one', async () => {
    expect(await runExample('countCharacters', {selection: 'abc'})).toEqual([
      {type: 'showToast', text: 'Characters: 3'},
    ]);
  });
});

test.each([
  ['', '⬜ '],
  ['\t\u3000milk', '\t\u3000⬜ milk'],
  [' ⬜ milk', ' ✅ milk'],
  ['⬜\uFE0Fmilk', '✅ milk'],
  [' ✅ milk', ' ⬜ milk'],
])('toggleCheckbox turns %j into %j', async (currentLine, text) => {
  expect(await runExample('toggleCheckbox', {currentLine})).toEqual([
    {type: 'replaceCurrentLine', text},
  ]);
});

describe('sortLines', () => {
  test.each([
    ['pear\nitem 10\nitem 2', 'item 2\nitem 10\npear'],
    ['b\na\n', 'a\nb\n'],
  ])('turns %j into %j', async (selection, text) => {
    expect(await runExample('sortLines', {selection})).toEqual([
      {type: 'insert', text},
    ]);
  });

  test('asks for a selection if there is none', async () => {
    expect(await runExample('sortLines', {selection: ''})).toEqual([
      {type: 'showToast', text: 'Select two or more lines first.'},
    ]);
  });
});

describe('pasteAsQuote', () => {
  test('quotes each line of the clipboard', async () => {
    const readClipboard = async () => 'a\r\nb\n';
    expect(await runExample('pasteAsQuote', {readClipboard})).toEqual([
      {type: 'insert', text: '> a\n> b'},
    ]);
  });

  test('inserts nothing for an empty clipboard', async () => {
    const readClipboard = async () => '';
    expect(await runExample('pasteAsQuote', {readClipboard})).toEqual([
      {type: 'showToast', text: 'Copy some text first.'},
    ]);
  });
});

test('openDailyPage opens the page of the local date', async () => {
  const {effects} = await sandbox.runScript(`
    Date = Date.bind(null, 2027, 0, 8, 23, 59);
    ${SCRIPT_EXAMPLES.openDailyPage.script}
  `);
  expect(effects).toEqual([{type: 'openPage', title: '2027-01-08'}]);
});

describe('docs/scripting.md', () => {
  const scripts = [...MANUAL.matchAll(/```js\n(.*?)```/gs)].map(
    ([, script]) => script,
  );

  test.each(scripts)('script %# succeeds with an effect', async script => {
    const {error, effects} = await sandbox.runScript(script);
    expect(error).toBeNull();
    expect(effects).not.toEqual([]);
  });

  test('has a table row for each function of porter', async () => {
    const {value} = await sandbox.runScript('return Object.keys(porter)');
    const documentedNames = MANUAL.match(/(?<=^\| `porter\.)\w+/gm);
    expect(documentedNames.sort()).toEqual(JSON.parse(value).sort());
  });
});
