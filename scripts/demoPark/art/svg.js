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
