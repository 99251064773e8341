import { refreshWaits } from '../services/waits.js';

// A feed posts to one process, and the others learn of it here.
export default { name: 'wait times', everyMs: 500, prepare: refreshWaits, run: refreshWaits };
