import { routeQuery } from '../../core/schemas/route.js';
import { showRoute } from '../controllers/directions.js';

export default [
  {
    call: 'GET /route',
    summary: 'A walk between two places or positions',
    access: 'public',
    query: routeQuery,
    handle: showRoute,
  },
];
