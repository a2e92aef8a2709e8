import {setUpBrowser, setUpWiki} from './support/fixture';

const wiki = setUpWiki();
const {createTab, openPage, openPath} = setUpBrowser(wiki);

describe('start-up', () => {
  test('the global is absent when the document has loaded', async () => {
    const tab = await createTab();
    await tab.page.addInitScript(() =>
      window.addEventListener('pageshow', () => {
        window.typeAtLoad = typeof window.cosense;
      }),
    );
    await tab.loadPath('/demo/');
    expect(await tab.page.evaluate(() => window.typeAtLoad)).toBe('undefined');
  });

  test('Project.name throws when the global first appears', async () => {
    const tab = await createTab();
    await tab.page.addInitScript(() =>
      Object.defineProperty(window, 'scrapbox', {
        set(scrapbox) {
          try {
            window.firstResult = scrapbox.Project.name;
          } catch (error) {
            window.firstResult = error.name;
          }
        },
      }),
    );
    await tab.loadPath('/demo/');
    const results = await tab.page.evaluate(() => [
      window.firstResult,
      window.cosense.Project.name,
    ]);
    expect(results).toEqual(['TypeError', 'demo']);
  });

  test('the scrapbox alias has the signed-in user', async () => {
    const {page} = await openPath('/demo/');
    expect(await page.evaluate(() => window.scrapbox.User.name)).toBe(
      'test-user',
    );
  });
});

describe('Page', () => {
  test('every getter is null outside the page layout', async () => {
    const tab = await openPath('/demo/');
    for (const name of ['title', 'id', 'lines', 'cursor', 'selection']) {
      expect(await tab.getPageProperty(name)).toBeNull();
    }
  });

  test('each read of lines is a copy', async () => {
    const tab = await openPage(['Title']);
    await tab.page.evaluate(() => {
      window.cosense.Page.lines[0].text = 'Changed';
    });
    expect(await tab.getTexts()).toEqual(['Title']);
  });

  test('only reads of lines through the global are counted', async () => {
    const tab = await openPage(['Title', '']);
    await tab.setCaret(1);
    await tab.pressKeys('a');
    await tab.getTexts();
    expect(await tab.page.evaluate(() => window.fakeWiki.linesReadCount)).toBe(
      1,
    );
  });

  test('cursor and selection are read-only', async () => {
    const tab = await openPage(['Title', 'text']);
    await tab.page.evaluate(() => {
      const {Page} = window.cosense;
      Reflect.set(Page, 'cursor', {line: 1, char: 1});
      Page.cursor.line = 1;
      Page.selection.end.line = 1;
    });
    expect(await tab.getCaret()).toEqual({line: 0, char: 0});
    expect(await tab.getPageProperty('selection')).toMatchObject({
      end: {line: 0},
    });
  });

  test.each([
    [false, {start: {line: 0, char: 0}, end: {line: 0, char: 0}}],
    [true, null],
  ])(
    'with isEmptySelectionNull %p, no selection is %j',
    async (isEmptySelectionNull, expected) => {
      wiki.setEditorOptions({isEmptySelectionNull});
      const tab = await openPage(['Title', 'text']);
      await tab.setCaret(1, 2);
      expect(await tab.getPageProperty('selection')).toEqual(expected);
    },
  );

  test('insertLine at lines.length appends', async () => {
    const tab = await openPage(['Title', 'a']);
    await tab.callPageMethod('insertLine', 'b', 2);
    expect(await tab.getTexts()).toEqual(['Title', 'a', 'b']);
  });

  test('insertLine does not move the caret with its line', async () => {
    const tab = await openPage(['Title', 'a']);
    await tab.setCaret(1);
    await tab.callPageMethod('insertLine', 'b', 1);
    expect(await tab.getCaret()).toEqual({line: 1, char: 0});
  });

  test('updateLine keeps the line id', async () => {
    const tab = await openPage(['Title', 'a']);
    const [, {id}] = await tab.getPageProperty('lines');
    await tab.callPageMethod('updateLine', 'b', 1);
    const [, line] = await tab.getPageProperty('lines');
    expect(line).toMatchObject({id, text: 'b'});
  });

  test.each([
    ['insertLine', 'a', 2, 'index must be'],
    ['updateLine', 'a', 1, 'index must be'],
    ['insertLine', 'a\nb', 1, 'without a newline'],
  ])('%s(%j, %i) throws', async (method, text, index, message) => {
    const tab = await openPage(['Title']);
    await expect(tab.callPageMethod(method, text, index)).rejects.toThrow(
      message,
    );
  });
});

describe('Project', () => {
  test('pages includes link targets that do not exist', async () => {
    const {page} = await openPage(['Title', '[No page]']);
    await page.waitForFunction(() => window.cosense.Project.pages.length > 0);
    expect(
      await page.evaluate(() => window.cosense.Project.pages),
    ).toMatchObject([
      {title: 'Title', titleLc: 'title', exists: true},
      {title: 'No page', titleLc: 'no_page', exists: false},
    ]);
  });

  test('upload stores the bytes', async () => {
    const {page} = await openPage(['Title']);
    const {url} = await page.evaluate(() => {
      const bytes = new Uint8Array([0, 255]);
      return window.cosense.Project.upload(
        new File([bytes], 'a.png', {type: 'image/png'}),
      );
    });
    expect(wiki.getUploadedFiles()).toEqual([
      {url, name: 'a.png', type: 'image/png', bytes: Buffer.from([0, 255])},
    ]);
  });
});

describe('events', () => {
  test('lines:changed arrives after the edit has returned', async () => {
    const {page} = await openPage(['Title']);
    const order = await page.evaluate(async () => {
      const steps = [];
      await new Promise(resolve => {
        window.cosense.once('lines:changed', () =>
          resolve(steps.push('event')),
        );
        window.cosense.Page.insertLine('a', 1);
        queueMicrotask(() => steps.push('microtask'));
      });
      return steps;
    });
    expect(order).toEqual(['microtask', 'event']);
  });

  test.each(['page:changed', 'layout:changed'])(
    'opening a page fires %s',
    async eventName => {
      const {page} = await openPath('/demo/');
      const title = await page.evaluate(async name => {
        await window.cosense.Page.show('Title');
        await new Promise(resolve => window.cosense.once(name, resolve));
        return window.cosense.Page.title;
      }, eventName);
      expect(title).toBe('Title');
    },
  );

  /** Events arrive in order, so an edit's event follows every earlier one. */
  function flushEvents(page) {
    return page.evaluate(() => {
      window.cosense.Page.insertLine('', 1);
      return new Promise(resolve =>
        window.cosense.once('lines:changed', resolve),
      );
    });
  }

  test('a rename fires no page:changed', async () => {
    const tab = await openPage(['Title']);
    await flushEvents(tab.page);
    await tab.page.evaluate(() => {
      window.eventCount = 0;
      window.cosense.on('page:changed', () => (window.eventCount += 1));
    });
    await tab.callPageMethod('updateLine', 'Renamed', 0);
    await tab.waitForTitle('Renamed');
    await flushEvents(tab.page);
    expect(await tab.page.evaluate(() => window.eventCount)).toBe(0);
  });

  test('off removes a listener', async () => {
    const {page} = await openPage(['Title']);
    await page.evaluate(() => {
      window.eventCount = 0;
      const countEvent = () => (window.eventCount += 1);
      window.cosense.on('lines:changed', countEvent);
      window.cosense.off('lines:changed', countEvent);
    });
    await flushEvents(page);
    expect(await page.evaluate(() => window.eventCount)).toBe(0);
  });
});
