import { showHealth } from '../controllers/health.js';

export default [
  { call: 'GET /health', summary: '200 once ready', access: 'public', handle: showHealth },
];
