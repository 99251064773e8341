import { randomUUID } from 'expo-crypto';

import * as api from '../api/queue';
import { createResource, resourceFamily } from './createResource';

export const groupsResource = createResource({
  name: 'groups',
  load: api.getGroups,
  personal: true,
});

export const reservationsResource = createResource({
  name: 'reservations',
  load: api.getReservations,
  personal: true,
  essential: true,
});

export const slotsResource = resourceFamily((placeId) => ({
  name: `slots/${placeId}`,
  load: () => api.getSlots(placeId),
}));

/** Shows the server's copy of one record, in its old place in the list or else first. */
const keepIn = (resource, record) =>
  resource.update((all = []) =>
    all.some(({ id }) => id === record.id)
      ? all.map((other) => (other.id === record.id ? record : other))
      : [record, ...all],
  );

export async function saveGroup(id, fields) {
  await keepIn(groupsResource, await (id ? api.putGroup(id, fields) : api.postGroup(fields)));
}

export async function removeGroup(id) {
  await api.deleteGroup(id);
  await groupsResource.update((all = []) => all.filter((group) => group.id !== id));
}

/** The last booking whose reply never came. Trying it again reuses its key, and so books once. */
let unanswered = null;

export async function bookSlot(request) {
  const wanted = JSON.stringify(request);
  if (unanswered?.wanted !== wanted) unanswered = { wanted, key: randomUUID() };
  const reservation = await api.postReservation(request, unanswered.key);
  unanswered = null;
  await keepIn(reservationsResource, reservation);
  return reservation;
}

export async function cancelReservation(id) {
  // That key would bring back the cancelled reservation, not make a new one.
  unanswered = null;
  await keepIn(reservationsResource, await api.deleteReservation(id));
}
