// Redraws mobile/assets/pins. Run it after changing a category, its icon or its colour.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';
import sharp from 'sharp';

import { CATEGORIES, PLACE_TYPES } from '../core/placeCategories.js';
import { APP_DIR } from './expo.js';

const FOLDER = path.join(APP_DIR, 'assets/pins');
const PIXELS_PER_POINT = 3;

// The app's imports have no extensions, so Node cannot load them unbundled.
const { outputFiles } = await build({
  stdin: {
    contents: "export * from './config/placeLooks'; export * from './theme';",
    resolveDir: path.join(APP_DIR, 'src'),
  },
  bundle: true,
  format: 'esm',
  write: false,
});
const { lookOf, tones, colors } = await import(
  `data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`
);

function pinSvg(place, withTag) {
  const { icon, tone } = lookOf(place);
  const { ink } = tones[tone];
  const [width, height] = withTag ? [52, 42] : [30, 30];
  const tag = `<rect x="0.5" y="25" width="51" height="16.5" rx="8" fill="${colors.white}" stroke="${ink}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
      width="${width * PIXELS_PER_POINT}" height="${height * PIXELS_PER_POINT}">
    <circle cx="${width / 2}" cy="15" r="13.5" fill="${ink}" stroke="${colors.white}" stroke-width="2"/>
    <path d="${icon}" fill="${colors.white}" transform="translate(${width / 2 - 8.4} 6.6) scale(0.7)"/>
    ${withTag ? tag : ''}
  </svg>`;
}

const kinds = [
  ...Object.keys(PLACE_TYPES).map((type) => ({ type, category: '' })),
  ...Object.entries(CATEGORIES).map(([category, { type }]) => ({ type, category })),
];
const pins = kinds.flatMap((kind) => {
  const name = kind.category || kind.type;
  const plain = [name, pinSvg(kind, false)];
  return kind.type === 'ride' ? [plain, [`${name}-wait`, pinSvg(kind, true)]] : [plain];
});

await rm(FOLDER, { recursive: true, force: true });
await mkdir(FOLDER, { recursive: true });
for (const [name, svg] of pins) {
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(FOLDER, `${name}.png`));
}
const lines = pins.map(
  ([name]) => `  ${name.includes('-') ? `'${name}'` : name}: require('./${name}.png'),\n`,
);
await writeFile(
  path.join(FOLDER, 'index.js'),
  `// Written by scripts/drawMapPins.js.\nexport default {\n${lines.join('')}};\n`,
);
