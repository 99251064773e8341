import { http } from './http';

const groupPath = (id) => `/groups/${encodeURIComponent(id)}`;

export const getGroups = () => http.get('/groups');
export const postGroup = (fields) => http.post('/groups', fields);
export const putGroup = (id, fields) => http.put(groupPath(id), fields);
export const deleteGroup = (id) => http.delete(groupPath(id));

export const getSlots = (placeId) => http.getPublic('/slots', { params: { placeId } });

export const getReservations = () => http.get('/reservations');
export const postReservation = (request, key) =>
  http.post('/reservations', request, { headers: { 'Idempotency-Key': key } });
export const deleteReservation = (id) => http.delete(`/reservations/${encodeURIComponent(id)}`);
