import { createRouter } from '../../core/router.js';
import { perPark } from '../lib/perPark.js';

/** The running park's router (see core/router.js). In a park with no map it finds no routes. */
export const parkRouter = perPark(({ map }) => createRouter(map?.graph));
