import {waitFor} from '@testing-library/react-native';
import {app, buildPagePin} from '../support/app';
import {
  answerAlert,
  pressButton,
  setSwitch,
  waitForToast,
} from '../support/controls';
import {getDatabase, storeIndexedPages} from '../support/database_double';
import {device, getIndexedTitles, openLink} from '../support/device';
import {
  clickInPage,
  getBrowserPage,
  launchOnWiki,
  tapLineEnd,
  typeText,
  waitForPage,
  waitForPageList,
  wiki,
} from '../support/wiki';

function expectIndexedTitles(titles) {
  return waitFor(() => expect(getIndexedTitles().sort()).toEqual(titles));
}

function countPageRequests() {
  return wiki.getRequests().filter(({url}) => url.startsWith('/api/pages/v2/'))
    .length;
}

function waitUntilIdle() {
  return waitFor(() =>
    expect(app.services.wikiBridge.pendingRequestCount).toBe(0),
  );
}

describe('with an opened and pinned page', () => {
  beforeEach(async () => {
    await launchOnWiki({
      page: ['Ideas', 'text'],
      records: {pins: [buildPagePin('Ideas')]},
    });
    await expectIndexedTitles(['Ideas']);
  });

  test("its search result's URL opens it", async () => {
    await clickInPage('.navbar .project-home');
    await waitForPageList();

    openLink([...device.searchEntries.keys()][0]);

    await waitForPage('Ideas');
    expect(getBrowserPage().url()).toBe(`${wiki.origin}/demo/Ideas`);
  });

  test('a page that does not exist is not indexed', async () => {
    wiki.setPage('demo', ['Last']);
    openLink('kaishi://open?page=Missing');
    await waitForPage('Missing');

    openLink('kaishi://open?page=Last');

    await expectIndexedTitles(['Ideas', 'Last']);
  });

  test.each([404, 200])(
    'deleting it in the app removes it, with missing-page status %i',
    async status => {
      wiki.setMissingPageStatus(status);

      await clickInPage('#delete-page');

      await expectIndexedTitles([]);
    },
  );

  test.each([
    ['in the app', () => tapLineEnd(0).then(() => typeText('2'))],
    ['elsewhere', () => wiki.renamePage('demo', 'Ideas', 'Ideas2')],
  ])(
    'a rename %s updates the index and the pin',
    async (description, renamePage) => {
      await renamePage();

      await expectIndexedTitles(['Ideas2']);
      expect(device.widgetPins).toEqual([
        {title: 'Ideas2', url: 'kaishi://open?project=demo&page=Ideas2'},
      ]);
    },
  );

  test.each([{status: 401}, {status: 503}, {isNetworkError: true}])(
    'the REST fault %j removes nothing',
    async fault => {
      wiki.setRestFault(fault);

      await clickInPage('#delete-page');

      await waitFor(() => expect(countPageRequests()).toBeGreaterThan(0));
      await waitUntilIdle();
      expect(getIndexedTitles()).toEqual(['Ideas']);
    },
  );

  test('the switch empties the OS index and refills it', async () => {
    await pressButton('Settings');
    await setSwitch('Show pages in device search', false);
    await expectIndexedTitles([]);

    await setSwitch('Show pages in device search', true);

    await expectIndexedTitles(['Ideas']);
  });

  describe('Clear web data', () => {
    beforeEach(async () => {
      await pressButton('Settings', 'Clear web data');
      await answerAlert('Clear and sign out');
      await waitForToast('You are signed out.');
    });

    test('signs out and opens the login page', async () => {
      expect(await app.store.wikiNavigation.queryWiki('getUser')).toBeNull();
      expect(getBrowserPage().url()).toBe(`${wiki.origin}/login`);
    });

    test('removes the page index and keeps the pins', () => {
      expect(getIndexedTitles()).toEqual([]);
      expect(getDatabase('kaishi_page_index').size).toBe(0);
      expect(device.widgetPins).toHaveLength(1);
    });
  });
});

test('a pin follows a rename that happened while the app was closed', async () => {
  wiki.setPage('demo', ['Old']);
  wiki.renamePage('demo', 'Old', 'Renamed');

  await launchOnWiki({
    launchUrl: 'kaishi://open?page=Old',
    records: {pins: [buildPagePin('Old')]},
  });

  await waitFor(() => expect(device.widgetPins[0].title).toBe('Renamed'));
});

test('the background check removes deleted pages, at most 20 a time', async () => {
  wiki.setMissingPageStatus(200);
  storeIndexedPages(30, {lastCheckedAt: '2020-01-01T00:00:00.000Z'});

  await launchOnWiki();

  await waitFor(() => expect(app.store.pageIndex.pagesByKey.size).toBe(10));
  await waitUntilIdle();
  expect(countPageRequests()).toBe(20);
});

test('the 2,001st page displaces the least recently opened one', async () => {
  storeIndexedPages(2000);

  await launchOnWiki({page: ['Newest']});

  await waitFor(() => expect(getIndexedTitles()).toContain('Newest'));
  const titles = app.store.pageIndex.recentPages.map(page => page.title);
  expect([titles.length, titles[0], titles.at(-1)]).toEqual([
    2000,
    'Newest',
    'Page 1',
  ]);
});
