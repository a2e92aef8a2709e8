// The file format of the picker doubles: a line of JSON that describes the
// image, then random bytes.
import {randomBytes} from 'node:crypto';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {toPath} from './file_system';

export const DEFAULT_IMAGE = {
  // The displayed size. With `isExifRotated` the stored edges are swapped.
  width: 4032,
  height: 3024,
  isExifRotated: false,
  // 'jpeg', 'png', 'heic', 'webp' or 'corrupt'
  format: 'jpeg',
  hasLocation: true,
  // The resampling so far. Unequal factors mean that the image is stretched.
  scaleX: 1,
  scaleY: 1,
  // Far below a real JPEG's, to keep the files small.
  bytesPerPixel: 0.01,
};

export function getByteCount({width, height, bytesPerPixel}) {
  return Math.round(width * height * bytesPerPixel);
}

/** Returns the file size in bytes. */
export function writeImageFile(path, image) {
  const header = Buffer.from(`${JSON.stringify(image)}\n`);
  const padding = randomBytes(Math.max(0, getByteCount(image) - header.length));
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, Buffer.concat([header, padding]));
  return header.length + padding.length;
}

function parseImageBytes(bytes) {
  return JSON.parse(bytes.subarray(0, bytes.indexOf('\n')).toString());
}

export function readImageBytes(uri) {
  return readFileSync(toPath(uri));
}

export function readImageFile(uri) {
  return parseImageBytes(readImageBytes(uri));
}
