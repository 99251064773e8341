// Draws the characters that a park's labels use, as the glyph ranges that MapLibre asks for.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import fontnik from 'fontnik';
import Pbf from 'pbf';

const require = createRequire(import.meta.url);
const drawRange = promisify(fontnik.range);
const readFaces = promisify(fontnik.load);

export const FONTS = { regular: 'NotoSans-Regular', bold: 'NotoSans-Bold' };
const WEIGHTS = { regular: '400Regular', bold: '700Bold' };
const facesOf = (weight) => [
  `@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`,
  `@expo-google-fonts/noto-sans-jp/${weight}/NotoSansJP_${weight}.ttf`,
];

const RANGE_SIZE = 256;
const LAST_CODE = 0xffff;
const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
const PUNCTUATION = '·–—‘’“”…';
// Field numbers in MapLibre's glyphs.proto.
const FILE = { stack: 1 };
const STACK = { name: 1, range: 2, glyph: 3 };

function codesIn(texts) {
  // A style may set a label in capitals.
  const all = [ASCII, PUNCTUATION, ...texts, ...texts.map((text) => text.toUpperCase())].join('');
  return [...new Set(all)].map((character) => character.codePointAt(0)).sort((a, b) => a - b);
}

function fieldOf(bytes, wanted) {
  let found;
  new Pbf(bytes).readFields((field, _, pbf) => {
    if (field === wanted) found = pbf.readBytes();
  });
  return found;
}

/** Each character's encoded glyph, by code, from the first face that has it. */
async function drawGlyphs(faces, codes) {
  const glyphs = new Map();
  for (const face of faces) {
    const wanted = codes.filter((code) => code <= LAST_CODE && !glyphs.has(code));
    if (wanted.length === 0) break;
    const font = await readFile(require.resolve(face));
    const known = new Set((await readFaces(font))[0].points);
    // One at a time: whole ranges of kanji would add megabytes to the app.
    for (const code of wanted.filter((one) => known.has(one))) {
      const drawn = await drawRange({ font, start: code, end: code });
      const glyph = fieldOf(fieldOf(drawn, FILE.stack), STACK.glyph);
      if (glyph) glyphs.set(code, glyph);
    }
  }
  return glyphs;
}

function encodeRange(name, range, glyphs) {
  const pbf = new Pbf();
  pbf.writeMessage(FILE.stack, () => {
    pbf.writeStringField(STACK.name, name);
    pbf.writeStringField(STACK.range, range);
    for (const glyph of glyphs) pbf.writeBytesField(STACK.glyph, glyph);
  });
  return Buffer.from(pbf.finish());
}

const rangeOf = (code) => {
  const start = code - (code % RANGE_SIZE);
  return `${start}-${start + RANGE_SIZE - 1}`;
};

/** `files`, as pairs of path and bytes, and the characters that are `missing` from the fonts. */
export async function buildGlyphs(texts) {
  const codes = codesIn(texts);
  const missing = new Set();
  async function filesOf([style, name]) {
    const glyphs = await drawGlyphs(facesOf(WEIGHTS[style]), codes);
    // A range with nothing in it is still written: a failed request would blank every label.
    const ranges = new Map(codes.map((code) => [rangeOf(code), []]));
    for (const code of codes) {
      if (glyphs.has(code)) ranges.get(rangeOf(code)).push(glyphs.get(code));
      else missing.add(String.fromCodePoint(code));
    }
    return [...ranges].map(([range, drawn]) => [
      `map/glyphs/${name}/${range}.pbf`,
      encodeRange(name, range, drawn),
    ]);
  }
  const files = await Promise.all(Object.entries(FONTS).map(filesOf));
  return { files: files.flat(), missing: [...missing] };
}
