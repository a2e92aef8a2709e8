import fs from 'node:fs';
import path from 'node:path';
import {Builder, Key} from 'selenium-webdriver';
import {DriverService} from 'selenium-webdriver/remote';

const KEYS = {
  Alt: Key.ALT,
  ArrowDown: Key.ARROW_DOWN,
  ArrowLeft: Key.ARROW_LEFT,
  ArrowRight: Key.ARROW_RIGHT,
  ArrowUp: Key.ARROW_UP,
  Backspace: Key.BACK_SPACE,
  Control: Key.CONTROL,
  End: Key.END,
  Enter: Key.RETURN,
  Meta: Key.META,
  Shift: Key.SHIFT,
  Tab: Key.TAB,
};

function findMiniBrowser() {
  const executablePath = fs
    .readdirSync('/usr/lib')
    .map(name => path.join('/usr/lib', name, 'webkit2gtk-4.1/MiniBrowser'))
    .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'MiniBrowser was not found under /usr/lib. Install the Debian packages ' +
        'webkit2gtk-driver, xvfb and xauth.',
    );
  }
  return executablePath;
}

async function createDriver(service) {
  try {
    return await new Builder()
      .withCapabilities({
        browserName: 'MiniBrowser',
        'webkitgtk:browserOptions': {
          binary: findMiniBrowser(),
          args: ['--automation'],
        },
      })
      .usingServer(await service.start())
      .build();
  } catch (error) {
    await service.kill();
    throw error;
  }
}

/** Implements `startBrowser` with WebKitGTK. It needs an X display. */
export async function startWebKit() {
  const service = new DriverService.Builder('/usr/bin/WebKitWebDriver')
    .setLoopback(true)
    .build();
  const driver = await createDriver(service);
  const startScripts = [];
  return {
    async openUrl(url) {
      await driver.get(url);
      for (const source of startScripts) {
        await driver.executeScript(source);
      }
    },
    addStartScript: source => startScripts.push(source),
    evaluate: (pageFunction, argument = null) =>
      driver.executeScript(pageFunction, argument),
    runScript: source => driver.executeScript(source),
    async pressKey(shortcut) {
      const keys = shortcut.split('+').map(name => KEYS[name] ?? name);
      const actions = driver.actions();
      keys.forEach(key => actions.keyDown(key));
      keys.reverse().forEach(key => actions.keyUp(key));
      await actions.perform();
    },
    typeText: text => driver.actions().sendKeys(text).perform(),
    clickPoint: ({x, y}) =>
      driver
        .actions()
        .move({x: Math.round(x), y: Math.round(y), duration: 0})
        .click()
        .perform(),
    async setCookie(origin, cookie) {
      // WebDriver sets cookies only for the origin of the open document.
      if (!(await driver.getCurrentUrl()).startsWith(`${origin}/`)) {
        await driver.get(origin);
      }
      await driver.manage().addCookie({...cookie, path: '/', httpOnly: true});
    },
    async setWindowHeight(height) {
      const browserWindow = driver.manage().window();
      const {width} = await browserWindow.getRect();
      await browserWindow.setRect({width, height});
    },
    close: () => driver.quit().finally(() => service.kill()),
  };
}
