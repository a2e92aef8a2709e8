// Renders the real app on the simulated phone. Its web views stay blank unless
// the test file also imports `wiki.js`.
import {Platform} from 'react-native';
import {configure, render} from '@testing-library/react-native';
import {when} from 'mobx';
import {createServices} from '../../src/api/services';
import {App} from '../../src/screens/App';
import {RootStore} from '../../src/stores/RootStore';
import './console_guard';
import {storeValue} from './database_double';
import {device} from './device';

export const PLATFORMS = ['ios', 'android'];

/** The running app's `store` and `services`, for what no screen shows. */
export const app = {store: null, services: null, serviceOptions: null};

let renderResult = null;

configure({asyncUtilTimeout: 30000});

beforeEach(() => {
  // Web views update the app at any time, not inside `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  endApp();
  Platform.OS = 'ios';
});

export function endApp() {
  renderResult?.unmount();
  renderResult = null;
}

async function remountApp(services, launchUrl = null) {
  endApp();
  device.launchUrl = launchUrl;
  app.services = services;
  const createSpy = jest.spyOn(RootStore, 'create');
  renderResult = render(<App services={app.services} />);
  const store = createSpy.mock.results[0].value;
  createSpy.mockRestore();
  app.store = store;
  await when(() => store.status !== 'loading');
}

/** Ends the app and starts it again with what it stored. */
export function restartApp({launchUrl} = {}) {
  return remountApp(createServices(app.serviceOptions), launchUrl);
}

/** Android mounts the app again in the same process, with the same services. */
export function recreateActivity() {
  return remountApp(app.services);
}

/**
 * Starts the app for a user who has completed the guide, unless `isFreshInstall`.
 * `records` is `{listName: [fields]}`.
 */
export function launchApp({
  platform = 'ios',
  isFreshInstall = false,
  settings,
  records = {},
  launchUrl,
  serviceOptions,
} = {}) {
  Platform.OS = platform;
  app.serviceOptions = serviceOptions;
  if (!isFreshInstall) {
    Object.entries({onboarded: true, projectName: 'demo', ...settings}).forEach(
      ([name, value]) => storeValue(`settings/${name}`, value),
    );
  }
  for (const [listName, list] of Object.entries(records)) {
    list.forEach((fields, order) => {
      const id = `${listName}-${order}`;
      storeValue(`${listName}/${id}`, {id, order, ...fields});
    });
  }
  return restartApp({launchUrl});
}

export function buildPagePin(title, project = 'demo') {
  const createdAt = '2027-01-01T00:00:00.000Z';
  return {kind: 'page', title, target: title, project, createdAt};
}
