import {
  chromium,
  type BrowserContextOptions,
  type FrameLocator,
  type Page,
} from '@playwright/test';
import type {Role} from '@vereda/domain/records/user';
import {MINUTE_MS} from '@vereda/domain/time/units';
import accounts from '../accounts.json';
import type {Backend} from '../backend';
import {findChromium} from '../chromium';
import {serveBuiltPreview} from './host';

/** Each page has storage of its own, so it is a new phone. */
export type NewPage = (options: BrowserContextOptions) => Promise<Page>;

/** The last build of the preview, in Chromium. */
export async function withBrowser<Result>(
  backend: Backend,
  work: (newPage: NewPage) => Promise<Result>,
) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--font-render-hinting=none', '--disable-lcd-text'],
  });
  const preview = await serveBuiltPreview(backend);
  try {
    return await work(options =>
      browser.newPage({
        baseURL: preview.resolvedUrls?.local[0],
        locale: 'en-US',
        reducedMotion: 'reduce',
        ...options,
      }),
    );
  } finally {
    await browser.close();
    await preview.close();
  }
}

/** The sample lender's first login with this role. */
const loginOf = (wanted: Role) => accounts.find(({role}) => role === wanted)!;

export async function unlock(app: Page | FrameLocator, role: Role) {
  const field = app.locator('input[type=password]');
  await field.fill(loginOf(role).password);
  await field.press('Enter');
  await app
    .locator('[role=tab]')
    .first()
    .waitFor({timeout: 5 * MINUTE_MS});
}

export async function signIn(app: Page | FrameLocator, role: Role) {
  await app.locator('input').first().fill(loginOf(role).email);
  await unlock(app, role);
}

export const tab = (app: Page | FrameLocator, name: string) =>
  app.getByRole('tab', {name, exact: true}).last();

export const button = (app: Page | FrameLocator, name: string | RegExp) =>
  app.getByRole('button', {name, exact: true}).first();
