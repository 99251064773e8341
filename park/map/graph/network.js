import FlatQueue from 'flatqueue';

import { between, flatDistance } from '../../../core/geo.js';
import { MapRefusal, MAX_PATH_NODES } from '../limits.js';

/** A link that guests may not use. It stays until the end, so that no repair goes around it. */
export const CLOSED = 128;
// A cut this close to a node uses that node.
const SAME_NODE_M = 0.3;

/** The path graph while it is being built. A node is `{xy, links}`, links mapping node to flags. */
export class Network {
  nodes = [];

  add(xy) {
    if (this.nodes.length >= MAX_PATH_NODES) {
      const limit = MAX_PATH_NODES.toLocaleString('en');
      throw new MapRefusal(`The paths have over ${limit} corners and junctions. Simplify them.`);
    }
    const node = { xy, links: new Map() };
    this.nodes.push(node);
    return node;
  }

  /** Where two ways share a link, the stricter holds: steps drawn over a path are still steps. */
  link(a, b, flags) {
    if (a === b) return;
    const merged = flags | (a.links.get(b) ?? 0);
    a.links.set(b, merged);
    b.links.set(a, merged);
  }

  unlink(a, b) {
    a.links.delete(b);
    b.links.delete(a);
  }

  /** A straight piece of a way, which remembers the nodes that have been cut into it. */
  addSegment(a, b, way) {
    this.link(a, b, way.flags);
    const stops = [
      { share: 0, node: a },
      { share: 1, node: b },
    ];
    return { way, line: [a.xy, b.xy], stops };
  }

  /** The node `share` of the way along a segment. If none is there, `spare` or a new one is cut in. */
  nodeOn({ line, stops, way }, share, spare) {
    const xy = between(line[0], line[1], share);
    const next = Math.max(
      1,
      stops.findIndex((stop) => stop.share >= share),
    );
    const [before, after] = [stops[next - 1].node, stops[next].node];
    const nearer = flatDistance(before.xy, xy) <= flatDistance(after.xy, xy) ? before : after;
    if (flatDistance(nearer.xy, xy) <= SAME_NODE_M) return nearer;
    const node = spare ?? this.add(xy);
    const flags = before.links.get(after) ?? way.flags;
    this.unlink(before, after);
    this.link(before, node, flags);
    this.link(node, after, flags);
    stops.splice(next, 0, { share, node });
    return node;
  }

  /** Whether a walk of at most `metres` joins two nodes, using no link with a `barred` flag. */
  isWithin(from, to, metres, barred = 0) {
    const walked = new Map([[from, 0]]);
    const queue = new FlatQueue();
    for (let node = from; node; node = queue.pop()) {
      if (node === to) return true;
      const soFar = walked.get(node);
      for (const [next, flags] of node.links) {
        if (flags & barred) continue;
        const total = soFar + flatDistance(node.xy, next.xy);
        const atLeast = total + flatDistance(next.xy, to.xy);
        if (atLeast > metres || total >= walked.get(next)) continue;
        walked.set(next, total);
        queue.push(next, atLeast);
      }
    }
    return false;
  }
}
