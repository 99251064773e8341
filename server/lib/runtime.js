import { now } from './clock.js';

/** What this process serves: `config`, `park` and its `calendar`. Set once, as the server starts. */
export const runtime = { config: null, park: null, calendar: null };

/** The operating day, in park time. */
export const today = () => runtime.calendar.today(now());
