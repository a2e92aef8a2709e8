import {screen, waitFor} from '@testing-library/react-native';
import {PLATFORMS, app} from '../support/app';
import {answerAlert, pressButton} from '../support/controls';
import {device} from '../support/device';
import {
  clickInPage,
  getBrowserPage,
  getDocumentLoads,
  getEditorTab,
  launchOnWiki,
  waitForNewDocument,
  waitForPage,
  wiki,
} from '../support/wiki';

function expectOpenedUrls(urls) {
  return waitFor(() => expect(device.openedUrls).toEqual(urls));
}

/** Taps a link of the site's own interface, outside the page text. */
async function tapPlainLink(href, target = '_self') {
  await getBrowserPage().evaluate(
    `document.body.insertAdjacentHTML('afterbegin', '<a id="plain" href="${href}" target="${target}">link</a>')`,
  );
  await clickInPage('#plain');
}

describe.each(PLATFORMS)('on %s', platform => {
  async function tapLinkInText(notation, rewriteLinks) {
    await launchOnWiki({
      platform,
      page: ['Links', notation],
      settings: {rewriteLinks},
    });
    await clickInPage('.lines a');
  }

  test.each(['demo', 'team'])(
    'with rewriting on, a URL of project %s opens in the app',
    async project => {
      await tapLinkInText(`${wiki.origin}/${project}/Plan`, true);

      await waitForPage('Plan');
      expect(device.openedUrls).toEqual([]);
    },
  );

  test.each(['demo', 'team'])(
    'with rewriting off, a URL of project %s opens in the browser',
    async project => {
      await tapLinkInText(`${wiki.origin}/${project}/Plan`, false);

      await expectOpenedUrls([`${wiki.origin}/${project}/Plan`]);
      expect(getBrowserPage().url()).toBe(`${wiki.origin}/demo/Links`);
    },
  );

  test.each(['[Plan]', '[/team/Plan]'])(
    'with rewriting off, %s stays in the app',
    async notation => {
      await tapLinkInText(notation, false);

      await waitForPage('Plan');
      expect(device.openedUrls).toEqual([]);
    },
  );

  test('a URL with a body fills in a quick note and is never loaded', async () => {
    await tapLinkInText(`${wiki.origin}/demo/Log?body=hello`, true);

    expect(await screen.findByDisplayValue('hello')).toBeOnTheScreen();
    expect(getBrowserPage().url()).toBe(`${wiki.origin}/demo/Links`);
  });

  describe('outside the page text', () => {
    beforeEach(() => launchOnWiki({platform, page: ['Links']}));

    test.each(['_self', '_blank'])(
      'a %s link to another site opens in the browser',
      async target => {
        await tapPlainLink(`${wiki.externalOrigin}/article`, target);

        await expectOpenedUrls([`${wiki.externalOrigin}/article`]);
        expect(getBrowserPage().url()).toBe(`${wiki.origin}/demo/Links`);
      },
    );

    test('a new window for a wiki page opens in the app', async () => {
      await tapPlainLink('/demo/Plan', '_blank');

      await waitForPage('Plan');
      expect(device.openedUrls).toEqual([]);
    });

    test('a navigation to a URL with a body is not loaded', async () => {
      await tapPlainLink('/team/Log?body=hello');

      await screen.findByDisplayValue('hello');
      expect(getDocumentLoads()).toEqual(['/demo/Links']);
    });

    test('a mailto link goes to the system', async () => {
      await tapPlainLink('mailto:a@example.com', '_blank');

      await expectOpenedUrls(['mailto:a@example.com']);
    });

    test('another scheme asks first', async () => {
      await tapPlainLink('otherapp://run', '_blank');
      await waitFor(() => expect(device.alerts).toHaveLength(1));
      expect(device.openedUrls).toEqual([]);

      await answerAlert('Open');

      await expectOpenedUrls(['otherapp://run']);
    });

    test("an iframe's navigation does not open the browser", async () => {
      const [frame] = getBrowserPage().mainFrame().childFrames();

      await frame.evaluate("location.assign('/next')");

      await frame.waitForURL('**/next');
      expect(device.openedUrls).toEqual([]);
    });
  });

  test('a sign-in provider stays in the web view, under its host name', async () => {
    await launchOnWiki({platform, isFreshInstall: true});
    await pressButton('Sign in');
    await clickInPage('a[href="/login/google"]');
    await getBrowserPage().waitForSelector('#sign-in');

    await tapPlainLink(`${wiki.externalOrigin}/provider`);

    expect(
      await screen.findByText(new URL(wiki.externalOrigin).host),
    ).toBeOnTheScreen();
  });
});

test("a message from the wiki's iframe has no effect", async () => {
  await launchOnWiki({page: ['Links', `${wiki.externalOrigin}/real`]});
  const [frame] = getBrowserPage().mainFrame().childFrames();
  const [token] = app.services.wikiBridge.startSource.match(
    /[\da-f]{8}-[\da-f-]{27}/,
  );
  const message = {
    token,
    id: null,
    type: 'linkPressed',
    payload: {url: `${wiki.externalOrigin}/forged`},
  };

  await frame.evaluate(
    `ReactNativeWebView.postMessage('${JSON.stringify(message)}')`,
  );
  await clickInPage('.lines a');

  await expectOpenedUrls([`${wiki.externalOrigin}/real`]);
});

test.each([
  ['a reload', () => pressButton('Page Menu', 'Reload')],
  ['a recovery', () => getEditorTab().terminateProcess()],
])(
  '%s does not repeat a URL with a body that Android loaded unasked',
  async (description, loadAgain) => {
    await launchOnWiki({platform: 'android', page: ['Log']});
    await getBrowserPage().evaluate(
      "history.replaceState(null, '', '?body=x')",
    );
    await waitFor(() => expect(app.store.wikiView.url).toContain('?body=x'));

    await waitForNewDocument(loadAgain);

    expect(getDocumentLoads()).toEqual(['/demo/Log', '/demo/Log']);
  },
);
