import { hash } from 'node:crypto';

/** A fixed-length name for some strings, from which they cannot be read back. */
export const digestOf = (...parts) => hash('sha256', JSON.stringify(parts), 'base64url');
