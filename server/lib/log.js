import pino from 'pino';

/** Its level is set as the server starts, once the setting has been checked. */
export const log = pino({ base: { pid: process.pid } });
