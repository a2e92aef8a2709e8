const vm = require('node:vm');

/** Returns an object that accepts any property access or call. */
function createNativeStub(properties = {}) {
  return new Proxy(function callNative() {}, {
    get(target, name) {
      if (name in properties) {
        return properties[name];
      }
      return name === Symbol.toPrimitive ? () => '' : createNativeStub();
    },
    apply: () => createNativeStub(),
    construct: () => createNativeStub(),
  });
}

/**
 * Runs a release bundle's entry point with only the language's own globals, as
 * Hermes does, and returns the names of the components that it registers. Tests
 * cannot show this: Jest neither defers imports as Metro does nor lacks `crypto`.
 */
function evaluateBundle(source) {
  const nativeModule = createNativeStub({
    getRandomBase64: length => Buffer.alloc(length).toString('base64'),
  });
  const context = vm.createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException(error) {
      throw error;
    },
    RN$useAlwaysAvailableJSErrorHandling: true,
    __turboModuleProxy: () => nativeModule,
    nativeModuleProxy: new Proxy({}, {get: () => nativeModule}),
    nativeFabricUIManager: createNativeStub(),
    setTimeout() {},
    clearTimeout() {},
  });
  vm.runInContext(source, context);
  return context.RN$AppRegistry.getAppKeys();
}

module.exports = {evaluateBundle};
