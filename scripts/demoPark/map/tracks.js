import { distance, frame, heading, spline, step, times, TURN } from './curves.js';
import { footprint } from './footprints.js';
import { CHANNELS, COASTERS, RAILWAYS } from './plan/rides.js';
import { line, nearestOn, segmentEndAt, simplify } from './shapes.js';

const STATION = [18, 7];
const QUEUE_ROW_GAP_M = 1.8;
const QUEUE = { oneway: 'yes', footway: 'queue' };

function drawStation(site, track, place) {
  const at = nearestOn(line(track), place.at);
  const end = segmentEndAt(track, at);
  const along = heading(track[end - 1], track[end]);
  const left = Math.sin(heading(place.at, at) - along) > 0;
  const inwards = along + (left ? TURN : -TURN) / 4;
  const door = step(at, inwards, -STATION[1] / 2);
  const station = footprint(door, inwards, STATION);
  if (!site.isFree(station, 0, ['track', 'channel'])) {
    site.problems.push(`The station of ${place.name} overlaps something.`);
  }
  site.build(station, { building: 'yes', attraction: 'station' }, 'building');
  return door;
}

/** Switchbacks from the entrance to the station, with as many rows as there is room for. */
function drawQueue(site, walks, entrance, door) {
  const place = frame(entrance, heading(entrance, door));
  const rows = Math.max(Math.floor((distance(entrance, door) - 3) / QUEUE_ROW_GAP_M), 0);
  const pen = (reach) =>
    times(rows, (row) => {
      const side = row % 2 ? reach : -reach;
      const ahead = 2 + row * QUEUE_ROW_GAP_M;
      return [place([ahead, row ? side : 0]), place([ahead, row < rows - 1 ? -side : 0])];
    }).flat();
  const turns = [9, 7, 5, 3]
    .map(pen)
    .find((corners) => rows > 1 && site.isFree(line(corners), 0.3, ['track']));
  walks.add([entrance, ...(turns ?? []), door], 1.2, QUEUE);
}

function drawTrack(site, { id, name }) {
  const channel = CHANNELS[id];
  const track = spline(COASTERS[id] ?? RAILWAYS[id] ?? channel.through, {
    closed: true,
    spacing: 1.5,
  });
  const shape = simplify(line(track), 0.12);

  if (channel) {
    site.draw(simplify(shape.buffer(channel.width / 2), 0.2), { natural: 'water' });
    site.draw(shape, { attraction: channel.attraction, name });
    site.claimAlong(track, 'channel', channel.width);
  } else {
    const tags = COASTERS[id] ? { roller_coaster: 'track', layer: '2' } : { railway: 'miniature' };
    site.draw(shape, { ...tags, name });
    site.claimAlong(track, 'track', 3);
  }
  return track;
}

export const hasTrack = ({ id }) => id in COASTERS || id in RAILWAYS || id in CHANNELS;

export function drawTrackedRide(site, walks, place) {
  const door = drawStation(site, drawTrack(site, place), place);
  drawQueue(site, walks, place.at, door);
}
