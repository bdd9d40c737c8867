import { readdirSync } from 'node:fs';

/**
 * Every function that a `*Tours.ts` file here exports is a tour: `(app, visitScreen)` starts from a fresh install, and calls
 * `await visitScreen(name)` on each screen and state. The screenshots and the accessibility tests run all of them.
 */
export const TOURS = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('Tours.ts'))
  .flatMap((fileName) => Object.entries(require(`./${fileName}`)));
