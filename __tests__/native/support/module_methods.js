// Each `list…Methods` function returns sorted `Module.method/N` strings, where
// N is the number of arguments that JavaScript passes.
import {findCaptures, KOTLIN_SOURCES} from './project_files';

function countParameters(text) {
  return text.split(':').length - 1;
}

export function listJavaScriptMethods(files) {
  const calls = files
    .readText('src/api/NativeApi.js')
    .matchAll(/NativeModules\.(\w+\.\w+)\((.*)\);/g);
  return [...calls]
    .map(([, name, args]) => `${name}/${args ? args.split(',').length : 0}`)
    .sort();
}

/** Includes only the modules that `KaishiPackage` registers. */
export function listKotlinMethods(files) {
  const readClass = name =>
    files.readText(`${KOTLIN_SOURCES}/modules/${name}.kt`);
  return findCaptures(readClass('KaishiPackage'), /(\w+)\.NAME to ::\1/g)
    .map(readClass)
    .flatMap(source => {
      const [, moduleName] = source.match(/NAME = "(\w+)"/);
      return [...source.matchAll(/@ReactMethod\s+fun (\w+)\((.*?)\)/gs)].map(
        // The last parameter is the promise.
        ([, name, parameters]) =>
          `${moduleName}.${name}/${countParameters(parameters) - 1}`,
      );
    })
    .sort();
}

export function listSwiftSelectors(files) {
  return files
    .findPaths(/\/Modules\/.*\.swift$/)
    .flatMap(filePath => {
      const source = files.readText(filePath);
      const [className, ...selectors] = findCaptures(source, /@objc\((.+)\)/g);
      return selectors.map(selector => `${className}.${selector}`);
    })
    .sort();
}

export function listObjectiveCSelectors(files) {
  const modules = files
    .readAllText(/\.m$/)
    .matchAll(/RCT_EXTERN_MODULE\((\w+)(.*?)@end/gs);
  return [...modules]
    .flatMap(([, className, body]) =>
      body
        .split('RCT_EXTERN_METHOD')
        .slice(1)
        .map(method => `${className}.${method.match(/\w+:/g).join('')}`),
    )
    .sort();
}

export function listObjectiveCMethods(files) {
  // The last two parameters are the promise's resolve and reject blocks.
  return listObjectiveCSelectors(files)
    .map(name => `${name.split(':')[0]}/${countParameters(name) - 2}`)
    .sort();
}
