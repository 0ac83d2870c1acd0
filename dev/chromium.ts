import { execSync } from 'node:child_process';

/** The installed Chromium: `CHROMIUM` if it is set, or else the one on the path. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
};
