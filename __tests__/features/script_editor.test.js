import {screen} from '@testing-library/react-native';
import {app} from '../support/app';
import {fillField, pressButton} from '../support/controls';
import {device} from '../support/device';
import {launchOnWiki, readEditorLines} from '../support/wiki';

beforeEach(async () => {
  await launchOnWiki({page: ['Page', 'text']});
  await pressButton('Settings', 'Tool buttons', 'Add custom button');
});

async function saveWithGlyph(glyph) {
  await fillField('Label', 'Mine');
  await fillField('Icon', glyph);
  await fillField('Script', '1');
  await pressButton('Save');
}

test('Test shows the value, effects and time, and applies nothing', async () => {
  await fillField(
    'Script',
    "porter.insert('a'); porter.writeClipboard('b'); return porter.getText().length",
  );

  await pressButton('Test');

  expect(await screen.findByText('Returned: 9')).toBeOnTheScreen();
  expect(screen.getByText('insert("a")')).toBeOnTheScreen();
  expect(screen.getByText(/Finished in \d+ ms/)).toBeOnTheScreen();
  expect([await readEditorLines(), device.clipboard]).toEqual([
    ['Page', 'text'],
    '',
  ]);
});

test('Test shows the error of a wrong argument', async () => {
  await fillField('Script', 'porter.insert(7)');

  await pressButton('Test');

  expect(
    await screen.findByText(
      /porter.insert: text must be a string, but received 7/,
    ),
  ).toBeOnTheScreen();
});

test('an example fills in a button that can be saved', async () => {
  await pressButton('Toggle a checkbox', 'Save');

  expect(app.store.toolButtons.buttons.at(-1)).toMatchObject({
    label: 'Toggle a checkbox',
    glyph: '✅',
  });
});

test('two joined emoji are a valid glyph', async () => {
  await saveWithGlyph('👨‍👩‍👧‍👦🇯🇵');

  expect(app.store.toolButtons.buttons.at(-1).glyph).toBe('👨‍👩‍👧‍👦🇯🇵');
});

test('three characters are refused as a glyph', async () => {
  await saveWithGlyph('abc');

  expect(screen.getByText('Use at most 2 characters.')).toBeOnTheScreen();
});

test('the code area does not correct what is typed', () => {
  expect(screen.getByLabelText('Script').props).toMatchObject({
    autoCorrect: false,
    autoCapitalize: 'none',
  });
});
