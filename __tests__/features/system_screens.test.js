import {waitFor} from '@testing-library/react-native';
import {app} from '../support/app';
import {pressButton} from '../support/controls';
import {
  expectSavedPage,
  getEditorTab,
  launchEditing,
  readEditorLines,
  tapLineEnd,
  waitForNewDocument,
  wiki,
} from '../support/wiki';

const PAGE = ['Page', 'a', 'b'];

test.each([
  ['share sheet', 'systemApi', 'shareUrl', ['Page Menu', 'Share']],
  ['photo picker', 'imagePicker', 'pickImage', ['Image', 'Choose a photo']],
])(
  'the toolbar works after the %s closes with no result',
  async (description, serviceName, methodName, labels) => {
    await launchEditing(PAGE, 1);
    const spy = jest
      .spyOn(app.services[serviceName], methodName)
      .mockReturnValue(new Promise(() => {}));
    await pressButton(...labels);
    await waitFor(() => expect(spy).toHaveBeenCalled());
    await tapLineEnd(1);

    await pressButton('Line down');

    await expectSavedPage(['Page', 'b', 'a']);
  },
);

test.each([
  ['ios', 'onFileDownload'],
  ['android', 'onLoadProgress'],
])(
  'on %s the page, not a downloaded file, returns after the process ends',
  async (platform, eventName) => {
    await launchEditing(PAGE, 1, {platform});
    const downloadUrl = `${wiki.origin}/files/1.zip`;
    const tab = getEditorTab();
    tab.props.onShouldStartLoadWithRequest({url: downloadUrl});
    tab.props[eventName]({nativeEvent: {downloadUrl, progress: 1}});

    await waitForNewDocument(() => tab.terminateProcess());

    expect(await readEditorLines()).toEqual(PAGE);
  },
);
