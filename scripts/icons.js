// Draws the apps' icons from app/assets/mark.svg. Run `npm run icons` after changing it, and commit the result.
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const green = '#226854';
const androidResources = 'app/android/app/src/main/res';
const androidDensities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The mark takes `share` of the icon's width. With a background the file has no alpha channel, which the App Store refuses. */
async function draw(file, size, share, background) {
  const mark = await sharp('app/assets/mark.svg')
    .resize(Math.round(size * share))
    .toBuffer();
  const icon = sharp({ create: { width: size, height: size, channels: 4, background: background ?? 'transparent' } }).composite([{ input: mark }]);
  await mkdir(dirname(file), { recursive: true });
  await (background ? icon.removeAlpha() : icon).png().toFile(file);
}

await draw('app/ios/TeamCase/Images.xcassets/AppIcon.appiconset/icon.png', 1024, 0.66, green);

for (const size of [192, 512]) await draw(`app/web/public/icon-${size}.png`, size, 0.6, green);

for (const [density, scale] of Object.entries(androidDensities)) {
  await draw(`${androidResources}/mipmap-${density}/ic_launcher.png`, 48 * scale, 0.66, green);
  await draw(`${androidResources}/mipmap-${density}/ic_launcher_foreground.png`, 108 * scale, 0.44);
  await draw(`${androidResources}/drawable-${density}/ic_notification.png`, 24 * scale, 1);
}
