// Renders the app icons and the splash image into assets/. Run with `npm run assets`.
import { Buffer } from 'node:buffer';

import sharp from 'sharp';

import { brand } from '../theme/brand.ts';

function buildGradient(id, colors, coordinates) {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" ${coordinates}>${stops.join('')}</linearGradient>`;
}

/** Returns a pair of quarter arcs, to the left and right of the origin. */
function buildArcs(radius) {
  const offset = radius * Math.SQRT1_2;
  const arc = `a${radius} ${radius} 0 0`;
  return `M${-offset} ${-offset}${arc} 0 0 ${2 * offset}M${offset} ${-offset}${arc} 1 0 ${2 * offset}`;
}

/** The proportions are those of the `Mark` component. */
function buildMark(paint, outerOpacity) {
  return `<circle r="7.5" fill="${paint}"/>
    <g fill="none" stroke="${paint}" stroke-width="3.2" stroke-linecap="round">
      <path d="${buildArcs(14.1)}"/><path d="${buildArcs(22.1)}" opacity="${outerOpacity}"/>
    </g>`;
}

function buildBackground(paint) {
  return `<rect x="-32" y="-32" width="64" height="64" fill="${paint}"/>`;
}

function buildHalo(radius, opacity) {
  return `<circle r="${radius}" fill="${brand.violet}" fill-opacity="${opacity / 6}"
    stroke="${brand.violet}" stroke-opacity="${opacity}" stroke-width="0.5"/>`;
}

async function renderImage({ name, content, extent = 32, sizePx = 1024, isOpaque = false }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}">
    ${buildGradient('button', brand.buttonGradient, 'x1="-26" y1="-30" x2="26" y2="30"')}
    ${buildGradient('decorative', brand.decorativeGradient, 'x1="-20" y1="14" x2="20" y2="-14"')}
    ${content}
  </svg>`;
  const image = sharp(Buffer.from(svg));
  await (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(`assets/${name}.png`);
}

// App Store Connect rejects an icon with an alpha channel.
await renderImage({
  name: 'icon',
  content: buildBackground('url(#button)') + buildMark(brand.white, 0.6),
  isOpaque: true,
});
// iOS draws its own background behind the dark icon, and colors the tinted icon by luminance.
await renderImage({ name: 'icon-dark', content: buildMark('url(#decorative)', 0.8) });
await renderImage({
  name: 'icon-tinted',
  content: buildBackground(brand.black) + buildMark(brand.white, 0.6),
  isOpaque: true,
});
await renderImage({
  name: 'splash',
  content:
    buildHalo(59.5, 0.2) +
    buildHalo(47.5, 0.35) +
    buildHalo(35, 0.55) +
    buildMark('url(#decorative)', 0.55),
  extent: 60,
  sizePx: 720,
});
