// Draws the app icon and the splash images as SVG, and renders them to assets/.
import { PALETTES } from '../../src/theme/roles.ts';
import { launchBrowser } from './launch-browser.mjs';

const SIZE = 1024;
const { light, dark } = PALETTES;

/** Android masks the outer third of an adaptive icon. */
const MASKED_SCALE = 0.62;

const BACKGROUND = `
  <radialGradient id="background" cx="0.28" cy="0.06" r="1.15">
    <stop offset="0" stop-color="#ffa257"/>
    <stop offset="0.45" stop-color="#e5631c"/>
    <stop offset="1" stop-color="#9c2f08"/>
  </radialGradient>
  <rect x="-512" y="-512" width="${SIZE}" height="${SIZE}" fill="url(#background)"/>`;

function drawBrackets(color) {
  const corners = [0, 90, 180, 270].map(
    (angle) => `<path transform="rotate(${angle})" d="M-282-128v-54a100 100 0 0 1 100-100h54"/>`,
  );
  return `<g fill="none" stroke="${color}" stroke-width="68" stroke-linecap="round">
    ${corners.join('')}
  </g>`;
}

function drawFlatMark(bracketColor, dotColor) {
  return `${drawBrackets(bracketColor)}<circle r="140" fill="${dotColor}"/>`;
}

/** The dot has a light rim, because the record red alone does not stand out from the background. */
const SHADED_MARK = `
  <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
    <feDropShadow dy="14" stdDeviation="18" flood-color="#5a1800" flood-opacity="0.35"/>
  </filter>
  <linearGradient id="dot" x2="0.5" y2="1">
    <stop offset="0" stop-color="${light.record}"/>
    <stop offset="1" stop-color="#e0203c"/>
  </linearGradient>
  <g filter="url(#shadow)">
    ${drawBrackets(light.background)}
    <circle r="164" fill="${light.background}"/>
  </g>
  <circle r="122" fill="url(#dot)"/>`;

function fitInsideMask(mark) {
  return `<g transform="scale(${MASKED_SCALE})">${mark}</g>`;
}

const IMAGES = {
  icon: BACKGROUND + SHADED_MARK,
  'adaptive-icon-background': BACKGROUND,
  'adaptive-icon-foreground': fitInsideMask(SHADED_MARK),
  'adaptive-icon-monochrome': fitInsideMask(drawFlatMark('white', 'white')),
  'splash-light': drawFlatMark(light.accent, light.record),
  'splash-dark': drawFlatMark(dark.accent, dark.record),
};

const browser = await launchBrowser();
try {
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(`<body style="margin: 0">
      <svg style="display: block" viewBox="-512 -512 ${SIZE} ${SIZE}">${content}</svg>
    </body>`);
    // The App Store rejects an icon that has an alpha channel.
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
    console.log(`assets/${name}.png`);
  }
} finally {
  await browser.close();
}
