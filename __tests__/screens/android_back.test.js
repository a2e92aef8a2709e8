import {BackHandler, DeviceEventEmitter} from 'react-native';
import {findButton, getScreenName} from '../support/controls';
import {pressAndroidBack} from '../support/device';
import {launchEditing, launchOnWiki} from '../support/wiki';

test('in the guide, back leaves the app instead of showing the editor', async () => {
  const exitSpy = jest.spyOn(BackHandler, 'exitApp');
  await launchOnWiki({platform: 'android', isFreshInstall: true});
  await findButton('Sign in');

  pressAndroidBack();

  expect(exitSpy).toHaveBeenCalledTimes(1);
  expect(getScreenName()).toBe('Guide');
});

test('when back hides the keyboard, the navigation bar returns', async () => {
  await launchEditing(['Page', 'a'], 1, {platform: 'android'});

  DeviceEventEmitter.emit('keyboardDidHide', {});

  expect(await findButton('Pinboard')).toBeOnTheScreen();
});
