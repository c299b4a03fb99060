import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';
import type {Point} from '@vereda/domain/records/values';
import type {Conditions} from '../../../dev/preview/device/conditions';

export interface Login {
  email: string;
  password: string;
}

type Words = string | RegExp;

const PRESSABLE = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'];
const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The app in one browser page, and the world around it. */
export class Phone {
  private user?: Login;

  constructor(readonly page: Page) {}

  /** Leaves out the screens that the navigator keeps under the present one. */
  private shown(found: Locator) {
    return found
      .filter({visible: true})
      .and(
        this.page.locator(
          ':not([inert] *, [aria-hidden=true]:has([role=heading]) *)',
        ),
      );
  }

  /** Every text in view that contains these words. */
  text(words: Words) {
    return this.shown(this.page.getByText(words));
  }

  field(label: Words) {
    return this.shown(this.page.getByLabel(label, {exact: true})).last();
  }

  see(words: Words) {
    return expect(this.text(words).first()).toBeVisible();
  }

  seeNo(words: Words) {
    return expect(this.text(words)).toHaveCount(0);
  }

  /** Presses the control with this whole name. Of several, the topmost. */
  press(name: Words) {
    return PRESSABLE.map(role => this.page.getByRole(role, {name, exact: true}))
      .reduce((either, or) => either.or(or))
      .last()
      .click();
  }

  fill(label: Words, text: string) {
    return this.field(label).fill(text);
  }

  openTab(name: Words) {
    return this.page.getByRole('tab', {name, exact: true}).last().click();
  }

  async switchOn() {
    await this.page.goto('/?phone=1');
    await this.page.waitForFunction(() => window.phone);
  }

  private get passwordField() {
    return this.shown(this.page.locator('input[type=password]')).last();
  }

  private async enterPassword() {
    await this.passwordField.fill(this.user.password);
    await this.passwordField.press('Enter');
    await expect(this.passwordField).toBeHidden();
    await expect(this.page.locator('[role=tab]').first()).toBeAttached();
  }

  async signIn(user: Login) {
    this.user = user;
    await this.shown(this.page.locator('input')).first().fill(user.email);
    await this.enterPassword();
  }

  unlock() {
    return this.enterPassword();
  }

  /** Kills the app and starts it again, and unlocks it unless told not to. */
  async reload({unlock = true} = {}) {
    await this.switchOn();
    if (unlock && this.user) {
      const tabs = this.page.locator('[role=tab]');
      await expect(this.passwordField.or(tabs).first()).toBeAttached();
      if (await this.passwordField.isVisible()) {
        await this.unlock();
      }
    }
  }

  /** Conditions outlast a reload. */
  async set(conditions: Partial<Conditions>) {
    await this.page.evaluate(changes => {
      window.phone.conditions.setState(changes);
    }, conditions);
  }

  /** Between calls, so that whether a reply is lost never depends on the machine's speed. */
  goOffline() {
    return this.page.evaluate(async () => {
      await window.phone.traffic.untilQuiet();
      window.phone.conditions.setState({hasSignal: false});
    });
  }

  goOnline() {
    return this.set({hasSignal: true});
  }

  moveTo({lat, lng}: Point) {
    return this.set({position: {lat, lng}});
  }

  denyLocation() {
    return this.set({locationPermission: 'blocked'});
  }

  /**
   * Fires the timers that fall due, and holds the calls that follow until they are
   * released. It waits for a moment between calls, since one under way would time out.
   */
  moveClock(ms: number) {
    return this.page.evaluate(async skipMs => {
      const {conditions, traffic} = window.phone;
      await traffic.untilQuiet();
      traffic.hold();
      conditions.setState(({clockOffsetMs}) => ({
        clockOffsetMs: clockOffsetMs + skipMs,
      }));
    }, ms);
  }

  releaseCalls() {
    return this.page.evaluate(() => window.phone.traffic.release());
  }

  /** Works the open camera: its shutter, or its file picker if given a file. */
  async takePhoto(file?: Parameters<Locator['setInputFiles']>[0]) {
    const camera = this.page.locator('.viewfinder');
    await (file
      ? camera.getByLabel('Use a file').setInputFiles(file)
      : camera.getByLabel('Take the picture').click());
    await expect(camera).toBeHidden();
  }

  /** Draws on the open signature pad. */
  async sign() {
    const {mouse} = this.page;
    const pad = this.shown(this.page.locator('.signature-pad'));
    await pad.hover();
    const {x, y, width, height} = await pad.boundingBox();
    await mouse.move(x + width * 0.2, y + height / 2);
    await mouse.down();
    for (let step = 1; step <= 12; step++) {
      await mouse.move(
        x + width * (0.2 + step * 0.05),
        y + height * (0.5 + Math.sin(step * 2) / 5),
      );
    }
    await mouse.up();
  }

  /** Taps the map in view, at its middle or so many pixels from its top left. */
  tapMap(position?: {x: number; y: number}) {
    return this.shown(this.page.locator('.map canvas'))
      .last()
      .click({position});
  }

  /** Every name and byte that the phone has stored, as one text. */
  rawStorage() {
    return this.page.evaluate(() => window.phone.rawStorage());
  }

  loseKeychain() {
    return this.page.evaluate(() => window.phone.loseKeychain());
  }

  crashReports() {
    return this.page.evaluate(() => window.phone.crashReports());
  }

  /** Since the last reload: URLs, "geo:lat,lng", "app-settings:" or "share:text". */
  openedLinks() {
    return this.page.evaluate(() => window.phone.openedLinks);
  }

  async screenshot(path: string) {
    await this.page.screenshot({path, animations: 'disabled'});
  }

  async expectAccessible() {
    await expectAccessible(this.page);
  }
}

/** Fails on whatever axe finds against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .withTags(WCAG)
    // Else it opens another page for each run, which only frames of other origins need.
    .setLegacyMode()
    .analyze();
  expect(
    violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    ),
  ).toEqual([]);
}
