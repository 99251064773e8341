import { rememberPlaces } from '../services/content.js';

export default { name: 'places', prepare: rememberPlaces };
