import Envelope from 'jsts/org/locationtech/jts/geom/Envelope.js';
import Quadtree from 'jsts/org/locationtech/jts/index/quadtree/Quadtree.js';
import { line } from './shapes.js';

/** The map so far: what has been drawn, and which ground it has taken. */
export class Site {
  features = [];
  problems = [];
  #claims = [];
  #index = new Quadtree();

  draw(shape, tags) {
    this.features.push({ shape, tags });
  }

  /** Takes the ground under `shape`, and for `margin` metres around it, for one `use`. */
  claim(shape, use, margin = 0) {
    const claim = { shape, use, margin };
    const box = new Envelope(shape.getEnvelopeInternal());
    box.expandBy(margin);
    this.#index.insert(box, claim);
    this.#claims.push(claim);
  }

  /** Claims a long line in short pieces, which keeps the index selective. */
  claimAlong(points, use, width) {
    for (let start = 0; start < points.length - 1; start += 8) {
      this.claim(line(points.slice(start, start + 9)), use, width / 2);
    }
  }

  build(shape, tags, use) {
    this.draw(shape, tags);
    this.claim(shape, use);
  }

  /** The uses of the ground within `gap` metres of `shape`. */
  usesNear(shape, gap = 0) {
    const box = new Envelope(shape.getEnvelopeInternal());
    box.expandBy(gap);
    return this.#index
      .query(box)
      .toArray()
      .filter((claim) => {
        const reach = gap + claim.margin;
        const boxGap = claim.shape.getEnvelopeInternal().distance(shape.getEnvelopeInternal());
        return boxGap <= reach && claim.shape.isWithinDistance(shape, reach);
      })
      .map((claim) => claim.use);
  }

  isFree(shape, gap, allowed = []) {
    return this.usesNear(shape, gap).every((use) => allowed.includes(use));
  }

  /** Everything claimed, but for the `allowed` uses, grown by `gap` metres. */
  takenGround(gap, allowed = []) {
    return this.#claims
      .filter((claim) => !allowed.includes(claim.use))
      .map((claim) => claim.shape.buffer(claim.margin + gap, 3));
  }
}
