import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

export function findChromium() {
  const {CHROMIUM, PATH = ''} = process.env;
  const found =
    CHROMIUM ||
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap(name => PATH.split(delimiter).map(folder => join(folder, name)))
      .find(existsSync);
  if (!found) {
    throw new Error('Put chromium on the PATH, or set CHROMIUM to its path.');
  }
  return found;
}
