import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const SOURCE_PATHS = [
  'android',
  'ios',
  'src/api',
  'src/utils',
  'app.json',
  'package.json',
];
const GENERATED_NAME = /^(\..*|build|Pods|xcuserdata)$/;

export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_RESOURCES = `${ANDROID_MAIN}/res`;
export const KOTLIN_SOURCES = `${ANDROID_MAIN}/java/app/kaishi/mobile`;
export const XCODE_PROJECT = 'ios/Kaishi.xcodeproj/project.pbxproj';

/** An immutable set of files, so that a test can check a broken copy. */
class FileSet {
  constructor(entries) {
    this.contents = new Map(entries);
  }

  findPaths(pattern) {
    return [...this.contents.keys()].filter(key => pattern.test(key));
  }

  /** Returns whether `filePath` is a file or a non-empty directory. */
  hasPath(filePath) {
    return [...this.contents.keys()].some(key =>
      `${key}/`.startsWith(`${filePath}/`),
    );
  }

  readBuffer(filePath) {
    if (!this.contents.has(filePath)) {
      throw new Error(`File ${filePath} does not exist`);
    }
    return this.contents.get(filePath);
  }

  readText(filePath) {
    return this.readBuffer(filePath).toString();
  }

  /** Returns the concatenated text of the files whose path matches. */
  readAllText(pattern) {
    return this.findPaths(pattern)
      .map(filePath => this.readText(filePath))
      .join('\n');
  }

  setFile(filePath, content) {
    return new FileSet([...this.contents, [filePath, Buffer.from(content)]]);
  }

  removeFile(filePath) {
    return new FileSet([...this.contents].filter(([key]) => key !== filePath));
  }

  /** Replaces the first match of `pattern`, a string or regular expression. */
  replaceText(filePath, pattern, replacement) {
    const text = this.readText(filePath);
    const replacedText = text.replace(pattern, replacement);
    if (replacedText === text) {
      throw new Error(`File ${filePath} has no match for ${pattern}`);
    }
    return this.setFile(filePath, replacedText);
  }
}

function readEntries(relativePath) {
  const absolutePath = path.join(ROOT_DIRECTORY, relativePath);
  if (fs.statSync(absolutePath).isFile()) {
    return [[relativePath, fs.readFileSync(absolutePath)]];
  }
  return fs
    .readdirSync(absolutePath)
    .filter(name => !GENERATED_NAME.test(name))
    .flatMap(name => readEntries(`${relativePath}/${name}`));
}

export const projectFiles = new FileSet(SOURCE_PATHS.flatMap(readEntries));

/** Returns the first capture group of each match of a global `pattern`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
