import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '@test/e2e/launch-chromium';

const IMAGE_SIZE_PX = 1024;
const MARK_PATH = path.join(__dirname, 'mark.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '../expo/assets');

/** mark.svg has the colours for a light background; these rules override them. */
const ON_DARK_CSS = '.ring { stroke: #A9C6AE } .leaves { fill: #A9C6AE } .bowl { fill: #FFFDF7 }';
const MONOCHROME_CSS = '.ring { stroke: black } .dot, .leaves, .bowl { fill: black }';
const ICON_BACKGROUND_CSS = 'body { background: linear-gradient(#3E6B5E, #2C5046) }';

interface BrandImage {
  fileName: string;
  /** The mark's width as a percentage of the image's width. */
  markSizePercent: number;
  css: string;
}

// Android masks an adaptive icon to the central two thirds of the image.
const IMAGES: BrandImage[] = [
  { fileName: 'icon.png', markSizePercent: 74, css: `${ON_DARK_CSS} ${ICON_BACKGROUND_CSS}` },
  { fileName: 'adaptive-icon.png', markSizePercent: 49, css: ON_DARK_CSS },
  { fileName: 'adaptive-icon-monochrome.png', markSizePercent: 49, css: MONOCHROME_CSS },
  { fileName: 'splash-light.png', markSizePercent: 100, css: '' },
  { fileName: 'splash-dark.png', markSizePercent: 100, css: ON_DARK_CSS },
];

function buildHtml(markSvg: string, { markSizePercent, css }: BrandImage): string {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0 }
      svg { width: ${markSizePercent}vw }
      ${css}
    </style>
    ${markSvg}`;
}

async function renderImages(): Promise<void> {
  const markSvg = await readFile(MARK_PATH, 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const image of IMAGES) {
      await page.setContent(buildHtml(markSvg, image));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, image.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
