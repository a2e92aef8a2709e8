// Performs seeded user actions, with seeded faults between their steps. An action
// does not wait for its effects, so the next action or fault overlaps them. Jest
// fails a test on an unhandled rejection, and `console_guard.js` on a logged error.
import {setImmediate as flushMicrotasks} from 'node:timers/promises';
import {screen, waitFor} from '@testing-library/react-native';
import fc from 'fast-check';
import {FAKE_IMAGE_URL, FakeImageUploader} from '../../dev/fakeImageUploader';
import {readBackupContents} from '../../src/stores/backup_format';
import {app, recreateActivity, restartApp} from '../support/app';
import {setAppState} from '../support/device';
import {LOG_SETTINGS, expectEmptyOutbox} from '../support/notes';
import {getEditorTab, launchOnWiki, wiki} from '../support/wiki';
import {
  disconnectNetwork,
  endFaults,
  failStorageWrites,
  terminateHiddenViews,
} from './faults';
import {IS_FULL_RUN, listRuns, sampleRecords} from './seeds';
import {
  ACTIONS,
  IMAGE_PAGE,
  PAGES,
  RECORDS,
  createOpenStep,
} from './user_actions';
import {
  RECOVERY_TIMEOUT_MS,
  returnToEditor,
  waitForIdleEditor,
} from './user_steps';

const SEED_COUNT = IS_FULL_RUN ? 20 : 2;
const ACTIONS_PER_SEED = IS_FULL_RUN ? 100 : 12;
// An action that a fault makes impossible is not counted, so more are planned.
const PLANNED_ACTION_COUNT = 10 * ACTIONS_PER_SEED;
const TEST_TIMEOUT_MS = 600000;

let savedNotes;
// `{contents, notes}` at the last time that the app showed no storage failure.
let acknowledged;

async function recordAcknowledgedData() {
  await flushMicrotasks();
  if (!app.store.toasts.actionToasts.some(({id}) => id === 'storage')) {
    const contents = readBackupContents(app.store);
    acknowledged = {contents, notes: [...savedNotes]};
  }
}

function expectNoPendingRequests({wikiBridge, deliveryBridge}) {
  expect(wikiBridge.pendingRequestCount).toBe(0);
  expect(deliveryBridge.pendingRequestCount).toBe(0);
}

async function restartAndCheckRecords() {
  await recordAcknowledgedData();
  const endedServices = app.services;

  await restartApp();

  expectNoPendingRequests(endedServices);
  expect(readBackupContents(app.store)).toEqual(acknowledged.contents);
  savedNotes.length = acknowledged.notes.length;
}

const FAULTS = {
  disconnectNetwork,
  failStorageWrites,
  terminateHiddenViews,
  restartAndCheckRecords,
  recreateActivity,
  terminateEditor: () => getEditorTab()?.terminateProcess(),
  reloadEditor: () => getEditorTab()?.reload(),
  switchApps: () => ['background', 'active'].forEach(setAppState),
};

const PLAN_FIELDS = {
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  variant: fc.nat(),
  faultName: fc.constantFrom(...Object.keys(FAULTS)),
  hasFault: fc.constantFrom(true, false, false, false),
  // Most faults follow the last step, while the app works on the action.
  stepsAfterFault: fc.constantFrom(0, 0, 1),
  endsEarlierFaults: fc.constantFrom(true, false, false),
};

/** Resolves true if the user could perform every step. */
async function performSteps(steps) {
  await returnToEditor();
  for (const performStep of steps) {
    if ((await performStep()) === false) {
      return false;
    }
    await recordAcknowledgedData();
  }
  return true;
}

function buildSteps(plan, name) {
  const {actionName, variant, faultName, hasFault, stepsAfterFault} = plan;
  const steps = ACTIONS[actionName]({variant, name, savedNotes});
  if (hasFault) {
    steps.splice(steps.length - stepsAfterFault, 0, FAULTS[faultName]);
  }
  return steps;
}

async function performActions(seed) {
  const plans = sampleRecords(PLAN_FIELDS, seed, PLANNED_ACTION_COUNT);
  let actionCount = 0;
  for (const [index, plan] of plans.entries()) {
    if (plan.endsEarlierFaults) {
      endFaults();
    }
    if (await performSteps(buildSteps(plan, `Item${1000 + index}`))) {
      actionCount++;
    }
    if (actionCount === ACTIONS_PER_SEED) {
      return;
    }
  }
  throw new Error(
    `Only ${actionCount} of ${plans.length} actions were possible`,
  );
}

/** Opens a page `title`, and repeats `steps` until its marker is saved there. */
function expectWorkingAction(title, steps) {
  wiki.setPage('demo', [title, 'text']);
  const openPage = createOpenStep({project: 'demo', page: title});
  // An effect of the last action can still interrupt the first attempt.
  return waitFor(
    async () => {
      await performSteps([openPage, ...steps, waitForIdleEditor]);
      expect(wiki.getPageLines('demo', title)[1]).toContain(`<${title}>`);
    },
    {timeout: RECOVERY_TIMEOUT_MS},
  );
}

/** Returns `{title, marker}` for each marker that is not on its own page. */
function findMisplacedMarkers(project) {
  return wiki.getPageTitles(project).flatMap(title => {
    const text = wiki
      .getPageLines(project, title)
      .join('\n')
      .replaceAll(FAKE_IMAGE_URL, `<${IMAGE_PAGE.page}>`);
    // Undo can move the caret to the title, to which later edits then add text.
    const unmarkedTitle = title.replace(/<\w+>/g, '');
    return [...text.matchAll(/<(\w+)>/g)]
      .filter(([, markedTitle]) => !unmarkedTitle.includes(markedTitle))
      .map(([marker]) => ({title, marker}));
  });
}

test.each(listRuns(SEED_COUNT))(
  'faults during mixed actions lose and block nothing (seed $seed, $platform)',
  async ({seed, platform}) => {
    savedNotes = [];
    PAGES.forEach(({project, page}) =>
      wiki.setPage(project, [page, 'first', ' second', 'last']),
    );
    await launchOnWiki({
      platform,
      settings: LOG_SETTINGS,
      records: RECORDS,
      serviceOptions: {createImageUploader: () => new FakeImageUploader()},
    });
    await recordAcknowledgedData();

    await performActions(seed);
    endFaults();
    FAULTS.switchApps();

    await expectWorkingAction('Scripted', ACTIONS.runButtonScript());
    await expectWorkingAction('Phrased', ACTIONS.insertPhrase());
    await expectEmptyOutbox();
    await waitFor(() => {
      expectNoPendingRequests(app.services);
      expect(screen.queryAllByRole('progressbar').length).toBe(0);
    });
    expect(['demo', 'team'].flatMap(findMisplacedMarkers)).toEqual([]);
    expect(wiki.getPageLines('demo', 'Log')?.slice(1) ?? []).toEqual(
      savedNotes,
    );
    expect(screen.queryAllByText(/not saved on this device/).length).toBe(0);
    await restartAndCheckRecords();
  },
  TEST_TIMEOUT_MS,
);
