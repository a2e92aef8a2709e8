// A double of @dr.pogodin/react-native-fs over a real temporary directory. It
// uses synchronous calls, so it also works with fake timers.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Platform} from 'react-native';

const deviceRoot = join(tmpdir(), `kaishi-device-${randomUUID()}`);

/** Returns the path of a directory of the device, which it creates on demand. */
export function getDeviceDirectory(name) {
  const directory = join(deviceRoot, name);
  fs.mkdirSync(directory, {recursive: true});
  return directory;
}

/** Returns the `file://` URI of each file below the device directory `name`. */
export function listDeviceFiles(name) {
  const directory = getDeviceDirectory(name);
  return [...fs.readdirSync(directory, {recursive: true})]
    .map(relativePath => join(directory, relativePath))
    .filter(path => fs.statSync(path).isFile())
    .map(path => `file://${path}`);
}

export function removeDeviceFiles() {
  fs.rmSync(deviceRoot, {recursive: true, force: true});
}

/** Like the library, removes the scheme and does not percent-decode. */
export function toPath(pathOrUri) {
  return pathOrUri.replace(/^file:\/\//, '');
}

function getFileStatus(path) {
  const status = fs.statSync(toPath(path));
  return {
    path,
    size: status.size,
    mtime: status.mtime,
    isFile: () => status.isFile(),
    isDirectory: () => status.isDirectory(),
  };
}

function readBytes(path, length, position) {
  const descriptor = fs.openSync(toPath(path), 'r');
  try {
    const buffer = Buffer.alloc(length);
    const byteCount = fs.readSync(descriptor, buffer, 0, length, position);
    return buffer.subarray(0, byteCount);
  } finally {
    fs.closeSync(descriptor);
  }
}

export const fileSystemDouble = {
  __esModule: true,

  get CachesDirectoryPath() {
    return getDeviceDirectory('app/cache');
  },
  get TemporaryDirectoryPath() {
    return getDeviceDirectory(Platform.OS === 'ios' ? 'app/tmp' : 'app/cache');
  },
  get ExternalDirectoryPath() {
    return Platform.OS === 'ios' ? '' : getDeviceDirectory('app/external');
  },

  async read(path, length, position = 0, encoding = 'utf8') {
    const bytes = readBytes(path, length, position);
    if (Platform.OS === 'android' && length > 0 && bytes.length === 0) {
      throw new Error(`position ${position} is at the end of the file`);
    }
    return bytes.toString(encoding);
  },
  async readFile(path, encoding = 'utf8') {
    return fs.readFileSync(toPath(path), encoding);
  },
  async writeFile(path, content, encoding = 'utf8') {
    fs.writeFileSync(toPath(path), content, encoding);
  },
  async readDir(directory) {
    return fs
      .readdirSync(toPath(directory))
      .map(name => ({name, ...getFileStatus(join(toPath(directory), name))}));
  },
  async exists(path) {
    return fs.existsSync(toPath(path));
  },
  async stat(path) {
    return getFileStatus(path);
  },
  async unlink(path) {
    fs.rmSync(toPath(path), {recursive: true});
  },
};
