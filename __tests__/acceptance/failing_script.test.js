import {pressButton, waitForToast} from '../support/controls';
import {device} from '../support/device';
import {launchEditing, readEditorLines} from '../support/wiki';

test("a script that throws shows the error's first line and changes nothing", async () => {
  const script = `porter.insert('x');
    porter.writeClipboard('x');
    porter.openPage('Other');
    throw new Error('first line\\nsecond line');`;
  const toolButtons = [{label: 'Broken', glyph: 'B', script}];
  await launchEditing(['Ideas', 'text'], 1, {records: {toolButtons}});

  await pressButton('Broken');

  await waitForToast('first line');
  expect(device.toasts).toEqual(['Error: first line']);
  expect(await readEditorLines()).toEqual(['Ideas', 'text']);
  expect(device.clipboard).toBe('');
});
