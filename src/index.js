import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from './screens/App';

/** `useServices` returns the result of `createServices`, or null until it has one. */
export function registerApp(useServices) {
  function Root() {
    const services = useServices();
    return services && <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
