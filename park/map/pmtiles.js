// Writes a PMTiles archive, version 3. The format's own package only reads.
import { gzipSync } from 'node:zlib';

import Pbf from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_BYTES = 127;
// The header and root directory must fit in 16 KiB, which this many entries always do.
const ENTRIES_PER_DIRECTORY = 1024;

/** Gives each `{tileId, bytes}` its place in a section that holds them one after another. */
function laidOut(items, runLength) {
  let end = 0;
  return items.map(({ tileId, bytes: { length } }) => {
    end += length;
    return { tileId, runLength, length, offset: end - length };
  });
}

function directory(entries) {
  const pbf = new Pbf();
  pbf.writeVarint(entries.length);
  entries.forEach(({ tileId }, index) =>
    pbf.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0)),
  );
  entries.forEach(({ runLength }) => pbf.writeVarint(runLength));
  entries.forEach(({ length }) => pbf.writeVarint(length));
  // 0 means "straight after the entry before".
  entries.forEach(({ offset }, index) => pbf.writeVarint(index === 0 ? offset + 1 : 0));
  return gzipSync(pbf.finish());
}

function directories(entries) {
  if (entries.length <= ENTRIES_PER_DIRECTORY) return { root: directory(entries), leaves: [] };
  const leaves = [];
  for (let start = 0; start < entries.length; start += ENTRIES_PER_DIRECTORY) {
    const slice = entries.slice(start, start + ENTRIES_PER_DIRECTORY);
    leaves.push({ tileId: slice[0].tileId, bytes: directory(slice) });
  }
  // A run length of 0 marks an entry that points at a leaf directory.
  return { root: directory(laidOut(leaves, 0)), leaves };
}

function header(sections, tileCount, { minZoom, maxZoom, bounds, center }) {
  const bytes = Buffer.alloc(HEADER_BYTES);
  let at = bytes.write('PMTiles\x03');
  const count = (value) => (at = bytes.writeBigUInt64LE(BigInt(value), at));
  const byte = (value) => (at = bytes.writeUInt8(value, at));
  const degrees = (value) => (at = bytes.writeInt32LE(Math.round(value * 1e7), at));

  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    [offset, length].forEach(count);
    offset += length;
  }
  [tileCount, tileCount, tileCount].forEach(count); // Addressed, entries, and contents.
  const clustered = 1;
  [clustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom].forEach(byte);
  bounds.forEach(degrees);
  byte(minZoom);
  center.forEach(degrees);
  return bytes;
}

/** An archive of vector tiles, each `{z, x, y, bytes}`, with `info` as `GET /park` gives it. */
export function writePmtiles(tiles, info, metadata) {
  const packed = tiles
    .map(({ z, x, y, bytes }) => ({ tileId: zxyToTileId(z, x, y), bytes: gzipSync(bytes) }))
    .sort((a, b) => a.tileId - b.tileId);
  const { root, leaves } = directories(laidOut(packed, 1));
  const joined = (items) => Buffer.concat(items.map(({ bytes }) => bytes));
  const sections = [root, gzipSync(JSON.stringify(metadata)), joined(leaves), joined(packed)];
  return Buffer.concat([header(sections, packed.length, info), ...sections]);
}
