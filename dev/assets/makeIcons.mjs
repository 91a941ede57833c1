// Renders assets/icon.svg for iOS, and for Android 7, which has no adaptive icons.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../chromium.mjs';

const ANDROID_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();

async function render(path, sizePx, { isRound }) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block; border-radius: ${isRound ? 50 : 0}% }</style>${svg}`,
  );
  await page.screenshot({ path, omitBackground: isRound });
}

await render(
  'ios/Dosewarden/Images.xcassets/AppIcon.appiconset/icon-1024.png',
  1024,
  { isRound: false },
);
for (const [density, sizePx] of Object.entries(ANDROID_SIZES_PX)) {
  await render(
    `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    sizePx,
    { isRound: true },
  );
}
await browser.close();
