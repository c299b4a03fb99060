import type {Role} from '@vereda/domain/records/user';
import {button, signIn, type NewPage} from '../preview/drive';

const SETTLE_MS = 1200;
const FRAME_ALONE = `
  html, body, .stage { background: none !important }
  .screen { box-shadow: none !important }`;

/** A signed-in phone or tablet, in the frame that the preview draws around it. */
export async function openFramed(
  newPage: NewPage,
  role: Role,
  size: 'Phone' | 'Tablet' = 'Phone',
) {
  const page = await newPage({
    viewport: {width: 1600, height: 1000},
    deviceScaleFactor: 2,
  });
  await page.goto('/');
  await page.getByLabel('Screen size').getByText(size).click();
  const app = page.frameLocator('iframe');
  await signIn(app, role);

  return {
    app,
    press: (name: string | RegExp) => button(app, name).click(),
    /** Waits for these words, so that a changed screen fails rather than misleads. */
    async shoot(words: string | RegExp) {
      await app.getByText(words).filter({visible: true}).first().waitFor();
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MS);
      return page
        .locator('.screen')
        .screenshot({omitBackground: true, style: FRAME_ALONE});
    },
    close: () => page.close(),
  };
}
