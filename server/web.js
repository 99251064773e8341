import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import compression from 'compression';
import express from 'express';
import sirv from 'sirv';

import { WEB_DIR } from './lib/paths.js';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

const revisionOf = (bytes) => createHash('sha1').update(bytes).digest('base64url');

function cacheHeaders(res, pathname) {
  const forever = HASHED_NAME.test(pathname);
  res.setHeader('Cache-Control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the park's own files, and the web build when there is one. One build suits every park. */
export function webRouter(park) {
  const router = express.Router();
  const revisions = new Map([...park.files].map(([name, bytes]) => [name, revisionOf(bytes)]));

  router.get('/park/*name', compression(), (req, res) => {
    const name = req.params.name.join('/');
    if (!park.files.has(name)) return res.sendStatus(404);
    res.set({ ETag: `"${revisions.get(name)}"`, 'Cache-Control': 'no-cache' });
    return res.type(path.extname(name)).send(park.files.get(name));
  });

  if (!existsSync(path.join(WEB_DIR, 'sw.js'))) return router;

  const parkFiles = [...revisions].map(([name, revision]) => ({
    url: `/park/${name.split('/').map(encodeURIComponent).join('/')}`,
    revision,
  }));
  const worker = `self.PARK_FILES=${JSON.stringify(parkFiles)};${readFileSync(`${WEB_DIR}/sw.js`)}`;
  router.get('/sw.js', compression(), (req, res) => {
    res.type('js').set('Cache-Control', 'no-cache').send(worker);
  });
  router.use(
    sirv(WEB_DIR, { single: true, etag: true, gzip: true, brotli: true, setHeaders: cacheHeaders }),
  );
  return router;
}
