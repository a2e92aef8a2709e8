import {chromium} from 'playwright-core';
import {findChromium} from './chromium_path';

/** Starts a headless Chromium that can resolve only loopback hosts. */
export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
}
