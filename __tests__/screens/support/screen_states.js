// Every screen and sheet in its notable states. Each state is reached with the
// labels of the current language.
import {screen} from '@testing-library/react-native';
import {t} from '../../../src/locales';
import {buildPagePin} from '../../support/app';
import {
  chooseOption,
  fillField,
  findButton,
  pressButton,
} from '../../support/controls';
import {openLink} from '../../support/device';
import {launchWithFakeUploader} from '../../support/image_flow';
import {
  clickInPage,
  launchEditing,
  launchOnWiki,
  wiki,
} from '../../support/wiki';

const LONG_TITLE =
  '京都と奈良をめぐる三泊四日の旅行計画 Autumn trip planning notes and packing list';
const PAGE = [LONG_TITLE, 'text'];
const records = {
  pins: [
    buildPagePin('Ideas'),
    buildPagePin(LONG_TITLE),
    buildPagePin('議事録', 'team'),
    {
      ...buildPagePin('Reference'),
      kind: 'url',
      project: '',
      target: 'https://example.com/a/long/path/to/a/reference/page',
    },
  ],
  templates: [
    {
      name: 'Daily note',
      body: '[{yesterday}] ← → [{tomorrow}]',
      isDefault: true,
    },
    {
      name: '議事録',
      body: '[{date}] #議事録\n[* 議題]\n {cursor}\n[* 決定事項]\n[* 次にやること]',
    },
  ],
  snippets: [
    {trigger: 'sig', expansion: '— me'},
    {trigger: 'addr', expansion: LONG_TITLE, enabled: false},
  ],
  phrases: [
    {label: 'Date and time', text: '{date} {time}'},
    {label: 'お礼', text: LONG_TITLE},
  ],
  toolButtons: [
    {
      label: 'Checkbox',
      glyph: '✅',
      script: "porter.insert('✅ ');\nreturn 1;",
    },
  ],
  menuItems: [{label: 'Count characters', script: 'missing()'}],
};

function pressLabels(...keys) {
  return pressButton(...keys.map(key => t(key)));
}

/** Starts with records or, for `isEmpty`, without, and presses each label key. */
function defineState(keys, {isEmpty, isEditing, finish} = {}) {
  return async options => {
    const launchOptions = {records: isEmpty ? {} : records, ...options};
    await (isEditing
      ? launchEditing(PAGE, 1, launchOptions)
      : launchOnWiki({page: PAGE, ...launchOptions}));
    await pressLabels(...keys);
    await finish?.();
  };
}

const GUIDE_ACTIONS = [
  async () => {
    await pressLabels('common.signIn');
    await clickInPage('a[href="/login/google"]');
  },
  async () => {
    await clickInPage('#sign-in');
    await screen.findByText(t('guide.project.title'));
  },
  () => chooseOption('/demo'),
];

function defineGuideState(actionCount) {
  return async options => {
    await launchOnWiki({isFreshInstall: true, ...options});
    await findButton(t('common.signIn'));
    for (const runAction of GUIDE_ACTIONS.slice(0, actionCount)) {
      await runAction();
    }
  };
}

function defineUploadState(mode, uploadImageTo, expectedKey) {
  return async options => {
    (await launchWithFakeUploader(options)).setMode(mode);
    wiki.updateProject('demo', {uploadImageTo});
    await pressLabels('commands.image', 'images.camera', 'images.presets.free');
    await findButton(t(expectedKey));
  };
}

async function saveNoteOffline() {
  wiki.setOnline(false);
  for (const text of [`${LONG_TITLE}\n second line`, 'milk']) {
    await fillField(t('notes.textField'), text);
    await pressLabels('common.save', 'notes.title');
  }
}

async function openOutbox() {
  await saveNoteOffline();
  await pressButton(t('notes.waitingCount', {noteCount: 2}));
  await screen.findByText(t('errors.offline'));
}

