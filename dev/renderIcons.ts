import { readFile } from 'node:fs/promises';
import path from 'node:path';

import appConfig from '../app.config';
import { launchChromium } from './launchChromium';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE_PX = 1024;

/** The logo fits the circle inscribed in its viewBox. Android's mask keeps 66/108 of the icon. */
const ADAPTIVE_SCALE = 0.58;

const IMAGES = [
  {
    name: 'icon',
    source: 'logo',
    scale: 0.94,
    background: appConfig.android?.adaptiveIcon?.backgroundColor,
  },
  { name: 'adaptive-foreground', source: 'logo', scale: ADAPTIVE_SCALE },
  { name: 'adaptive-monochrome', source: 'logo-monochrome', scale: ADAPTIVE_SCALE },
  { name: 'splash', source: 'logo', scale: 0.96 },
];

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const { name, source, scale, background = 'transparent' } of IMAGES) {
    const svg = await readFile(path.join(IMAGE_DIRECTORY, `${source}.svg`), 'utf8');
    await page.setContent(
      `<style>body { margin: 0; background: ${background} } svg { display: block; scale: ${scale} }</style>${svg}`,
    );
    await page.screenshot({
      path: path.join(IMAGE_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
