import { http } from './http';

export const getTickets = () => http.get('/tickets');
export const patchTicket = (id, changes) => http.patch(`/tickets/${id}`, changes);
