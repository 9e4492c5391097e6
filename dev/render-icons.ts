// Renders both apps' icons and launch pictures from app/artwork/mark.svg: `npx tsx dev/render-icons.ts`
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { lightTheme } from '../app/src/ui/theme';
import { launchChromium } from './browser/chromium';

interface Picture {
  path: string;
  pixels: number;
  /** How much of the width the mark takes. */
  share: number;
  /** Of the green tile behind it. Without one, the picture is transparent. */
  radius?: string;
}

const inApp = (path: string): string => fileURLToPath(new URL(`../app/${path}`, import.meta.url));
const IOS = 'ios/RentalFleet/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const pictures: Picture[] = [
  { path: `${IOS}/AppIcon.appiconset/icon.png`, pixels: 1024, share: 0.66, radius: '0' },
  { path: `${IOS}/LaunchMark.imageset/mark@2x.png`, pixels: 240, share: 1 },
  { path: `${IOS}/LaunchMark.imageset/mark@3x.png`, pixels: 360, share: 1 },
  ...Object.entries(densities).flatMap(([name, scale]) => [
    { path: `${ANDROID}/mipmap-${name}/ic_launcher.png`, pixels: 48 * scale, share: 0.66, radius: '20%' },
    { path: `${ANDROID}/mipmap-${name}/ic_launcher_round.png`, pixels: 48 * scale, share: 0.62, radius: '50%' },
    // A launcher may crop this layer to a circle 66 dp across.
    { path: `${ANDROID}/mipmap-${name}/ic_launcher_foreground.png`, pixels: 108 * scale, share: 0.42 },
    { path: `${ANDROID}/drawable-${name}/ic_notification.png`, pixels: 24 * scale, share: 0.92 },
    { path: `${ANDROID}/drawable-${name}/launch_mark.png`, pixels: 120 * scale, share: 1 },
  ]),
];

const mark = readFileSync(inApp('artwork/mark.svg'), 'utf8');
const browser = await launchChromium();
const page = await browser.newPage();
for (const { path, pixels, share, radius } of pictures) {
  const tile = radius ? `background: ${lightTheme.accent}; border-radius: ${radius}` : '';
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`
    <style>svg { width: ${share * 100}% }</style>
    <div style="position: fixed; inset: 0; display: grid; place-items: center; ${tile}">${mark}</div>`);
  await page.screenshot({ path: inApp(path), omitBackground: radius !== '0' });
}
await browser.close();
