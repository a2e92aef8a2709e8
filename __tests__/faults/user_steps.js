// The steps of a user's action. A fault can remove any control at any time, so a
// step resolves false, and does not fail, when it cannot be performed.
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildAppLink} from '../../src/utils/app_link';
import {app} from '../support/app';
import {getScreenName} from '../support/controls';
import {device, openLink} from '../support/device';
import {getBrowserPage} from '../support/wiki';

// After this time the user abandons the action. No assertion depends on it.
const STEP_OPTIONS = {timeout: 1500};
// Recovery from an unresponsive document takes several of the app's timeouts.
export const RECOVERY_TIMEOUT_MS = 90000;

function checkSuccess(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}

function attemptStep(performStep) {
  return checkSuccess(waitFor(performStep, {...STEP_OPTIONS, interval: 10}));
}

function pressIfShown(name) {
  const [button] = screen.queryAllByRole('button', {name, disabled: false});
  if (button) {
    fireEvent.press(button);
  }
  return Boolean(button);
}

/** `preparePress` runs directly before the press, and prevents it by throwing. */
export function createPressStep(name, preparePress) {
  return () =>
    attemptStep(() => {
      preparePress?.();
      expect(pressIfShown(name)).toBe(true);
    });
}

export function createFillStep(label, text) {
  return () =>
    attemptStep(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function createLinkStep(link) {
  return () => openLink(buildAppLink(link));
}

function confirmAlerts() {
  device.alerts.splice(0).forEach(({buttons}) => buttons.at(-1).onPress());
}

/** Fails unless the editor ends up with a document or an error, and no request. */
export function waitForIdleEditor() {
  return waitFor(
    () => {
      confirmAlerts();
      const {bridge, failure, loadingUrl, pageState} = app.store.wikiView;
      const {pendingRequestCount} = bridge;
      const isLoading =
        loadingUrl || !pageState || pageState.hooks === 'pending';
      if (pendingRequestCount > 0 || (isLoading && !failure)) {
        const state = {pendingRequestCount, loadingUrl, pageState};
        throw new Error(`The editor is busy: ${JSON.stringify(state)}`);
      }
    },
    {interval: 10, timeout: RECOVERY_TIMEOUT_MS},
  );
}

/** Closes the screens, the sheet and the find bar that an action left open. */
export function returnToEditor() {
  app.store.find.closeFind();
  return waitFor(
    () => {
      app.services.navigator.showEditor();
      confirmAlerts();
      expect(getScreenName()).toBe('Editor');
    },
    {interval: 10},
  );
}

/** Does what the editor advises after a failure: Retry, or a reload. */
export async function recoverEditor() {
  await waitForIdleEditor();
  const {failure, hasMissingHooks, pageState} = app.store.wikiView;
  if (failure) {
    pressIfShown('Retry');
  } else if (hasMissingHooks || pageState?.layout === 'error-page') {
    pressIfShown('Page Menu');
    await createPressStep('Reload')();
  }
  await waitForIdleEditor();
}

export async function focusEditor() {
  const {wikiView} = app.store;
  // An edit of the title line would rename the page.
  const tapLastLine = async () =>
    getBrowserPage()
      .locator('.lines > .line:not(:first-child)')
      .last()
      .click({...STEP_OPTIONS, position: {x: 300, y: 8}});
  return (
    wikiView.page !== null &&
    (wikiView.hasFocus || (await checkSuccess(tapLastLine()))) &&
    attemptStep(() => expect(wikiView.hasFocus).toBe(true))
  );
}

export function hideKeyboard() {
  pressIfShown('Hide keyboard');
}

export function typePunctuation() {
  const typeKeys = async () => getBrowserPage().keyboard.type('.,\n');
  return checkSuccess(typeKeys());
}
