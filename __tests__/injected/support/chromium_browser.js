import {launchChromium} from '../../support/chromium';

/** Implements `startBrowser`, and adds the page's `cdpSession`. */
export async function startChromium() {
  const browser = await launchChromium();
  const context = await browser.newContext({
    viewport: {width: 390, height: 700},
  });
  const page = await context.newPage();
  const cdpSession = await context.newCDPSession(page);
  return {
    openUrl: url => page.goto(url),
    addStartScript: source => page.addInitScript(source),
    evaluate: (pageFunction, argument) => page.evaluate(pageFunction, argument),
    runScript: source => page.evaluate(source),
    pressKey: shortcut => page.keyboard.press(shortcut),
    typeText: text => page.keyboard.type(text),
    clickPoint: ({x, y}) => page.mouse.click(x, y),
    setCookie: (origin, cookie) =>
      context.addCookies([{...cookie, url: origin}]),
    setWindowHeight: height =>
      page.setViewportSize({...page.viewportSize(), height}),
    cdpSession,
    close: () => browser.close(),
  };
}
