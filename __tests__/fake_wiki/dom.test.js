import {USER_AGENTS, setUpBrowser, setUpWiki} from './support/fixture';

const wiki = setUpWiki();
const {openPage, openPath} = setUpBrowser(wiki);

describe('structure', () => {
  test.each(Object.entries(USER_AGENTS))(
    'data-os is %s for that user agent',
    async (os, userAgent) => {
      const response = await fetch(`${wiki.origin}/login`, {
        headers: {'User-Agent': userAgent},
      });
      expect(await response.text()).toContain(`data-os="${os}"`);
    },
  );

  test('the first .line is hidden and is not a page line', async () => {
    const {page} = await openPage(['Title']);
    expect(await page.locator('#editor .line').count()).toBe(2);
    expect(await page.locator('#editor .line').first().isVisible()).toBe(false);
  });

  test('a line element has the id of its line', async () => {
    const tab = await openPage(['Title']);
    const [{id}] = await tab.getPageProperty('lines');
    const selector = `main.page #editor .pointer-event > .lines > .line#L${id}`;
    expect(await tab.page.textContent(selector)).toBe('Title');
  });

  test('the editor is unmounted in the page list', async () => {
    const tab = await openPage(['Title']);
    await tab.page.click('nav.navbar .project-home');
    await tab.waitForLayout('list');
    expect(await tab.page.locator('#editor, #text-input').count()).toBe(0);
  });

  test('the textarea is read-only until it has focus', async () => {
    const tab = await openPage(['Title']);
    expect(await tab.page.isEditable('#text-input')).toBe(false);
    await tab.setCaret(0);
    expect(await tab.page.isEditable('#text-input')).toBe(true);
  });

  test('each grapheme cluster has one span', async () => {
    const tab = await openPage(['Title', '\u3000👨‍👩‍👧<']);
    const texts = await tab
      .locateLine(1)
      .locator('span.char-index')
      .allTextContents();
    expect(texts).toEqual(['\u3000', '👨‍👩‍👧', '<']);
  });

  test('an edit of a 5,000-line page redraws only its line', async () => {
    const {page} = await openPage(['Title', ...Array(4999).fill('a')]);
    const changedTexts = await page.evaluate(
      () =>
        new Promise(resolve => {
          const observer = new MutationObserver(records =>
            resolve(records.map(record => record.target.textContent)),
          );
          observer.observe(document.querySelector('.lines'), {
            childList: true,
            subtree: true,
          });
          window.cosense.Page.updateLine('edited', 2500);
        }),
    );
    expect(changedTexts).toEqual(['edited']);
  });
});

describe('notation', () => {
  test('one zero-width span carries the collapsed characters', async () => {
    const {page} = await openPage(['Title', '[* bold]']);
    const box = await page
      .locator('.empty-char-index.c-0.c-1.c-2')
      .boundingBox();
    expect(box.width).toBe(0);
  });

  test("the caret's line shows its source", async () => {
    const tab = await openPage(['Title', '[* bold]']);
    await tab.setCaret(1);
    expect(await tab.page.textContent('.cursor-line')).toBe('[* bold]');
  });

  test('each notation has its element', async () => {
    const selectorsBySource = {
      '[a b]': 'a.page-link[rel=route][href="/demo/a_b"]',
      '#tag': 'a.page-link[rel=route][type=hashTag][href="/demo/tag"]',
      '[/team/a]': 'a.page-link[target=_blank][href="/team/a"]',
      '[https://example.com label]': 'a.link[target=_blank]',
      'https://example.com': 'a.link[target=_blank]',
      '[me.icon]': 'a.link.icon[rel=route]:not([target]) img.icon',
      '[/team/me.icon]': 'a.link.icon[rel=route][target=_blank]',
      [`[${wiki.origin}/assets/icon.svg]`]: 'img.image',
      '[* [a]]': '.deco strong a.page-link',
      '[/ a]': '.deco i',
      '[- a]': '.deco strike',
      '`a`': 'code.code',
      '> a': '.quote',
      '[$ a]': '.formula',
      'code:a': '.code-block',
      'table:a': '.table-block',
    };
    const sources = Object.keys(selectorsBySource);
    const tab = await openPage(['Title', ...sources]);
    for (const [index, source] of sources.entries()) {
      const count = await tab
        .locateLine(index + 1)
        .locator(selectorsBySource[source])
        .count();
      expect({source, count}).toEqual({source, count: 1});
    }
  });

  test('a code block shows notation literally', async () => {
    const tab = await openPage(['Title', 'code:a.js', ' [literal]', '[link]']);
    expect(await tab.page.locator('.lines a').allTextContents()).toEqual([
      'link',
    ]);
  });
});

describe('Content-Security-Policy', () => {
  test('an inline script does not run', async () => {
    const {page} = await openPath('/demo/');
    const hasRun = await page.evaluate(() => {
      const script = document.createElement('script');
      script.textContent = 'window.hasRun = true;';
      document.body.append(script);
      return window.hasRun;
    });
    expect(hasRun).toBeUndefined();
  });

  test('a blob worker is blocked', async () => {
    const {page} = await openPath('/demo/');
    const directive = await page.evaluate(
      () =>
        new Promise(resolve => {
          document.onsecuritypolicyviolation = event =>
            resolve(event.effectiveDirective);
          window.worker = new Worker(URL.createObjectURL(new Blob([''])));
        }),
    );
    expect(directive).toBe('worker-src');
  });

  test('a data: URL cannot be fetched', async () => {
    const {page} = await openPath('/demo/');
    await expect(page.evaluate(() => fetch('data:,a'))).rejects.toThrow(
      'Failed to fetch',
    );
  });

  test('the cross-origin iframe is allowed', async () => {
    const {page} = await openPath('/demo/');
    const frame = page.frame({url: `${wiki.externalOrigin}/embed`});
    expect(await frame.title()).toBe('Embedded frame');
  });
});
