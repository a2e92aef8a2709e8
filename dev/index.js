// The entry point of debug builds.
import '../src/polyfills';
import {useEffect, useState} from 'react';
import {registerApp} from '../src';
import {loadDevelopmentServices} from './services';

const servicesPromise = loadDevelopmentServices();

registerApp(function useDevelopmentServices() {
  const [services, setServices] = useState(null);
  useEffect(() => {
    servicesPromise.then(setServices);
  }, []);
  return services;
});
