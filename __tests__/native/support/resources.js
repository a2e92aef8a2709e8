import {isSymbolAvailable} from './sf_symbols';
import {findCaptures} from './project_files';

// AppCompat prefixes the names of its resources.
const LIBRARY_RESOURCE = /\/abc_/;

function findResourceNames(text, pattern) {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

/** Returns `type/name` for each Android resource that has a default value. */
export function listAndroidResources(files) {
  const filePaths = files.findPaths(/\/res\//).join('\n');
  const values = files.readAllText(/\/res\/values\//);
  const layouts = files.readAllText(/\/res\/layout\//);
  return [
    ...findResourceNames(filePaths, /\/res\/([a-z]+)[\w-]*\/(\w+)\./g),
    ...findResourceNames(values, /<(\w+) name="([\w.]+)"/g),
    ...findResourceNames(layouts, /@\+(id)\/(\w+)/g),
  ];
}

export function findUnresolvedAndroidResources(files) {
  const resources = listAndroidResources(files);
  return [
    ...findResourceNames(files.readAllText(/\.xml$/), /@(\w+)\/([\w.]+)/g),
    ...findResourceNames(files.readAllText(/\.kt$/), /\bR\.(\w+)\.(\w+)/g),
  ].filter(name => !resources.includes(name) && !LIBRARY_RESOURCE.test(name));
}

export function listAndroidStringKeys(files, directory) {
  const text = files.readAllText(new RegExp(`/${directory}/strings.xml$`));
  // A string with `translatable="false"` does not match.
  return findCaptures(text, /<string name="(\w+)">/g).sort();
}

export function listIosStringKeys(files, language) {
  const text = files.readAllText(new RegExp(`/${language}.lproj/`));
  return findCaptures(text, /^"(\w+)" =/gm).sort();
}

function findSwiftCaptures(files, pattern) {
  return findCaptures(files.readAllText(/\.swift$/), pattern);
}

export function findUnknownSwiftStringKeys(files) {
  const keys = listIosStringKeys(files, 'en');
  return findSwiftCaptures(files, /(?:Text\(|localized: )"(.+?)"/g).filter(
    key => !keys.includes(key),
  );
}

export function findUnknownSwiftColors(files) {
  return findSwiftCaptures(files, /Color\((?:named: )?"(.+?)"/g).filter(
    name => !files.hasPath(`ios/Shared/Colors.xcassets/${name}.colorset`),
  );
}

/** Returns the SF Symbol names in Swift sources that iOS 15.1 does not have. */
export function findUnavailableSymbols(files) {
  return findSwiftCaptures(files, /system(?:Name|Image): "(.+?)"/g).filter(
    name => !isSymbolAvailable(name),
  );
}
