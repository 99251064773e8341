import { Snapshot } from '../lib/snapshot.js';

let snapshot;

// Few servers are ever asked, so none pays for the document at its start.
async function build() {
  const { openApiDocument } = await import('../openapi/document.js');
  return new Snapshot(await openApiDocument());
}

export default [
  {
    call: 'GET /openapi.json',
    summary: 'This API, as an OpenAPI 3.1 document',
    access: 'public',
    handle: () => (snapshot ??= build()),
  },
];
