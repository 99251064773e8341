import { sweepClosedAccounts } from '../services/accountDeletion.js';

export default { name: 'sweep closed accounts', everyMs: 30_000, run: sweepClosedAccounts };
