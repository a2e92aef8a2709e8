import {WikiTab} from './support/WikiTab';
import {setUpBrowser, setUpWiki} from './support/fixture';

const wiki = setUpWiki();
const {openPage, openPath} = setUpBrowser(wiki);

async function waitForSavedLine(tab, text) {
  while (!wiki.getPageLines('demo', 'Title').includes(text)) {
    await tab.waitForFrame();
  }
}

describe('saving', () => {
  test('a page is not persistent until its first edit is saved', async () => {
    const tab = await openPath('/demo/Title');
    const unsavedPage = tab.page.locator('main.page.not-persistent');
    expect(await unsavedPage.count()).toBe(1);
    await tab.callPageMethod('insertLine', 'a', 1);
    await tab.waitForSave();
    expect(await unsavedPage.count()).toBe(0);
    expect(wiki.getPageLines('demo', 'Title')).toEqual(['Title', 'a']);
  });

  test('a draft whose title was taken meanwhile gets _2', async () => {
    const tab = await openPath('/demo/Title');
    wiki.setPage('demo', ['Title']);
    await tab.callPageMethod('insertLine', 'a', 1);
    await tab.waitForSave();
    expect(await tab.getPageProperty('title')).toBe('Title_2');
  });

  test('an edit is saved after the editor has left its page', async () => {
    const tab = await openPage(['Title']);
    await tab.page.evaluate(() => {
      window.cosense.Page.insertLine('a', 1);
      return window.cosense.Page.show('Other');
    });
    await tab.waitForSave();
    expect(wiki.getPageLines('demo', 'Title')).toEqual(['Title', 'a']);
  });

  test('seven tabs of one browser session can all save', async () => {
    const {page} = await openPage(['Title']);
    for (let tabNumber = 1; tabNumber <= 7; tabNumber += 1) {
      const tab = new WikiTab(wiki, await page.context().newPage());
      await tab.loadPath('/demo/Title');
      await tab.callPageMethod('insertLine', 'a', tabNumber);
      await tab.waitForSave();
    }
    expect(wiki.getPageLines('demo', 'Title')).toHaveLength(8);
  });
});

describe('faults', () => {
  test('an edit stays pending until the server returns', async () => {
    const tab = await openPage(['Title']);
    wiki.setOnline(false);
    await tab.callPageMethod('insertLine', 'a', 1);
    await tab.page.waitForEvent('requestfailed');
    expect(await tab.isSavePending()).toBe(true);
    wiki.setOnline(true);
    await tab.waitForSave();
    expect(wiki.getPageLines('demo', 'Title')).toEqual(['Title', 'a']);
  });

  test('an edit stays pending after the session expires', async () => {
    const tab = await openPage(['Title']);
    wiki.expireSessions();
    await tab.callPageMethod('insertLine', 'a', 1);
    await tab.page.waitForResponse(response => response.status() === 401);
    expect(await tab.isSavePending()).toBe(true);
  });

  describe.each([
    [{type: 'partial', lineCount: 2}, ['Title', 'a', 'b']],
    [{type: 'dropAcknowledgement'}, ['Title', 'a', 'b', 'c']],
  ])('%j', (fault, expectedLines) => {
    let tab;

    beforeEach(async () => {
      tab = await openPage(['Title']);
      wiki.setSaveFault(fault);
      for (const [index, text] of ['a', 'b', 'c'].entries()) {
        await tab.callPageMethod('insertLine', text, index + 1);
      }
      await waitForSavedLine(tab, expectedLines.at(-1));
    });

    test('saves lines while waitForSave stays pending', async () => {
      expect(await tab.isSavePending()).toBe(true);
      expect(wiki.getPageLines('demo', 'Title')).toEqual(expectedLines);
    });

    test('leaves each line saved once when it is cleared', async () => {
      wiki.setSaveFault(null);
      await tab.waitForSave();
      expect(wiki.getPageLines('demo', 'Title')).toEqual([
        'Title',
        'a',
        'b',
        'c',
      ]);
    });
  });
});

describe('other users', () => {
  test('an update arrives in the open editor', async () => {
    const tab = await openPage(['Title', 'a']);
    wiki.updateLineAsOtherUser('demo', 'Title', 1, 'remote');
    await tab.waitForLine('remote');
    expect(await tab.getTexts()).toEqual(['Title', 'remote']);
  });

  test('the caret stays on its line when one is inserted above', async () => {
    const tab = await openPage(['Title', 'a']);
    await tab.setCaret(1, 1);
    wiki.insertLineAsOtherUser('demo', 'Title', 1, 'remote');
    await tab.waitForLine('remote');
    expect(await tab.getCaret()).toEqual({line: 2, char: 1});
  });

  test('edits made on both sides while offline are merged', async () => {
    const tab = await openPage(['Title', 'a']);
    wiki.setOnline(false);
    await tab.callPageMethod('insertLine', 'local', 2);
    wiki.insertLineAsOtherUser('demo', 'Title', 1, 'remote');
    wiki.setOnline(true);
    await tab.waitForLine('remote');
    expect(await tab.getTexts()).toEqual(['Title', 'remote', 'a', 'local']);
  });

  test('a large edit reaches a second editor whole', async () => {
    const writerTab = await openPage(['Title', '']);
    const readerTab = await openPath('/demo/Title');
    const texts = [...Array(100).fill('あ'.repeat(450)), 'last'];
    await writerTab.setCaret(1);
    await writerTab.insertText(texts.join('\n'));
    await readerTab.waitForLine('last');
    expect(await readerTab.getTexts()).toEqual(['Title', ...texts]);
  });
});

describe('rename and deletion', () => {
  test('a rename changes the URL and keeps the page id', async () => {
    const tab = await openPage(['Title']);
    const pageId = await tab.getPageProperty('id');
    wiki.renamePage('demo', 'Title', 'New title');
    await tab.page.waitForURL('**/demo/New_title');
    expect(await tab.getPageProperty('id')).toBe(pageId);
  });

  test('an old title opens the renamed page', async () => {
    wiki.setPage('demo', ['Title']);
    wiki.renamePage('demo', 'Title', 'Renamed');
    const tab = await openPath('/demo/Title');
    expect(await tab.getPageProperty('title')).toBe('Renamed');
  });

  test('"Delete page" deletes it and opens the page list', async () => {
    const tab = await openPage(['Title']);
    await tab.page.getByRole('button', {name: 'Delete page'}).click();
    await tab.waitForLayout('list');
    expect(wiki.getPageLines('demo', 'Title')).toBeNull();
  });

  test('an edit of a deleted page is acknowledged and discarded', async () => {
    const tab = await openPage(['Title']);
    wiki.deletePage('demo', 'Title');
    await tab.callPageMethod('insertLine', 'a', 1);
    await tab.waitForSave();
    expect(wiki.getPageLines('demo', 'Title')).toBeNull();
  });
});
