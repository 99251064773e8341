// Every part of a picture is a string of SVG, or a nested array of them, painted in order.
const join = (parts) => parts.flat(Infinity).filter(Boolean).join('');

export const svg = (width, height, ...parts) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${join(parts)}</svg>`,
  );

export const rect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
export const oval = (x, y, rx, ry, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
export const dot = (x, y, radius, fill) => oval(x, y, radius, radius, fill);
export const ring = (x, y, radius, colour, width) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
export const line = (path, colour, width) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const transform = (how, parts) => `<g transform="${how}">${join(parts)}</g>`;
export const at = (x, y, scale, ...parts) =>
  transform(`translate(${x} ${y}) scale(${scale})`, parts);
export const turn = (degrees, ...parts) => transform(`rotate(${degrees})`, parts);
export const flip = (...parts) => transform('scale(-1 1)', parts);
export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

/** Copies of a part, evenly spaced round the origin. */
export const around = (count, draw) => times(count, (i) => turn((360 * i) / count, draw(i)));

export const fade = (opacity, ...parts) => `<g opacity="${opacity}">${join(parts)}</g>`;
export const tilt = (x, y, degrees, ...parts) => at(x, y, 1, turn(degrees, parts));
export const both = (...parts) => [parts, flip(parts)];
export const cycle = (list, index) => list[index % list.length];
export const dashed = (path, colour, width, dashes) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;

/** Evenly spaced round dots along a path: light bulbs, rivets, seeds. */
export const beads = (path, colour, size, gap) =>
  line(path, colour, size).replace('/>', ` stroke-dasharray="0.1 ${gap}"/>`);

export const polar = (radius, degrees) => [
  radius * Math.sin((degrees * Math.PI) / 180),
  -radius * Math.cos((degrees * Math.PI) / 180),
];

let lastId = 0;

/** Fills an outline with a colour and paints details that stay inside it. */
export function inside(path, fill, ...details) {
  const id = `clip${++lastId}`;
  const clipped = `<g clip-path="url(#${id})">${join(details)}</g>`;
  return [`<clipPath id="${id}">${shape(path, '#000')}</clipPath>`, shape(path, fill), clipped];
}

/** An outline filled with a top-to-bottom blend. */
export function blend(path, top, bottom) {
  const id = `blend${++lastId}`;
  const stops = `<stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>`;
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${stops}</linearGradient>`,
    shape(path, `url(#${id})`),
  ];
}

/** A disc of light that fades to nothing at its edge. */
export function glow(x, y, radius, colour = '#ffe79a') {
  const id = `glow${++lastId}`;
  const stop = (offset, opacity) =>
    `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`;
  return [
    `<radialGradient id="${id}">${stop(0, 0.7)}${stop(1, 0)}</radialGradient>`,
    dot(x, y, radius * 1.2, `url(#${id})`),
  ];
}

/** The colour that lies a share (0 to 1) of the way between two #rrggbb colours. */
export function mix(from, to, share) {
  const channel = (colour, i) => parseInt(colour.slice(1 + 2 * i, 3 + 2 * i), 16);
  const mixed = times(3, (i) =>
    Math.round(channel(from, i) * (1 - share) + channel(to, i) * share),
  );
  return `#${Buffer.from(mixed).toString('hex')}`;
}
