import { createStore } from 'zustand';

import { ApiError, httpHooks } from '../api/http';
import { cacheKey, readSaved, save } from '../device/storage';
import { guestKey, profileRestored, useSession } from './session';

const BLANK = {
  data: undefined,
  restored: false,
  loading: false,
  error: null,
  saved: false,
  saveFailed: false,
};
const UNUSABLE = { code: 'badReply', message: 'The reply made no sense. Try again.' };

const ownerId = () => useSession.getState().user?.id;

/**
 * The one pattern for what the app keeps: show the saved copy, refresh behind it, keep it on
 * failure. Screens read it with `useResource`.
 *
 * @param name its key on the phone
 * @param load fetches it; leave out for data that lives only on the phone
 * @param accepts says whether a reply or a saved copy has the right shape
 * @param seed gives a first copy when none is saved
 * @param personal belongs to the guest, and goes when the account changes
 * @param essential is never dropped to make room
 * @param freshMs is not fetched again on showing a screen until it is this old
 */
export function createResource({
  name,
  load,
  accepts = Array.isArray,
  seed,
  personal = false,
  essential = false,
  freshMs = 0,
}) {
  const store = createStore(() => BLANK);
  const ownKey = essential ? name : cacheKey(name);
  const key = () => (personal ? ownerId() && guestKey(ownerId(), ownKey) : ownKey);

  // All work in progress for one owner. Replacing it orphans whatever is still on its way.
  const newRun = () => ({ changes: 0, fetchedAt: 0, writes: Promise.resolve() });
  let run = newRun();
  const setFor = (mine, state) => mine === run && store.setState(state);

  async function readCopy(mine) {
    if (personal) await profileRestored;
    const copy = await (key() ? readSaved(key()) : Promise.resolve()).catch(() => {
      mine.unreadable = true;
    });
    const usable = copy !== undefined && accepts(copy);
    const fresher = store.getState().data !== undefined;
    const restored = fresher ? {} : { data: usable ? copy : await seed?.(), saved: usable };
    setFor(mine, (state) => ({ ...(state.data === undefined && restored), restored: true }));
  }

  async function restore() {
    const mine = run;
    await (mine.restoring ??= readCopy(mine));
    if (mine !== run) await restore();
  }

  /** Shows `data`, and resolves to whether it reached the phone's storage. */
  function keep(mine, data) {
    const to = key();
    setFor(mine, { data, restored: true, saved: false });
    mine.writes = mine.writes.then(async () => {
      const mayWrite = mine === run && to && !mine.unreadable;
      const saved =
        Boolean(mayWrite) &&
        (await save(to, data).then(
          () => true,
          () => false,
        ));
      if (store.getState().data === data) setFor(mine, { saved, saveFailed: !saved });
      return saved;
    });
    return mine.writes;
  }

  async function fetchCopy(mine) {
    const { changes } = mine;
    const data = await load();
    if (mine !== run) return;
    // A reply that set out before a change would undo it.
    if (changes !== mine.changes) return fetchCopy(mine);
    if (!accepts(data)) throw new ApiError(0, UNUSABLE);
    Object.assign(mine, { fetchedAt: Date.now(), unreadable: false, fetching: null });
    setFor(mine, { error: null, loading: false });
    const shown = store.getState();
    const same = JSON.stringify(data) === JSON.stringify(shown.data);
    if (!same || !shown.saved) await keep(mine, same ? shown.data : data);
  }

  /** Fetches it again. Never rejects: a failure lands in `error`. */
  async function refresh() {
    restore();
    if (!load || (personal && !(await httpHooks.token()))) return;
    const mine = run;
    setFor(mine, { loading: true });
    await (mine.fetching ??= fetchCopy(mine).catch((error) => {
      mine.fetching = null;
      setFor(mine, { error, loading: false });
    }));
  }

  if (personal) {
    useSession.subscribe((next, last) => {
      // The saved profile arriving at launch is no change of owner.
      if (!next.known || next.user?.id === last.user?.id) return;
      run = newRun();
      store.setState(BLANK);
      restore();
    });
  }

  return {
    store,
    personal,
    restore,
    refresh,
    refreshIfStale: () => (Date.now() - run.fetchedAt >= freshMs ? refresh() : restore()),
    /** Fetches it again after the server's copy was changed, ignoring any reply under way. */
    reload() {
      run.changes += 1;
      return refresh();
    },
    /** Applies `change(data)` on top of the saved copy. Resolves to whether the result is saved. */
    async update(change) {
      const mine = run;
      await restore();
      if (mine !== run) return false;
      mine.changes += 1;
      return keep(mine, change(store.getState().data));
    },
  };
}

/** One resource for each argument, such as the slots of each ride. */
export function resourceFamily(optionsFor) {
  const members = new Map();
  return (id) => {
    if (!members.has(id)) members.set(id, createResource(optionsFor(id)));
    return members.get(id);
  };
}
