import fs from 'node:fs';
import path from 'node:path';
import {screen} from '@testing-library/react-native';
import {t} from '../../src/locales';
import {en} from '../../src/locales/en';
import {ja} from '../../src/locales/ja';
import {
  PAGE_MENU_COMMAND_KEYS,
  TOOLBAR_COMMAND_KEYS,
} from '../../src/stores/commands';
import {launchApp} from '../support/app';
import {device} from '../support/device';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** Returns `[key, variableNames]` for each message. */
function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, (value.match(/\{\{\w+\}\}/g) ?? []).sort()]]
      : listMessages(value, `${prefix}${name}.`),
  );
}

function findInSource(pattern) {
  return fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(file => file.endsWith('.js'))
    .map(file => fs.readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap(source => [...source.matchAll(pattern)].map(match => match[1]));
}

const englishMessages = Object.fromEntries(listMessages(en));

test('both locales have the same keys and variables', () => {
  expect(Object.fromEntries(listMessages(ja))).toEqual(englishMessages);
});

test.each([
  [
    'literal key',
    findInSource(/\bt\(\s*'([\w.]+\.\w+)'(?!, \{returnObjects)/g),
  ],
  [
    'error code',
    findInSource(/new AppError\(\s*'(?!cancelled|unknownType)(\w+)'/g).map(
      code => `errors.${code}`,
    ),
  ],
  [
    'command',
    [...TOOLBAR_COMMAND_KEYS, ...PAGE_MENU_COMMAND_KEYS].map(
      key => `commands.${key}`,
    ),
  ],
])('every %s has a message', (description, keys) => {
  expect(keys.length).toBeGreaterThan(20);
  expect(keys.filter(key => !(key in englishMessages))).toEqual([]);
});

test("a user's text stays literal in a message", () => {
  const title = '<b> {{title}} $t(common.save) $&';

  expect(t('common.deleted', {title})).toBe(`Deleted “${title}”`);
});

test.each([
  ['ja', 'Kaishiへようこそ'],
  ['fr', 'Welcome to Kaishi'],
])('a device set to %s shows %j', async (language, expected) => {
  device.language = language;

  await launchApp({isFreshInstall: true});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
