/**
 * The sender that takes news to guests' phones. A park plugs its push provider in here, as an object
 * with one method (see docs/notifications.md).
 *
 * `send(message, guests, {signal})` gets one `{id, title, body, path, expiresAt}` and a batch of
 * `{userId, tokens}`. When it rejects, it gets that batch again. It may resolve to `{deadTokens}`.
 */
export { localSender as pushSender } from './localSender.js';
