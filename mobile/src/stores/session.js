import { create } from 'zustand';

import { deleteProfile, getProfile, patchProfile, postSignOut } from '../api/account';
import { httpHooks } from '../api/http';
import { readSaved, removeSaved, save } from '../device/storage';
import { tokenVault } from '../device/tokenVault';

const PROFILE_KEY = 'profile';
const GUESTS = 'guest/';
const DELETION_SENT = 'deletion-sent';

/**
 * `user` is whose tickets this phone holds, and `token` is whether they are signed in. A refused
 * token leaves the user in place, so that the saved tickets still open. `known` turns true once both
 * have been read.
 */
export const useSession = create(() => ({ known: false, user: null, token: null }));

/** Where one guest's value is saved. No other account can name it. */
export const guestKey = (userId, key) => `${GUESTS}${userId}/${key}`;

const ignore = () => {};
const removeGuestsBut = (userId) =>
  removeSaved((key) => key.startsWith(GUESTS) && !key.startsWith(guestKey(userId, '')));

/** Resolves once the saved profile has been read. It never waits for the keychain. */
export const profileRestored = readSaved(PROFILE_KEY).then((user) => {
  if (user?.id && !useSession.getState().known) useSession.setState({ user });
}, ignore);

const sessionRestored = Promise.all([
  tokenVault.read().then(JSON.parse).catch(ignore),
  profileRestored,
]).then(([vault]) => {
  const { known, user } = useSession.getState();
  // The keychain outlives a reinstall, so its token counts only for the saved profile.
  const token = user && vault?.userId === user.id ? vault.token : null;
  if (!known) useSession.setState({ known: true, token });
});

httpHooks.token = async () => {
  if (!useSession.getState().known) await sessionRestored;
  return useSession.getState().token;
};

httpHooks.onTokenRefused = (token) => {
  if (token !== useSession.getState().token) return;
  useSession.setState({ token: null });
  tokenVault.clear().catch(ignore);
  finishDeletion().catch(ignore);
};

/** A token that is refused after a deletion was sent means that only the reply was lost. */
async function finishDeletion() {
  const sent = await readSaved(guestKey(useSession.getState().user.id, DELETION_SENT));
  if (sent && !useSession.getState().token) await forgetGuest();
}

/** Shows and saves a newer copy of the signed-in guest's profile. */
async function keepProfile(user) {
  if (user.id !== useSession.getState().user?.id) return;
  useSession.setState({ user });
  await save(PROFILE_KEY, user).catch(ignore);
}

export async function refreshProfile() {
  if (!(await httpHooks.token())) return;
  const asked = useSession.getState().user;
  const user = await getProfile().catch(ignore);
  // A change that was saved meanwhile is newer than this reply.
  if (!user || useSession.getState().user !== asked) return;
  await keepProfile(user);
  await removeSaved((key) => key === guestKey(user.id, DELETION_SENT)).catch(ignore);
}

let lastUpdate = Promise.resolve();

/**
 * Sends changes to `PATCH /me`, and keeps the reply. Calls go one at a time, so that an older reply
 * never undoes a newer change. Rejects with the server's refusal.
 */
export function updateProfile(changes) {
  const askedBy = useSession.getState().user?.id;
  const update = lastUpdate.then(async () => {
    if (useSession.getState().user?.id === askedBy) await keepProfile(await patchProfile(changes));
  });
  lastUpdate = update.catch(ignore);
  return update;
}

/** Takes the server's `{token, user}`, and removes what any other account left on this phone. */
export async function beginSession({ token, user }) {
  useSession.setState({ known: true, token, user });
  await removeGuestsBut(user.id).catch(ignore);
  await keepProfile(user);
  await tokenVault.write(JSON.stringify({ userId: user.id, token })).catch(ignore);
}

async function forgetGuest() {
  useSession.setState({ known: true, token: null, user: null });
  await Promise.allSettled([
    tokenVault.clear(),
    removeSaved((key) => key === PROFILE_KEY || key.startsWith(GUESTS)),
  ]);
}

/** Signs out on purpose, which also removes the guest's tickets from this phone. */
export async function endSession() {
  const { token } = useSession.getState();
  if (token) postSignOut(token).catch(ignore);
  await forgetGuest();
}

/** Deletes the account, then all that this phone holds of it. A refusal leaves both as they were. */
export async function deleteAccount() {
  await save(guestKey(useSession.getState().user.id, DELETION_SENT), true).catch(ignore);
  await deleteProfile();
  await forgetGuest();
}
