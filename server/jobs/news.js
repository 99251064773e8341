import { handOutNews, noteFirstStart } from '../services/newsHandOut.js';

export default { name: 'hand out news', everyMs: 1000, prepare: noteFirstStart, run: handOutNews };
