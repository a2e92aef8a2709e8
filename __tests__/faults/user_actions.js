// What the user of the mixed run does. All text that the app inserts is a marker,
// `<title>`, which names the page that it is meant for.
import {app, buildPagePin} from '../support/app';
import {device} from '../support/device';
import {
  createFillStep,
  createLinkStep,
  createPressStep,
  focusEditor,
  hideKeyboard,
  recoverEditor,
  typePunctuation,
  waitForIdleEditor,
} from './user_steps';

// An image link has no marker, so images are added to one page only.
export const IMAGE_PAGE = {project: 'demo', page: 'Album'};
export const PAGES = [
  IMAGE_PAGE,
  {project: 'demo', page: 'Ideas'},
  {project: 'demo', page: 'Books'},
  {project: 'team', page: 'Plans'},
];

// The `await` lets another action start while the script runs.
const script =
  'await porter.readClipboard(); porter.insert(`<${porter.getTitle()}>`)';

export const RECORDS = {
  pins: PAGES.map(({project, page}) => buildPagePin(page, project)),
  phrases: [{label: 'Marker phrase', text: '<{title}>'}],
  templates: [{name: 'Marker', body: '<{title}>\n{cursor}', isDefault: true}],
  toolButtons: [{label: 'Marker button', glyph: 'M', script}],
  menuItems: [
    {label: 'Marker item', script},
    {label: 'Failing item', script: "porter.insert('<Nowhere>'); throw 1"},
  ],
};

const TOOLBAR_LABELS = [
  'Link brackets',
  'Indent',
  'Outdent',
  'Line up',
  'Block down',
  'Undo',
  'Redo',
  'Cursor down',
  'Cut',
  'Bold',
  'Today’s date',
  'Hide keyboard',
];
const MENU_LABELS = [
  'Copy page link',
  'Copy page text',
  'Duplicate from template',
  'Scroll to bottom',
  'Reload',
  'Failing item',
];
const RECORD_FORMS = [
  {list: 'Snippets', button: 'Add snippet', fields: ['Trigger', 'Expansion']},
  {list: 'Stock phrases', button: 'Add phrase', fields: ['Label', 'Text']},
  {list: 'Templates', button: 'Add template', fields: ['Name', 'Body']},
];

function selectItem(items, variant) {
  return items[variant % items.length];
}

function createPressSteps(...names) {
  return names.map(name => createPressStep(name));
}

export function createOpenStep(target) {
  return createLinkStep({action: 'open', ...target});
}

async function showAnyPage() {
  await recoverEditor();
  if (!app.store.wikiView.page) {
    createOpenStep(PAGES[1])();
    await waitForIdleEditor();
  }
  return app.store.wikiView.page !== null;
}

function createEditSteps(...buttonNames) {
  return [showAnyPage, focusEditor, ...createPressSteps(...buttonNames)];
}

/**
 * Each returns the steps of one action. `variant` is a random integer, `name` is
 * unique in the run, and `savedNotes` collects the text of each saved note.
 */
export const ACTIONS = {
  typeText: () => [...createEditSteps(), typePunctuation],
  pressToolbarButton: ({variant}) =>
    createEditSteps(selectItem(TOOLBAR_LABELS, variant)),
  insertPhrase: () => createEditSteps('Stock phrases', 'Marker phrase'),
  runButtonScript: () => createEditSteps('Marker button'),
  runMenuScript: () => createEditSteps('Page Menu', 'Marker item'),
  pasteMarker: () => [
    ...createEditSteps(),
    createPressStep('Paste', () => {
      device.clipboard = `<${app.store.wikiView.page.title}>`;
    }),
  ],
  addImage: () => [
    createOpenStep(IMAGE_PAGE),
    ...createEditSteps(),
    createPressStep('Image', () =>
      expect(app.store.wikiView.page.title).toBe(IMAGE_PAGE.page),
    ),
    ...createPressSteps('Choose a photo', 'Square'),
  ],
  runMenuCommand: ({variant}) => [
    showAnyPage,
    ...createPressSteps('Page Menu', selectItem(MENU_LABELS, variant)),
  ],
  findText: () => [
    showAnyPage,
    ...createPressSteps('Page Menu', 'Find in page'),
    createFillStep('Find in page', 's'),
  ],
  togglePin: () => [showAnyPage, createPressStep(/^(Pin|Unpin)$/)],
  openPin: ({variant}) => [
    createLinkStep({action: 'pinboard'}),
    () => app.store.pins.records.length > 0,
    createPressStep(selectItem(app.store.pins.records, variant)?.title),
  ],
  openPageLink: ({variant}) => [createOpenStep(selectItem(PAGES, variant))],
  goBack: () => [
    () => app.store.wikiNavigation.canGoBack,
    createPressStep('Back'),
  ],
  createPage: ({name}) => [
    createLinkStep({action: 'new'}),
    createFillStep('Title', name),
    createPressStep('Create'),
    waitForIdleEditor,
  ],
  saveNote: ({name, savedNotes}) => [
    createLinkStep({action: 'note'}),
    createFillStep('Note', name),
    async () => (await createPressStep('Save')()) && savedNotes.push(name),
  ],
  saveRecord({name, variant}) {
    const {list, button, fields} = selectItem(RECORD_FORMS, variant);
    return [
      hideKeyboard,
      ...createPressSteps('Settings', list, button),
      ...fields.map(label => createFillStep(label, name)),
      createPressStep('Save'),
    ];
  },
};
