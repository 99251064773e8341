// Capitals as strokes on a grid 6 wide and 10 high, so that no picture depends on a font.
const STROKES = {
  A: 'M0 10L3 0L6 10M1 7H5',
  C: 'M6 2Q5 0 3 0Q0 0 0 5Q0 10 3 10Q5 10 6 8',
  D: 'M0 0V10H2Q6 10 6 5Q6 0 2 0Z',
  E: 'M6 0H0V10H6M0 5H4.5',
  I: 'M1 0H5M3 0V10M1 10H5',
  L: 'M0 0V10H6',
  M: 'M-.4 10V0L3 7L6.4 0V10',
  P: 'M0 10V0H3Q6 0 6 3Q6 6 3 6H0',
  R: 'M0 10V0H3Q6 0 6 2.8Q6 5.6 3 5.6H0M3 5.6L6 10',
  S: 'M5.6 1.4Q4.8 0 3 0Q.2 0 .2 2.5Q.2 4.3 3 5Q6 5.7 6 7.5Q6 10 3 10Q.8 10 0 8.4',
  T: 'M0 0H6M3 0V10',
  U: 'M0 0V7Q0 10 3 10Q6 10 6 7V0',
  V: 'M0 0L3 10L6 0',
  W: 'M-.6 0L1.2 10L3 3L4.8 10L6.6 0',
  ' ': '',
};
const ADVANCE = 9.5;

/** An SVG group that spells `text`, 10 units high and centred on the origin. The caller strokes it. */
export function lettering(text) {
  const left = -((text.length - 1) * ADVANCE + 6) / 2;
  const letters = [...text].map(
    (letter, at) =>
      `<path transform="translate(${left + at * ADVANCE} -5)" d="${STROKES[letter]}"/>`,
  );
  return `<g fill="none" stroke-linecap="round" stroke-linejoin="round">${letters.join('')}</g>`;
}
