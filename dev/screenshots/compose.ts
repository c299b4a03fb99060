import sharp from 'sharp';
import type {NewPage} from '../preview/drive';

const WIDTH = 2000;

const STYLE = `
  main {
    display: flex;
    align-items: center;
    gap: 32px;
    width: max-content;
    padding: 52px 60px 64px;
    border-radius: 32px;
    overflow: clip;
    background:
      radial-gradient(70% 34% at 12% 100%, #b9cff5 99.8%, transparent),
      radial-gradient(85% 52% at 88% 100%, #cbdcf9 99.8%, transparent),
      linear-gradient(#f1f6ff, #dbe7fc);
  }
  img { filter: drop-shadow(0 18px 18px #1e3a8a40) }`;

/** Stands framed screens side by side, as one WebP picture. */
export async function compose(
  newPage: NewPage,
  screens: Buffer[],
  path: string,
) {
  const images = screens.map(
    png => `<img srcset="data:image/png;base64,${png.toString('base64')} 2x">`,
  );
  const page = await newPage({deviceScaleFactor: 2});
  await page.setContent(
    `<style>${STYLE}</style><main>${images.join('')}</main>`,
  );
  const picture = await page.locator('main').screenshot({omitBackground: true});
  await page.close();
  return sharp(picture)
    .resize(WIDTH)
    .webp({quality: 88, smartSubsample: true})
    .toFile(path);
}