export const SCREEN_STATES = {
  guideSignIn: defineGuideState(0),
  guideLogin: defineGuideState(1),
  guideProject: defineGuideState(2),
  guideReload: defineGuideState(3),
  editor: defineState([]),
  toolbar: defineState(['commands.select'], {isEditing: true}),
  settingsBanner: defineState([], {
    async finish() {
      await clickInPage('a[href="/settings/profile"]');
      await screen.findByText(t('editor.settingsBanner'));
    },
  }),
  offline: defineState([], {
    async finish() {
      wiki.setOnline(false);
      openLink('kaishi://open?page=Ideas');
      await findButton(t('common.retry'));
    },
  }),
  pageMenu: defineState(['editor.pageMenu']),
  find: defineState(['editor.pageMenu', 'commands.findInPage'], {
    async finish() {
      await findButton(t('find.close'));
      await fillField(t('find.field'), 'text');
      await findButton(t('find.next'));
    },
  }),
  phraseSheet: defineState(['commands.phrases'], {isEditing: true}),
  emptyPhraseSheet: defineState(['commands.phrases'], {
    isEditing: true,
    isEmpty: true,
  }),
  imageSource: defineState(['commands.image'], {isEditing: true}),
  imageCrop: defineState(['commands.image', 'images.camera'], {
    isEditing: true,
    finish: () => findButton(t('images.presets.free')),
  }),
  imageDestination: defineUploadState('success', undefined, 'images.gyazo'),
  uploadFailure: defineUploadState('networkError', 'gyazo', 'common.retry'),
  pinboard: defineState(['pinboard.title']),
  emptyPinboard: defineState(['editor.pin', 'editor.unpin', 'pinboard.title'], {
    isEmpty: true,
  }),
  pinForm: defineState(['pinboard.title', 'pinboard.addLink', 'common.save']),
  newPage: defineState(['newPage.title'], {
    async finish() {
      await fillField(t('newPage.titleField'), LONG_TITLE);
      await pressLabels('newPage.create');
      await findButton(t('newPage.openExisting'));
    },
  }),
  search: defineState(['search.title'], {finish: () => findButton(LONG_TITLE)}),
  offlineSearch: defineState([], {
    async finish() {
      wiki.setOnline(false);
      openLink('kaishi://search?query=i');
      await screen.findByText(
        t('search.deviceOnly', {cause: t('errors.offline')}),
      );
    },
  }),
  quickNote: defineState(['notes.title'], {finish: saveNoteOffline}),
  outbox: defineState(['notes.title'], {finish: openOutbox}),
  noteForm: defineState(['notes.title'], {
    finish: () => openOutbox().then(() => pressLabels('common.edit')),
  }),
  emptyOutbox: defineState(['settings.title', 'notes.outboxTitle']),
  project: defineState(['settings.title', 'project.title']),
  dailyPage: defineState(['settings.title', 'daily.title']),
  templates: defineState(['settings.title', 'templates.title']),
  templateForm: defineState(['settings.title', 'templates.title'], {
    finish: () => pressButton('議事録'),
  }),
  snippets: defineState(['settings.title', 'snippets.title']),
  emptySnippets: defineState(['settings.title', 'snippets.title'], {
    isEmpty: true,
  }),
  snippetForm: defineState([
    'settings.title',
    'snippets.title',
    'snippets.add',
    'common.save',
  ]),
  phrases: defineState(['settings.title', 'phrases.title']),
  phraseForm: defineState(['settings.title', 'phrases.title', 'phrases.add']),
  toolButtons: defineState(['settings.title', 'toolButtons.title']),
  menuItems: defineState(['settings.title', 'menuItems.title']),
  about: defineState(['settings.title', 'about.title']),
  settings: defineState(['settings.title']),
  scriptEditor: defineState(['settings.title', 'toolButtons.title'], {
    async finish() {
      await pressButton('Checkbox', t('scripts.test'));
      await screen.findByText(t('scripts.testHint'));
    },
  }),
  scriptFailure: defineState(['settings.title', 'menuItems.title'], {
    async finish() {
      await pressButton('Count characters', t('scripts.test'));
      await screen.findByText(/ReferenceError/);
    },
  }),
};
