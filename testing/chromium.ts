import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .map((folder: string) => join(folder, 'chromium'))
  .find(existsSync);

/** The browser in CHROMIUM, or `chromium` on the PATH, or else Playwright's own. */
export const LAUNCH_OPTIONS = { executablePath: process.env.CHROMIUM ?? onPath };
