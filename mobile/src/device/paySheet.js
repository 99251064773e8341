import { demoPaySheet } from './demoPaySheet';

/**
 * The sheet that takes a park's payments, or null when it has none. A park plugs its billing in
 * here, as an object with one method.
 *
 * `present(order)` shows the sheet for `{id, kind, totalMinor, currency, exponent}` and charges at
 * most once. The stores' rules differ by `kind`: admission must go through the platform's wallet.
 * It resolves to `{outcome: 'paid', receipt}`, `{outcome: 'failed'}` or `{outcome: 'cancelled'}`,
 * and rejects when it cannot tell whether money moved.
 */
export const paySheetFor = (park) => (park.demo ? demoPaySheet : null);
