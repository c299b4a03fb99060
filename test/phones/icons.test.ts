import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import sharp from 'sharp';
import {colors} from '@shared/constants/theme';
import {read, ROOT} from './project';

const MAIN = 'android/app/src/main';
const ASSETS = 'ios/Vereda/Images.xcassets';

test('every picture that the Android app names is there', () => {
  const files = readdirSync(join(ROOT, MAIN), {recursive: true});
  const present = files.map(file =>
    file.replace(/^res\/([a-z]+)[^/]*\/(\w+)\..*/, '@$1/$2'),
  );
  const named = files
    .filter(file => file.endsWith('.xml'))
    // Names that begin with abc_ are AppCompat's.
    .flatMap(
      file =>
        read(`${MAIN}/${file}`).match(/@(drawable|mipmap)\/(?!abc_)\w+/g) ?? [],
    );
  const [, notice] = read('src/core/device/native/shiftService.ts').match(
    /smallIcon: '(\w+)'/,
  );

  expect(named).toContain('@mipmap/ic_launcher');
  expect(present).toEqual(
    expect.arrayContaining([...named, `@drawable/${notice}`]),
  );
});

test.each(['primary', 'page'])("Android's %s colour is the theme's", name => {
  expect(read(`${MAIN}/res/values/colors.xml`)).toContain(
    `<color name="${name}">${colors[name]}</color>`,
  );
});

test('the iOS icon is 1024 wide and has no alpha, as the App Store demands', async () => {
  const {images} = JSON.parse(
    read(`${ASSETS}/AppIcon.appiconset/Contents.json`),
  );
  const icon = sharp(
    join(ROOT, ASSETS, 'AppIcon.appiconset', images[0].filename),
  );
  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
