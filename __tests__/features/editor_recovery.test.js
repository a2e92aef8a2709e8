import {screen, waitFor} from '@testing-library/react-native';
import {when} from 'mobx';
import {app} from '../support/app';
import {answerAlert, findButton, pressButton} from '../support/controls';
import {databaseFaults} from '../support/database_double';
import {device, openLink} from '../support/device';
import {
  getEditorTab,
  launchOnWiki,
  readEditorLines,
  waitForNewDocument,
  waitForPage,
  wiki,
} from '../support/wiki';

beforeEach(async () => {
  wiki.setPage('demo', ['Second', 'text']);
  await launchOnWiki({page: ['First']});
  await when(() => Boolean(app.store.session.user));
});

describe('after the content process has ended twice', () => {
  test('no progress bar stays on screen', async () => {
    const tab = getEditorTab();

    tab.terminateProcess();
    tab.terminateProcess();

    await findButton('Retry');
    expect(screen.queryAllByRole('progressbar').length).toBe(0);
  });

  test('Back cannot dismiss the error and leave a blank screen', async () => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60000);
    await waitForNewDocument(() => getEditorTab().terminateProcess());
    openLink('kaishi://open?page=Second');
    await findButton('Back');

    getEditorTab().terminateProcess();
    nowSpy.mockRestore();

    await findButton('Retry');
    expect(screen.getByRole('button', {name: 'Back'})).toBeDisabled();
  });
});

describe('a content process that ended unreported is replaced', () => {
  beforeEach(async () => {
    getEditorTab().terminateProcess({isReported: false});
    await waitFor(() => expect(device.browserContext.pages().length).toBe(0));
  });

  test('by a link to a page of the project', async () => {
    openLink('kaishi://open?page=Second');

    await waitForPage('Second');
    expect(await readEditorLines()).toEqual(['Second', 'text']);
  });

  test('by a link to another project', async () => {
    openLink('kaishi://open?project=team&page=Plan');
    await answerAlert('Leave');

    await waitForPage('Plan');
    expect(app.store.wikiView.loadingUrl).toBeNull();
  });
});

test('Settings offers Sign in once a page reports an expired session', async () => {
  wiki.expireSessions();
  openLink('kaishi://open?page=Second');
  await screen.findByText(/Sign in to Cosense first/);

  await pressButton('Settings');

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('a failed request for the projects keeps the known ones', async () => {
  await device.browserContext.route('**/api/projects', route => route.abort());

  await app.store.session.refreshAccount();

  expect(app.store.session.projects).toHaveLength(2);
});

describe('Clear web data', () => {
  async function clearWebData() {
    await pressButton('Settings', 'Clear web data');
    await answerAlert('Clear and sign out');
    await screen.findByText(/a new-login notice/);
  }

  test('signs out although the disk is full', async () => {
    databaseFaults.failsToWrite = true;

    await clearWebData();

    expect(app.store.session.user).toBeNull();
  });

  test('shows the sign-in page despite a last message from the old web view', async () => {
    const {wikiView} = app.store;
    const {pageState} = wikiView;
    const {onMessage, injectedJavaScript} = getEditorTab().props;
    const [token] = injectedJavaScript.match(/\w{8}(-\w{4}){3}-\w{12}/);
    const data = JSON.stringify({
      token,
      type: 'stateChanged',
      payload: pageState,
    });
    when(
      () => wikiView.source === null,
      () => onMessage({nativeEvent: {url: wiki.origin, data}}),
    );

    await clearWebData();

    expect(wikiView.source.uri).toBe(`${wiki.origin}/login`);
  });
});
