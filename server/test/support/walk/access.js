// Who may make each call, from the manual. It is written apart from the routes, and must stay so.

/** Anyone, with or without a token. */
export const PUBLIC = [
  ...['GET /health', 'GET /openapi.json', 'GET /park', 'GET /park-days', 'GET /route'],
  ...['GET /places', 'GET /places/:id', 'GET /news', 'GET /show-times', 'GET /wait-times'],
  ...['GET /products', 'GET /availability', 'GET /slots'],
  ...['POST /auth/register', 'POST /auth/login', 'POST /auth/reset'],
];

/** Any signed-in guest, and it concerns only their own account. */
export const SIGNED_IN = [
  ...['GET /me', 'PATCH /me', 'DELETE /me', 'POST /auth/password', 'POST /auth/logout'],
  ...['GET /orders', 'GET /tickets', 'GET /groups', 'GET /reservations'],
  ...['GET /itineraries', 'POST /itineraries', 'GET /notifications', 'DELETE /notifications/:id'],
  ...['GET /selfie', 'POST /selfie', 'DELETE /selfie', 'GET /media', 'GET /photo-passes'],
  ...['POST /demo/ride-camera', 'POST /demo/test-news'],
];

/** Only the guest whose record it names. Any other guest is told that there is no such record. */
export const OWNER = [
  ...['POST /orders', 'GET /orders/:id', 'POST /orders/:id/payment', 'POST /demo/receipts'],
  ...['GET /tickets/:id', 'PATCH /tickets/:id'],
  ...['POST /groups', 'PUT /groups', 'GET /groups/:id', 'PUT /groups/:id', 'DELETE /groups/:id'],
  ...['POST /reservations', 'DELETE /reservations/:id', 'GET /selfie/image'],
  ...['PUT /itineraries', 'GET /itineraries/:id', 'PUT /itineraries/:id'],
  ...['GET /media/:id/preview', 'GET /media/:id/thumbnail', 'GET /media/:id/full'],
];

const SETTLING_CHARGES = ['GET /operator/refunds-due', 'POST /operator/charges/:id/refund'];

/** What a key of each scope may do. `admin`, which is OPERATOR_KEY, may also do all that others may. */
export const SCOPES = {
  gate: [
    ...['POST /operator/scans', 'POST /operator/scans/batch', 'POST /operator/ride-scans'],
    ...['GET /operator/gate-pack', 'GET /operator/gate-incidents'],
  ],
  queue: ['POST /operator/slots', 'POST /operator/ride-scans'],
  waits: ['POST /operator/wait-times'],
  camera: [
    ...['GET /operator/selfies', 'GET /operator/selfie-changes'],
    ...['GET /operator/selfies/:userId/image', 'POST /operator/media', 'GET /operator/prints'],
    ...['GET /operator/prints/:id/photos/:mediaId', 'POST /operator/prints/:id/made'],
  ],
  payments: ['POST /operator/payments', ...SETTLING_CHARGES],
  support: [
    ...['GET /operator/orders', 'POST /operator/orders/:id/refund', ...SETTLING_CHARGES],
    ...['POST /operator/tickets/:id/reissue', 'POST /operator/reset-codes'],
    ...['GET /operator/sales.csv', 'GET /operator/audit', 'GET /operator/gate-incidents'],
  ],
  admin: [
    ...['GET /operator/keys', 'POST /operator/keys', 'DELETE /operator/keys/:id'],
    'POST /demo/clock',
  ],
};
