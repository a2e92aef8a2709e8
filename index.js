import './src/polyfills';
import {registerApp} from './src';
import {createServices} from './src/api/services';

const services = createServices();

registerApp(() => services);
