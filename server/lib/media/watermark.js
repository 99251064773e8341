import sharp from 'sharp';

import { lettering } from './lettering.js';

const SIDE = 1080;
// Scaled down any further, the strokes would blur away.
const SMALLEST_SIDE = 270;
const RAW = { width: SIDE, height: SIDE, channels: 4 };

// Light strokes on dark ones show on any picture. The word and its rules repeat from edge to edge,
// so no crop is free of them.
const SHEET = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
  <defs>
    <g id="rows">
      ${[
        [43, 11],
        [0, 33],
        [86, 33],
      ].map(([x, y]) => `<g transform="translate(${x} ${y})">${lettering('PREVIEW')}</g>`)}
      <path d="M-1 11H6M80 11H87M37 33H49"/>
    </g>
    <pattern id="mark" width="86" height="44" patternUnits="userSpaceOnUse"
      patternTransform="rotate(-24) scale(4)">
      <use href="#rows" stroke="#000" stroke-width="2.2" opacity="0.25"/>
      <use href="#rows" stroke="#fff" stroke-width="1.2" opacity="0.6"/>
    </pattern>
  </defs>
  <rect width="100%" height="100%" fill="url(#mark)"/>
</svg>`;

let drawn;

/** The watermark for a picture of this size, as a sharp pipeline. It scales with the picture. */
export async function watermarkFor({ width, height }) {
  drawn ??= sharp(Buffer.from(SHEET)).raw().toBuffer();
  const side = Math.max(width, height, SMALLEST_SIDE);
  const [left, top] = [width, height].map((length) => Math.floor((side - length) / 2));
  return sharp(await drawn, { raw: RAW })
    .resize(side, side)
    .extract({ left, top, width, height });
}
