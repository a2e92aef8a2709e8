import {startChromium} from './chromium_browser';
import {startWebKit} from './webkit_browser';

/**
 * Starts the engine that the Jest configuration selects, with one page:
 *
 * - `openUrl(url)`
 * - `addStartScript(source)`: runs in each later document. Chromium runs it at
 *   document start, WebKit only at the end of `openUrl`.
 * - `evaluate(pageFunction, argument)`, `runScript(source)`
 * - `pressKey('Meta+ArrowUp')`, `typeText(text)`, `clickPoint({x, y})`: real input
 * - `setCookie(origin, {name, value})`, `setWindowHeight(height)`, `close()`
 */
export function startBrowser() {
  return global.browserEngine === 'webkit' ? startWebKit() : startChromium();
}
