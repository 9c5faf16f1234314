/** Renders the launcher, splash and notification icons from `LOGO_PATH`, with Chromium from PATH. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { resolveColors } from '@/design/colors';
import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from '@/design/logo';
import { findChromium } from '@/test/browser/support/chromium';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** Width of the logo as a fraction of the image's width. */
  logoScale: number;
  logoColor: string;
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = 'assets/images';
const { brand, sand, textInverse } = resolveColors('light');
/** Keeps the logo inside the 66 dp circle of a 108 dp layer, which no launcher mask cuts. */
const ADAPTIVE_LOGO_SCALE = 0.47;

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.68, logoColor: sand, backgroundColor: brand },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: ADAPTIVE_LOGO_SCALE, logoColor: sand },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    logoScale: ADAPTIVE_LOGO_SCALE,
    logoColor: textInverse,
  },
  { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 0.78, logoColor: brand },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.96, logoColor: textInverse },
];

function buildIconHtml({
  sizePx,
  logoScale,
  logoColor,
  backgroundColor = 'none',
}: IconSpec): string {
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${backgroundColor}">
    <svg width="${sizePx * logoScale}" viewBox="0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}">
      <path d="${LOGO_PATH}" fill="${logoColor}" fill-rule="evenodd"/>
    </svg>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const spec of ICON_SPECS) {
      const page = await browser.newPage({ viewport: { width: spec.sizePx, height: spec.sizePx } });
      await page.setContent(buildIconHtml(spec));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, spec.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
