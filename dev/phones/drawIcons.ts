// Draws the icons and launch pictures in android/ and ios/ from the app's mark.
import {join} from 'node:path';
import {chromium} from '@playwright/test';
import {findChromium} from '../chromium';
import {art} from './iconArt';

const ANDROID = join(__dirname, '../../android/app/src/main/res');
const IOS = join(__dirname, '../../ios/Vereda/Images.xcassets');

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_MARK = 96;

type Picture = [path: string, svg: string, px: number];

const pictures: Picture[] = [
  ...Object.entries(DENSITIES).flatMap(([density, scale]): Picture[] => {
    const mipmap = `${ANDROID}/mipmap-${density}`;
    const drawable = `${ANDROID}/drawable-${density}`;
    return [
      [`${mipmap}/ic_launcher.png`, art.mark, 48 * scale],
      [`${mipmap}/ic_launcher_foreground.png`, art.adaptive, 108 * scale],
      [`${mipmap}/ic_launcher_monochrome.png`, art.themed, 108 * scale],
      [`${drawable}/ic_notification.png`, art.notification, 24 * scale],
      [`${drawable}/launch_mark.png`, art.mark, LAUNCH_MARK * scale],
    ];
  }),
  [`${IOS}/AppIcon.appiconset/icon.png`, art.square, 1024],
  [`${IOS}/LaunchMark.imageset/mark@2x.png`, art.mark, LAUNCH_MARK * 2],
  [`${IOS}/LaunchMark.imageset/mark@3x.png`, art.mark, LAUNCH_MARK * 3],
];

async function drawAll() {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    for (const [path, svg, px] of pictures) {
      await page.setViewportSize({width: px, height: px});
      await page.setContent(`<body style="margin: 0; display: grid">${svg}`);
      await page.screenshot({path, omitBackground: true});
    }
  } finally {
    await browser.close();
  }
}

void drawAll();
