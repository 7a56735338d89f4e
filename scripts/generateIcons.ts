import { chromium } from '@playwright/test';
import path from 'node:path';

import playwrightConfig from '../playwright.config';
import { drawIcon, type IconShape } from './icons/drawIcon';
import { PROJECT_DIRECTORY } from './projectDirectory';

interface IconFile {
  path: string;
  shape: IconShape;
  size: number;
}

const IOS_ASSETS = 'ios/Zhuxing/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ICON_FILES: IconFile[] = [
  { path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, shape: 'square', size: 1024 },
  { path: `${IOS_ASSETS}/LaunchMark.imageset/mark@2x.png`, shape: 'mark', size: 320 },
  { path: `${IOS_ASSETS}/LaunchMark.imageset/mark@3x.png`, shape: 'mark', size: 480 },
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]): IconFile[] => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      shape: 'rounded',
      size: 48 * scale,
    },
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      shape: 'mark',
      size: 108 * scale,
    },
  ]),
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
    for (const file of ICON_FILES) {
      await page.setContent(drawIcon(file.shape, file.size));
      // The App Store refuses an icon with an alpha channel.
      const omitBackground = file.shape !== 'square';
      await page
        .locator('svg')
        .screenshot({ path: path.join(PROJECT_DIRECTORY, file.path), omitBackground });
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${ICON_FILES.length} icons`);
}

generateIcons();
