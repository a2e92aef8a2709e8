import {screen, waitFor} from '@testing-library/react-native';
import {app, launchApp, restartApp} from '../support/app';
import {
  answerAlert,
  closeScreen,
  dragRow,
  fillField,
  findButton,
  getScreenName,
  pressButton,
  setSwitch,
} from '../support/controls';

function getToolbarLabels() {
  return app.store.toolButtons.buttons
    .filter(button => button.enabled)
    .map(button => button.label);
}

test('a fresh install has two templates and a few phrases', async () => {
  await launchApp({isFreshInstall: true});
  await app.store.persistence.saveChanges();

  await restartApp();

  expect(app.store.templates.records).toHaveLength(2);
  expect(app.store.phrases.records).toHaveLength(4);
});

test('a saved phrase is listed after a restart', async () => {
  await launchApp();
  await pressButton('Settings', 'Stock phrases', 'Add phrase');
  await fillField('Label', ' Thanks ');
  await fillField('Text', 'Thank\r\nyou');
  await pressButton('Save');

  await restartApp();

  await pressButton('Settings', 'Stock phrases', 'Thanks');
  expect(screen.getByLabelText('Text').props.value).toBe('Thank\nyou');
});

test('making a template the default clears the other default', async () => {
  const templates = [
    {name: 'First', body: '', isDefault: true},
    {name: 'Second', body: ''},
  ];
  await launchApp({records: {templates}});
  await pressButton('Settings', 'Templates', 'Second');

  await setSwitch('Default template', true);
  await pressButton('Save');

  expect(app.store.templates.records.map(record => record.isDefault)).toEqual([
    false,
    true,
  ]);
});

describe('the snippet form', () => {
  beforeEach(async () => {
    await launchApp({records: {snippets: [{trigger: 'sig', expansion: 'x'}]}});
    await pressButton('Settings', 'Snippets');
  });

  test.each([
    ['a', 'Use at least 2 characters.'],
    ['a'.repeat(21), 'Use at most 20 characters. This has 21.'],
    ['a　b', 'A trigger cannot contain spaces.'],
    ['ab ', 'A trigger cannot contain spaces.'],
    ['sig', 'Another snippet already has this trigger.'],
  ])('refuses the trigger %j', async (trigger, message) => {
    await pressButton('Add snippet');
    await fillField('Trigger', trigger);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.store.snippets.records).toHaveLength(1);
  });

  test.each([
    ['Keep editing', 'SnippetForm'],
    ['Discard', 'Snippets'],
  ])(
    'asks before losing changes, and %s leads to %s',
    async (answer, screenName) => {
      await pressButton('sig');
      await fillField('Expansion', 'changed');

      closeScreen();
      await answerAlert(answer);

      await waitFor(() => expect(getScreenName()).toBe(screenName));
      expect(app.store.snippets.records[0].expansion).toBe('x');
    },
  );

  test('deletes its record, which Undo restores', async () => {
    await pressButton('sig', 'Delete');
    await screen.findByText('No snippets');

    await pressButton('Undo');

    expect(await findButton('sig')).toBeOnTheScreen();
  });
});

describe('the toolbar editor', () => {
  beforeEach(async () => {
    await launchApp({
      records: {toolButtons: [{label: 'Mine', glyph: 'M', script: '1'}]},
    });
    await pressButton('Settings', 'Tool buttons');
    dragRow('Bold', 0);
    await setSwitch('Link brackets', false);
  });

  test('keeps its order and switches after a restart', async () => {
    await restartApp();

    expect(getToolbarLabels().slice(0, 3)).toEqual(['Bold', 'Mine', 'Outdent']);
  });

  test('restores the default toolbar and keeps custom buttons', async () => {
    await pressButton('Restore the default toolbar');
    await answerAlert('Restore');

    await waitFor(() => expect(getToolbarLabels()[0]).toBe('Link brackets'));
    expect(getToolbarLabels().at(-1)).toBe('Mine');
  });
});

test('built-in commands that a stored toolbar lacks are added after its buttons', async () => {
  const toolButtons = ['paste', 'fromNewerVersion'].map(builtinKey => ({
    builtinKey,
    label: '',
    glyph: '',
  }));

  await launchApp({records: {toolButtons}});

  expect(getToolbarLabels().slice(0, 2)).toEqual(['Paste', 'Link brackets']);
});

test('a double tap on Save adds one record', async () => {
  await launchApp();
  await pressButton('Settings', 'Stock phrases', 'Add phrase');
  await fillField('Label', 'Thanks');
  await fillField('Text', 'Thank you');
  const {onPress} = screen.UNSAFE_getByProps({label: 'Save'}).props;

  onPress();
  onPress();

  expect(app.store.phrases.records).toHaveLength(1);
});
