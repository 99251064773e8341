import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

/** A JSON reply that is serialised, compressed and tagged once, then sent many times. */
export class Snapshot {
  constructor(value) {
    this.value = value;
    this.plain = Buffer.from(JSON.stringify(value));
    this.gzip = gzipSync(this.plain);
    this.etag = `W/"${createHash('sha1').update(this.plain).digest('base64url')}"`;
  }

  send(req, res) {
    const headers = { ETag: this.etag, 'Cache-Control': 'no-cache', Vary: 'Accept-Encoding' };
    if (req.headers['if-none-match'] === this.etag) return res.writeHead(304, headers).end();
    const zipped = /\bgzip\b(?!;q=0(\.0*)?(,|$))/.test(req.headers['accept-encoding'] ?? '');
    const body = zipped ? this.gzip : this.plain;
    if (zipped) headers['Content-Encoding'] = 'gzip';
    headers['Content-Type'] = 'application/json; charset=utf-8';
    headers['Content-Length'] = body.length;
    return res.writeHead(200, headers).end(body);
  }
}

/** Keeps one snapshot, and builds it again when its key (such as today's date) changes. */
export function snapshotByKey(build) {
  let last;
  return (key) => {
    if (!last || last.key !== key) last = { key, snapshot: new Snapshot(build(key)) };
    return last.snapshot;
  };
}
