import { distance, frame, heading, midpoint, ring, spline } from './curves.js';
import { PATHS, PLAZAS } from './plan/walks.js';
import { line, nearestOn, point, polygon, segmentEndAt, simplify } from './shapes.js';

const JOIN_WITHIN_M = 7;

// Three runs with hairpins between them, as [share of the way along the flight, metres aside].
// prettier-ignore
const RAMP = [[0, 11], [0.04, 22], [0.2, 25], [0.33, 21], [0.35, 12], [0.5, 8.5], [0.65, 12], [0.67, 21], [0.8, 25], [0.96, 22], [1, 11]];

function nearestVertex(points, position) {
  const gaps = points.map((vertex) => distance(vertex, position));
  return gaps.indexOf(Math.min(...gaps));
}

/** Cuts a path into runs wherever `tagsOf`, given a segment's ends, changes its answer. */
function runsOf(points, tagsOf) {
  const runs = [];
  points.slice(1).forEach((end, index) => {
    const tags = tagsOf(points[index], end);
    if (runs.at(-1)?.tags === tags) runs.at(-1).points.push(end);
    else runs.push({ tags, points: [points[index], end] });
  });
  return runs;
}

const BRIDGE = { bridge: 'yes', layer: '1' };

/** The guests' paths. They are drawn last, once every junction has its shared vertex. */
export class Walks {
  paths = [];
  plazas = [];

  constructor(site) {
    this.site = site;
    PATHS.forEach((path) => this.#lay(path));
    PLAZAS.forEach((plaza) => this.#pave(plaza));
  }

  add(points, width, tags = {}, { joinable = false } = {}) {
    this.paths.push({ points, width, tags, joinable });
    this.site.claimAlong(points, 'path', width);
  }

  /** The nearest spot on a level path. */
  nearest(position) {
    return this.paths
      .filter((path) => path.joinable)
      .map((path) => ({ path, at: nearestOn(line(path.points), position) }))
      .sort((a, b) => distance(a.at, position) - distance(b.at, position))[0];
  }

  /** Makes a junction on the nearest level path, and returns it. */
  junctionNear(position) {
    const { path, at } = this.nearest(position);
    const vertex = path.points[nearestVertex(path.points, at)];
    if (distance(vertex, at) < 0.5) return vertex;
    path.points.splice(segmentEndAt(path.points, at), 0, at);
    return at;
  }

  draw() {
    const tagsOf = (a, b) =>
      this.site.usesNear(point(midpoint(a, b)), 2).includes('water') ? BRIDGE : null;
    for (const { points, width, tags } of this.paths) {
      for (const run of runsOf(points, tagsOf)) {
        const all = { highway: 'footway', width: String(width), ...tags, ...run.tags };
        this.site.draw(line(run.points), all);
      }
    }
  }

  #joined(end) {
    const near = this.nearest(end);
    return near && distance(near.at, end) < JOIN_WITHIN_M ? this.junctionNear(end) : end;
  }

  #lay({ name, width, through, closed, stairs }) {
    const ends = [0, through.length - 1];
    const controls = through.map((at, index) => (ends.includes(index) ? this.#joined(at) : at));
    const points = spline(controls, { closed });
    const tags = { name, highway: width >= 7 ? 'pedestrian' : 'footway' };
    if (stairs) this.#layWithStairs(points, width, tags, stairs);
    else this.add(points, width, tags, { joinable: true });
  }

  #layWithStairs(points, width, tags, { at, side }) {
    const middle = nearestVertex(points, at);
    const [foot, head] = [points[middle - 3], points[middle + 3]];
    const beside = frame(foot, heading(foot, head));
    const bends = RAMP.map(([share, aside]) =>
      beside([share * distance(foot, head), aside * side]),
    );

    this.add(points.slice(0, middle - 1), width, tags, { joinable: true });
    this.add(points.slice(middle - 2, middle + 3), width, { highway: 'steps' });
    this.add(points.slice(middle + 2), width, tags, { joinable: true });
    this.add(spline([foot, ...bends, head], { spacing: 2 }), 2.5, {
      incline: '5%',
      wheelchair: 'yes',
    });
  }

  #pave({ name, at, radius, fountain }) {
    // Growing and shrinking flares the paving into the streets that leave it.
    const streets = this.paths
      .filter((path) => path.joinable)
      .map((path) => line(path.points).buffer(path.width / 2, 3));
    const reach = polygon(ring(at, radius + 9));
    let paving = streets
      .reduce((all, street) => all.union(street.intersection(reach)), polygon(ring(at, radius, 24)))
      .buffer(7, 4)
      .buffer(-7, 4);
    if (fountain) {
      const basin = polygon(ring(fountain, 3.5));
      paving = paving.difference(basin);
      this.site.draw(basin, { amenity: 'fountain' });
    }
    this.plazas.push({ at, radius });
    this.site.build(simplify(paving, 0.12), { highway: 'pedestrian', area: 'yes', name }, 'path');
  }
}
