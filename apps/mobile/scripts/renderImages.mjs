// Renders every PNG of the app from assets/sources. The argument is the path of Chromium.
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_CATALOG = 'ios/DepartureTracker/Images.xcassets';
const SUFFIX_SCALES = { '': 1, '@2x': 2, '@3x': 3 };

const ICON_NAMES = [
  'history',
  'house',
  'map',
  'map-pin',
  'marker-bus',
  'marker-train',
  'search',
  'settings',
  'star',
  'star-filled',
];
const SQUARE_LOGO = { source: 'logo', css: 'padding: 18vw; background: #0B57D0' };
const ROUNDED_LOGO = { source: 'logo', css: `${SQUARE_LOGO.css}; border-radius: 22vw` };
// Launchers can crop an adaptive icon to the central 66 of its 108 dp.
const ADAPTIVE_LOGO = { source: 'logo', css: 'padding: 29vw' };

function listSuffixedImages(basePath, sizeDp, drawing) {
  return Object.entries(SUFFIX_SCALES).map(([suffix, scale]) => ({
    ...drawing,
    path: `${basePath}${suffix}.png`,
    sizePx: sizeDp * scale,
  }));
}

function listAndroidImages(resourceType, name, sizeDp, drawing) {
  return Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
    ...drawing,
    path: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
    sizePx: sizeDp * scale,
  }));
}

const images = [
  ...ICON_NAMES.flatMap((source) => listSuffixedImages(`assets/images/${source}`, 24, { source })),
  ...listSuffixedImages('assets/images/marker-heading', 56, { source: 'marker-heading' }),
  { ...SQUARE_LOGO, path: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024 },
  ...listSuffixedImages(`${IOS_CATALOG}/LaunchLogo.imageset/LaunchLogo`, 96, ROUNDED_LOGO),
  ...listAndroidImages('mipmap', 'ic_launcher', 48, ROUNDED_LOGO),
  ...listAndroidImages('mipmap', 'ic_launcher_foreground', 108, ADAPTIVE_LOGO),
  ...listAndroidImages('drawable', 'launch_logo', 96, ROUNDED_LOGO),
  ...listAndroidImages('drawable', 'ic_notification', 24, {
    source: 'logo',
    css: 'padding: 4vw; filter: brightness(0) invert(1)',
  }),
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const { source, css = '', path, sizePx } of images) {
  const svg = readFileSync(`assets/sources/${source}.svg`, 'utf8');
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<div style="position: fixed; inset: 0; display: grid; ${css}">${svg}</div>`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
