import fc from 'fast-check';
import {PLATFORMS} from '../support/app';

/** `npm run test:faults` selects the full sizes. */
export const IS_FULL_RUN = process.env.FAULT_RUN === 'full';

/** Returns `{seed, platform}` for the seeds from 1 to `seedCount`. */
export function listRuns(seedCount) {
  return Array.from({length: seedCount}, (_, index) => ({
    seed: index + 1,
    platform: PLATFORMS[index % PLATFORMS.length],
  }));
}

/** Returns `count` objects with a value from each arbitrary in `fields`. */
export function sampleRecords(fields, seed, count) {
  return fc.sample(fc.record(fields), {seed, numRuns: count, unbiased: true});
}
