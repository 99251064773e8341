import { lapseHolds } from '../services/holds.js';

export default { name: 'lapse holds', everyMs: 5000, run: lapseHolds };
