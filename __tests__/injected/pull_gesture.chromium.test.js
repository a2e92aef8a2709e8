import {createNumberedLines} from './support/sample_lines';
import {setUpWikiSession} from './support/wiki_session';

const START_POINT = {x: 100, y: 200};
const MOVE_COUNT = 15;

const session = setUpWikiSession({detectsPull: true});

beforeEach(() => session.openPage(['Title', ...createNumberedLines(100)]));

/** Drags one finger, and returns the pull messages as progress values and types. */
async function dragFinger({x = 0, y}) {
  const sendTouch = (type, touchPoints) =>
    session.browser.cdpSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
    });
  await sendTouch('touchStart', [START_POINT]);
  for (let step = 1; step <= MOVE_COUNT; step++) {
    const fraction = step / MOVE_COUNT;
    await sendTouch('touchMove', [
      {x: START_POINT.x + x * fraction, y: START_POINT.y + y * fraction},
    ]);
  }
  await sendTouch('touchEnd', []);
  await session.waitForFrames();
  return (await session.getMessages())
    .filter(({type}) => type?.startsWith('pull'))
    .map(({type, payload}) => payload.progress ?? type);
}

test('a long pull is released at full progress, in few messages', async () => {
  const messages = await dragFinger({y: 200});
  expect(messages.slice(-3)).toEqual([1, 'pullReleased', 0]);
  expect(messages.length).toBeLessThanOrEqual(12);
});

test('a short pull returns to 0 with no release', async () => {
  const messages = await dragFinger({y: 80});
  expect(messages.slice(-2)).toEqual([0.5, 0]);
});

test('a sideways drag is not a pull', async () => {
  expect(await dragFinger({x: -90, y: 40})).toEqual([]);
});

test('a drag that starts on a scrolled page is not a pull', async () => {
  await session.evaluate(() => window.scrollTo(0, 30));
  expect(await dragFinger({y: 300})).toEqual([]);
});

test('a drag in a scrolled element is not a pull', async () => {
  await session.evaluate(() => {
    const element = document.getElementById('editor');
    element.style.cssText = 'height: 400px; overflow: auto';
    element.scrollTop = 500;
  });
  expect(await dragFinger({y: 200})).toEqual([]);
});

test('the gesture is off while the editor has the focus', async () => {
  await session.setCaretPosition({line: 1, char: 0});
  expect(await dragFinger({y: 200})).toEqual([]);
});

test('the gesture is off while an edit is unsaved', async () => {
  session.wiki.setOnline(false);
  await session.evaluate(() => window.cosense.Page.updateLine('changed', 1));
  await session.waitForState({isSaving: true});
  expect(await dragFinger({y: 200})).toEqual([]);
});
