import {App} from './App.js';
import {createCosenseGlobal} from './cosense_global.js';

// The global appears this long after `load`, and the project as long after that.
const STARTUP_DELAY_MS = 30;

window.addEventListener('load', () => {
  setTimeout(() => {
    const app = new App(document.getElementById('app'));
    window.fakeWiki = {linesReadCount: 0};
    window.cosense = createCosenseGlobal(app, window.fakeWiki);
    window.scrapbox = window.cosense;
    setTimeout(() => app.start(), STARTUP_DELAY_MS);
  }, STARTUP_DELAY_MS);
});
