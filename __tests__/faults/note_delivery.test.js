// Saves notes, and interrupts each delivery with a seeded fault at a seeded step.
// A step is a request to the hidden web view, its reply, or a storage write.
import {EventEmitter} from 'node:events';
import {waitFor} from '@testing-library/react-native';
import fc from 'fast-check';
import {when} from 'mobx';
import {WikiBridge} from '../../src/api/WikiBridge';
import {app, endApp, recreateActivity, restartApp} from '../support/app';
import {device, setAppState} from '../support/device';
import {LOG_SETTINGS, expectEmptyOutbox, saveNote} from '../support/notes';
import {launchOnWiki, signIn, wiki} from '../support/wiki';
import {
  disconnectNetwork,
  endFaults,
  failStorageWrites,
  killApp,
  terminateHiddenViews,
} from './faults';
import {IS_FULL_RUN, listRuns, sampleRecords} from './seeds';

const SEED_COUNT = IS_FULL_RUN ? 50 : 2;
const INTERRUPTIONS_PER_SEED = 4;
// Six requests, their replies, and the writes of the baseline and the removal.
const STEPS_PER_DELIVERY = 14;
const TEST_TIMEOUT_MS = 240000;

// "same" is in the existing page, the template and most notes, so that lines
// cannot be told apart by their text.
const EXISTING_LINES = ['same', 'old'];
const TEMPLATE_LINES = ['#diary', '', 'same'];
const NOTE_TEXTS = ['same', 'same\nsame\nsame', 'one\n\n same\n思いつき'];
const OTHER_USER_TEXT = 'by the other user';

const FAULTS = {
  disconnectNetwork,
  failStorageWrites,
  terminateHiddenViews,
  killApp,
  // Android keeps the old store's JavaScript running when it ends an activity.
  endApp,
  savePartially: lineCount => wiki.setSaveFault({type: 'partial', lineCount}),
  dropAcknowledgements: () => wiki.setSaveFault({type: 'dropAcknowledgement'}),
  failRest: () => wiki.setRestFault({status: 503}),
  disconnectRest: () => wiki.setRestFault({isNetworkError: true}),
  answerRestFromCache: () =>
    wiki.setRestFault({status: 404, isServiceWorkerCached: true}),
  signOut: () => wiki.expireSessions(),
};

const DESTINATION_FIELDS = {
  pageExists: fc.boolean(),
  hasTemplate: fc.boolean(),
  missingPageStatus: fc.constantFrom(404, 200),
};

const INTERRUPTION_FIELDS = {
  text: fc.constantFrom(...NOTE_TEXTS),
  faultName: fc.constantFrom(...Object.keys(FAULTS)),
  stepCount: fc.integer({min: 1, max: STEPS_PER_DELIVERY}),
  savedLineCount: fc.integer({min: 1, max: 2}),
  hasOtherUserEdit: fc.boolean(),
  endsWithRestart: fc.constantFrom(true, false, false),
};

const steps = new EventEmitter();

beforeAll(() => {
  const {sendRequest} = WikiBridge.prototype;
  jest
    .spyOn(WikiBridge.prototype, 'sendRequest')
    .mockImplementation(function (...parameters) {
      const reply = sendRequest.apply(this, parameters);
      if (this !== app.services.deliveryBridge) {
        return reply;
      }
      steps.emit('step');
      return reply.finally(() => steps.emit('step'));
    });
});

beforeEach(() => {
  steps.removeAllListeners();
  device.events.on(
    'databaseWrite',
    name => name === 'kaishi' && steps.emit('step'),
  );
});

/** Starts the fault within its step, before the app can take the next one. */
function injectFault({faultName, stepCount, savedLineCount}) {
  let remainingCount = stepCount;
  return new Promise(resolve => {
    steps.on('step', () => {
      if (--remainingCount === 0) {
        FAULTS[faultName](savedLineCount);
        resolve();
      }
    });
  });
}

async function waitForAttemptEnd() {
  await when(() => app.store.deliveryView.source === null);
  // A phone destroys a web view at once, but Chromium closes a tab later.
  await waitFor(() =>
    expect(device.browserContext.pages().length).toBe(device.webViews.length),
  );
}

/** Returns the number of lines that it added: 0 while the page is missing. */
function appendAsOtherUser() {
  const lines = wiki.getPageLines('demo', 'Log');
  if (!lines) {
    return 0;
  }
  wiki.insertLineAsOtherUser('demo', 'Log', lines.length, OTHER_USER_TEXT);
  return 1;
}

/** Starts the app, and returns the lines that must precede the first note. */
async function launchWithDestination(platform, destination) {
  const {pageExists, hasTemplate, missingPageStatus} = destination;
  wiki.setMissingPageStatus(missingPageStatus);
  await launchOnWiki({
    platform,
    page: ['Ideas'],
    settings: {
      ...LOG_SETTINGS,
      dailyTemplateId: hasTemplate ? 'templates-0' : '',
    },
    records: {templates: [{name: 'Diary', body: TEMPLATE_LINES.join('\n')}]},
  });
  if (pageExists) {
    wiki.setPage('demo', ['Log', ...EXISTING_LINES]);
    return EXISTING_LINES;
  }
  return hasTemplate ? TEMPLATE_LINES : [];
}

test.each(listRuns(SEED_COUNT))(
  'interrupted notes arrive once and in order (seed $seed, $platform)',
  async ({seed, platform}) => {
    const [destination] = sampleRecords(DESTINATION_FIELDS, seed, 1);
    const firstLines = await launchWithDestination(platform, destination);
    const interruptions = sampleRecords(
      INTERRUPTION_FIELDS,
      seed,
      INTERRUPTIONS_PER_SEED,
    );
    let otherUserLineCount = 0;

    for (const interruption of interruptions) {
      await saveNote(interruption.text);
      await injectFault(interruption);
      if (interruption.hasOtherUserEdit) {
        otherUserLineCount += appendAsOtherUser();
      }
      await waitForAttemptEnd();
      await signIn();
      endFaults();
      if (interruption.faultName === 'endApp') {
        await recreateActivity();
      } else if (
        interruption.endsWithRestart ||
        app.store.status === 'stopped'
      ) {
        await restartApp();
      }
    }
    setAppState('active');
    await expectEmptyOutbox();

    const noteLines = interruptions.flatMap(({text}) => text.split('\n'));
    const expectedLines = ['Log', ...firstLines, ...noteLines];
    const lines = wiki.getPageLines('demo', 'Log');
    expect(lines.filter(line => line !== OTHER_USER_TEXT)).toEqual(
      expectedLines,
    );
    expect(lines).toHaveLength(expectedLines.length + otherUserLineCount);
    expect(wiki.getPageTitles('demo')).toEqual(['Ideas', 'Log']);
  },
  TEST_TIMEOUT_MS,
);
