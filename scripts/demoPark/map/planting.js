// Whatever ground is left becomes flower beds, rock, sand, woods, lawns and trees.
import { headingAt, step, times, TURN } from './curves.js';
import { PATCHES } from './plan/ground.js';
import { line, partsOf, point, rounded, simplify, unionOf } from './shapes.js';

const WILDWOOD = point([300, 45]).buffer(135);
const PINEWOOD = point([-260, 200]).buffer(190);

/** Points about `spacing` metres apart all over a shape's box, knocked out of line. */
function scatter(chance, shape, spacing) {
  const box = shape.getEnvelopeInternal();
  const along = (start, length) => times(Math.ceil(length / spacing), (i) => start + i * spacing);
  return along(box.getMinX(), box.getWidth()).flatMap((x) =>
    along(box.getMinY(), box.getHeight()).map((y) =>
      [x, y].map((value) => value + chance.between(0, spacing)),
    ),
  );
}

/** Calls `visit` with the verge on each side of every wide path. */
function forEachVerge(walks, offset, visit) {
  for (const { points, width } of walks.paths.filter((path) => path.joinable && path.width >= 5)) {
    for (const side of [1, -1]) {
      const out = (index) => headingAt(points, index) + (side * TURN) / 4;
      visit(points.map((at, index) => step(at, out(index), width / 2 + offset)));
    }
  }
}

function plantBeds(site, chance, walks) {
  forEachVerge(walks, 3, (verge) => {
    for (let start = 0; start < verge.length - 4; start += 5) {
      if (chance.drift(verge[start], 70) < -0.05) continue;
      const bed = line(verge.slice(start, start + 4)).buffer(1.8, 2);
      if (site.isFree(bed, 0.4)) site.build(simplify(bed, 0.2), { leisure: 'garden' }, 'bed');
    }
  });
}

function cover(site, area, tags, { radius, minArea }) {
  const parts = partsOf(simplify(rounded(area, radius), 0.5), minArea);
  parts.forEach((part) => site.draw(part, tags));
  return unionOf(parts);
}

function coverGround(site, chance, { boundary, guestArea }) {
  // Rock, sand and trees all carry on beneath a track.
  let open = boundary.buffer(-2).difference(unionOf(site.takenGround(1.5, ['track'])));

  for (const { at, radius, tags } of PATCHES) {
    const patch = chance.blob(at, radius, 0.28);
    cover(site, open.intersection(patch), tags, { radius: 2, minArea: 50 });
    if (tags.natural) site.claim(patch, 'bare');
    open = open.difference(patch.buffer(1.5));
  }

  const copses = scatter(chance, guestArea, 30)
    .filter((at) => chance.drift(at, 110) > 0.42)
    .map((at) => chance.blob(at, chance.between(16, 26)));
  const shelterBelt = boundary.difference(guestArea.buffer(-6));
  const wooded = open.intersection(unionOf([WILDWOOD, shelterBelt, ...copses]));
  const woods = cover(site, wooded, { natural: 'wood' }, { radius: 4.5, minArea: 260 });

  // Only the smaller gaps are turfed, so that each land's own colour shows.
  const gaps = rounded(open.intersection(guestArea).difference(woods.buffer(2, 3)), 3);
  const lawns = partsOf(gaps).filter((gap) => gap.getArea() < 1100);
  cover(site, unionOf(lawns), { landuse: 'grass' }, { radius: 1, minArea: 90 });
}

function plantTrees(site, chance, walks, { guestArea }) {
  const plant = (at) => {
    const tree = point(at);
    if (!site.isFree(tree, 2.2) || !guestArea.contains(tree)) return;
    const isPine = chance.odds(PINEWOOD.contains(tree) ? 0.8 : 0.08);
    site.draw(tree, {
      natural: 'tree',
      diameter_crown: chance.pick(WILDWOOD.contains(tree) ? ['7', '9', '11'] : ['5', '6', '8']),
      leaf_type: isPine ? 'needleleaved' : undefined,
    });
    site.claim(tree, 'tree', 3.5);
  };
  forEachVerge(walks, 3.2, (verge) => verge.filter((at, index) => index % 3 === 0).forEach(plant));
  scatter(chance, guestArea, 10)
    .filter((at) => chance.odds(WILDWOOD.contains(point(at)) ? 0.4 : chance.drift(at, 45) + 0.08))
    .forEach(plant);
}

function placeBenches(site, chance, walks) {
  forEachVerge(walks, 1, (verge) =>
    verge
      .filter(() => chance.odds(0.1))
      .map(point)
      .filter((bench) => site.isFree(bench, 0.5))
      .forEach((bench) => site.build(bench, { amenity: 'bench' }, 'bench')),
  );
}

export function drawPlanting(site, chance, walks, ground) {
  plantBeds(site, chance, walks);
  coverGround(site, chance, ground);
  placeBenches(site, chance, walks);
  plantTrees(site, chance, walks, ground);
}
