import fs from 'node:fs';
import path from 'node:path';

const DECLARATIONS_PATH = path.join(
  __dirname,
  '../../../node_modules/sf-symbols-typescript/dist/index.d.ts',
);

// The declarations are in release order, and version 3.2 requires iOS 15.2.
const [availableDeclarations] = fs
  .readFileSync(DECLARATIONS_PATH, 'utf8')
  .split('export type SFSymbols3_2');

/** Returns true if iOS 15.1, the deployment target, has the SF Symbol `name`. */
export function isSymbolAvailable(name) {
  return availableDeclarations.includes(`'${name}'`);
}
