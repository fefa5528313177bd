import { chromium } from '@playwright/test';

import { PALETTES } from '@/constants/colors';

import { getChromiumLaunchOptions } from './chromium';

const IMAGE_SIZE = 1024;
const { light, dark } = PALETTES;

interface IconImage {
  name: string;
  /** The width of the mark as a fraction of the image. */
  scale: number;
  color: string;
  background?: string;
}

const IMAGES: IconImage[] = [
  { name: 'icon', scale: 0.58, color: light.onPrimary, background: light.primary },
  // Android can crop an adaptive icon to a circle of 61% of its width.
  { name: 'android-icon-foreground', scale: 0.4, color: light.onPrimary },
  { name: 'android-icon-monochrome', scale: 0.4, color: dark.background },
  { name: 'splash-light', scale: 1, color: light.primary },
  { name: 'splash-dark', scale: 1, color: dark.primary },
];

/** A tick cut out of the create button's shape. */
function createIconPage({ scale, color, background = 'transparent' }: IconImage): string {
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-content: center; background: ${background}">
      <svg viewBox="0 0 56 56" width="${IMAGE_SIZE * scale}">
        <mask id="tick">
          <rect width="56" height="56" fill="white" />
          <path d="M15.5 27.5l8 8 16-17" fill="none" stroke="black" stroke-width="5.5"
                stroke-linecap="round" stroke-linejoin="round" />
        </mask>
        <path d="M15 0h26a15 15 0 0 1 15 15v10a31 31 0 0 1-31 31H15A15 15 0 0 1 0 41V15A15 15 0 0 1 15 0z"
              fill="${color}" mask="url(#tick)" />
      </svg>
    </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(createIconPage(image));
    await page.screenshot({ path: `assets/${image.name}.png`, omitBackground: !image.background });
  }
  await browser.close();
}

void renderIcons();
