import {test as base, expect} from '@playwright/test';
import type {Conditions} from '../../../dev/preview/device/conditions';
import {serveBuiltPreview} from '../../../dev/preview/host';
import {startLender, type Lender} from '../../support/lender';
import {Phone, type Login} from './Phone';

export {expect, type Phone};

const SIZES = {
  phone: {width: 360, height: 640},
  tablet: {width: 1024, height: 768},
};
const LOCALES = {en: 'en-US', es: 'es-CO'};

interface PhoneOptions extends Partial<Conditions> {
  language?: keyof typeof LOCALES;
  size?: keyof typeof SIZES | {width: number; height: number};
}

interface Fixtures {
  /** The real server, on a database that lasts for one test. */
  lender: Lender;
  /** Uncaught errors in any page. The test fails unless this ends empty. */
  pageErrors: Error[];
  /** A new phone, signed in through the real screen if it is given a user. */
  openPhone(user?: Login, options?: PhoneOptions): Promise<Phone>;
  /** Moves the server's clock and every phone's. New phones start at the server's time. */
  passTime(ms: number): Promise<void>;
  phones: Phone[];
}

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's needs from this pattern, even an empty one.

  async lender({}, provide) {
    const lender = await startLender();
    await provide(lender);
    await lender.stop();
  },

  async pageErrors({}, provide) {
    const errors = [];
    await provide(errors);
    expect(errors.map(error => error.stack || error.message)).toEqual([]);
  },

  phones: ({}, provide) => provide([]),

  async baseURL({lender}, provide) {
    const preview = await serveBuiltPreview(lender);
    await provide(preview.resolvedUrls.local[0]);
    await preview.close();
  },

  async page({page, pageErrors}, provide) {
    await provide(page.on('pageerror', error => pageErrors.push(error)));
  },

  async openPhone({browser, baseURL, pageErrors, phones}, provide) {
    await provide(async (user, options = {}) => {
      const {language = 'en', size = 'phone', ...conditions} = options;
      const context = await browser.newContext({
        baseURL,
        viewport: SIZES[size] ?? size,
        locale: LOCALES[language],
        reducedMotion: 'reduce',
      });
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));

      const phone = new Phone(page);
      phones.push(phone);
      await phone.switchOn();
      await phone.set(conditions);
      if (user) {
        await phone.signIn(user);
      }
      return phone;
    });
    await Promise.all(phones.map(({page}) => page.context().close()));
  },

  passTime: ({lender, phones}, provide) =>
    provide(async ms => {
      await Promise.all(phones.map(phone => phone.moveClock(ms)));
      lender.controls.clockOffsetMs += ms;
      await Promise.all(phones.map(phone => phone.releaseCalls()));
    }),
});
