import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {readSettings} from '../../buildSettings';

export const ROOT = join(__dirname, '../..');
export const PINS = ['A'.repeat(43) + '=', 'B'.repeat(43) + '='];

export const read = (path: string) => readFileSync(join(ROOT, path), 'utf8');

/** Settings from these variables alone, whatever the developer's own file says. */
export const settingsOf = (variables: Record<string, string> = {}) =>
  readSettings(
    {VEREDA_SERVER_URL: 'https://vereda.example.org:8443', ...variables},
    __dirname,
  );
