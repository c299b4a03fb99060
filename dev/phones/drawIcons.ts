// Draws the icons and launch pictures in android/ and ios/ from the app's mark.
import {join} from 'node:path';
import sharp from 'sharp';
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

for (const [path, svg, px] of pictures) {
  const picture = sharp(Buffer.from(svg)).resize(px);
  // The App Store refuses an icon with an alpha channel.
  void (svg === art.square ? picture.removeAlpha() : picture).toFile(path);
}
