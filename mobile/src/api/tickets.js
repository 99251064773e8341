import { http } from './http';

export const getTickets = () => http.get('/tickets');
