import { create } from 'zustand';

import { askPermission, readPermission } from '../device/notifications';

/** `status` is `granted`, `denied`, `unasked`, or null until the system has said. */
export const useNotificationPermission = create(() => ({ status: null }));

/** Never rejects: an answer that cannot be read leaves the last one in place. */
export const refreshPermission = () =>
  readPermission().then(
    (status) => useNotificationPermission.setState({ status }),
    () => {},
  );

/** Shows the system's question, unless the guest has answered it. Never rejects. */
export async function askToNotify() {
  await refreshPermission();
  if (useNotificationPermission.getState().status !== 'unasked') return;
  await askPermission().catch(() => {});
  await refreshPermission();
}
