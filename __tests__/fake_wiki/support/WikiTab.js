/** One browser tab on the fake wiki, with the steps that many tests share. */
export class WikiTab {
  constructor(wiki, page) {
    this.wiki = wiki;
    this.page = page;
  }

  async loadPath(path) {
    await this.page.goto(this.wiki.origin + path);
    await this.waitForLaunch();
  }

  waitForLaunch() {
    return this.page.waitForFunction(
      () => window.cosense && window.cosense.Layout !== 'launch',
    );
  }

  waitForLayout(layout) {
    return this.page.waitForFunction(
      expected => window.cosense?.Layout === expected,
      layout,
    );
  }

  waitForTitle(title) {
    return this.page.waitForFunction(
      expected => window.cosense?.Page.title === expected,
      title,
    );
  }

  waitForLine(text) {
    return this.page.waitForFunction(
      expected =>
        window.cosense.Page.lines.some(line => line.text === expected),
      text,
    );
  }

  waitForFrame() {
    return this.page.evaluate(() => new Promise(requestAnimationFrame));
  }

  waitForSave() {
    return this.callPageMethod('waitForSave');
  }

  /** Returns whether `waitForSave()` is still pending after a frame. */
  isSavePending() {
    return this.page.evaluate(() =>
      Promise.race([
        window.cosense.Page.waitForSave().then(() => false),
        new Promise(requestAnimationFrame).then(() => true),
      ]),
    );
  }

  callPageMethod(methodName, ...parameters) {
    return this.page.evaluate(
      ([name, values]) => window.cosense.Page[name](...values),
      [methodName, parameters],
    );
  }

  getPageProperty(propertyName) {
    return this.page.evaluate(name => window.cosense.Page[name], propertyName);
  }

  getLayout() {
    return this.page.evaluate(() => window.cosense.Layout);
  }

  async getTexts() {
    const lines = await this.getPageProperty('lines');
    return lines.map(line => line.text);
  }

  async getCaret() {
    const {line, char} = await this.getPageProperty('cursor');
    return {line, char};
  }

  countDocumentLoads() {
    return this.wiki.getRequests().filter(request => request.isDocument).length;
  }

  locateLine(lineIndex) {
    return this.page.locator('.lines > .line').nth(lineIndex);
  }

  /** Clicks the start of a line with the real mouse, then presses Right. */
  async setCaret(lineIndex, char = 0) {
    await this.locateLine(lineIndex).click({position: {x: 0, y: 12}});
    await this.waitForFrame();
    await this.pressKeys(...Array(char).fill('ArrowRight'));
  }

  async pressKeys(...keys) {
    for (const key of keys) {
      await this.page.keyboard.press(key);
    }
  }

  /** Dispatches a synthetic `keydown`; returns `Page.cursor` from the same task. */
  dispatchKey(properties) {
    return this.page.evaluate(init => {
      const event = new KeyboardEvent('keydown', {
        bubbles: true,
        cancelable: true,
        ...init,
      });
      document.getElementById('text-input').dispatchEvent(event);
      return window.cosense.Page.cursor;
    }, properties);
  }

  insertText(text) {
    return this.page.evaluate(
      value => document.execCommand('insertText', false, value),
      text,
    );
  }
}
